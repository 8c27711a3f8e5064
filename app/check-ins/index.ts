import type { AppArea } from '../navigation/area';

export const checkIns: AppArea = {
  screens: {
    CheckIn: {
      screen: () => (require('./check-in-screen') as typeof import('./check-in-screen')).CheckInScreen,
      path: 'spot/:spotId/check-in',
      rises: true,
    },
    EditCheckIn: {
      screen: () =>
        (require('./edit-check-in-screen') as typeof import('./edit-check-in-screen')).EditCheckInScreen,
      path: 'check-in/:checkInId/edit',
      rises: true,
    },
  },
};
