import type { Area } from '../core/area';

export const achievements: Area = {};
