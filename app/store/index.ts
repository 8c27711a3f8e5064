import type { AppArea } from '../navigation/area';

export const store: AppArea = { screens: {} };
