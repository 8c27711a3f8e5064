import type { Area } from '../core/area';

export const photos: Area = {};
