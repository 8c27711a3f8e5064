import type { AppArea } from '../navigation/area';
import { CheckInScreen } from './check-in-screen';

export const checkIns: AppArea = {
  screens: { CheckIn: { screen: () => CheckInScreen, path: 'spot/:spotId/check-in', rises: true } },
};
