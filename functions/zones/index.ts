import type { Area } from '../core/area';
import { saveZone } from './save-zone';

export const zones: Area = { actions: { saveZone } };
