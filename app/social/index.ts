import type { AppArea } from '../navigation/area';

export const social: AppArea = { screens: {} };
