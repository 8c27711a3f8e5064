import type { Area } from '../core/area';

export const store: Area = {};
