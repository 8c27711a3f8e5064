import type { AppArea } from '../navigation/area';

export const moderation: AppArea = { screens: {} };
