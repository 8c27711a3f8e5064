import type { Area } from '../core/area';

export const places: Area = {};
