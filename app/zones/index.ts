import type { AppArea } from '../navigation/area';

export const zones: AppArea = { screens: {} };
