import type { AppArea } from '../navigation/area';

export const photos: AppArea = { screens: {} };
