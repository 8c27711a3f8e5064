import type { AppArea } from '../navigation/area';
import { MapScreen } from './map-screen';

export const map: AppArea = { tabs: { Map: () => MapScreen }, screens: {} };
