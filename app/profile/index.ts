import type { AppArea } from '../navigation/area';

export const profile: AppArea = { screens: {} };
