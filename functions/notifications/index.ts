import type { Area } from '../core/area';

export const notifications: Area = {};
