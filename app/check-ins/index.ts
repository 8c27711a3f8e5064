import type { AppArea } from '../navigation/area';
import { CheckInScreen } from './check-in-screen';
import { EditCheckInScreen } from './edit-check-in-screen';

export const checkIns: AppArea = {
  screens: {
    CheckIn: { screen: () => CheckInScreen, path: 'spot/:spotId/check-in', rises: true },
    EditCheckIn: { screen: () => EditCheckInScreen, path: 'check-in/:checkInId/edit', rises: true },
  },
};
