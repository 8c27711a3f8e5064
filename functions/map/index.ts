import type { Area } from '../core/area';
import { keepTilesCurrent } from './tiles';

export const map: Area = { triggers: { spots: keepTilesCurrent } };
