import type { Area } from '../core/area';

export const friends: Area = {};
