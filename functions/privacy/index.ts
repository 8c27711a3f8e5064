import type { Area } from '../core/area';

export const privacy: Area = {};
