import type { AppArea } from '../navigation/area';

export const settings: AppArea = { screens: {} };
