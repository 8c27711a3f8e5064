import type { Area } from '../core/area';

export const feed: Area = {};
