import type { AppArea } from '../navigation/area';
import { SpotScreen } from './spot-screen';

export const spots: AppArea = { screens: { Spot: { screen: () => SpotScreen, path: 'spot/:spotId' } } };
