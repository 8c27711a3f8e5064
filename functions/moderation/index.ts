import type { Area } from '../core/area';

export const moderation: Area = {};
