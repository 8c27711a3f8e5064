import type { Area } from '../core/area';

export const search: Area = {};
