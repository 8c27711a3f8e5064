import type { AppArea } from '../navigation/area';

export const spots: AppArea = {
  screens: {
    Spot: {
      screen: () => (require('./spot-screen') as typeof import('./spot-screen')).SpotScreen,
      path: 'spot/:spotId',
    },
    AddSpot: {
      screen: () => (require('./add-spot-screen') as typeof import('./add-spot-screen')).AddSpotScreen,
      path: 'add-spot',
      rises: true,
    },
    EditSpot: {
      screen: () => (require('./edit-spot-screen') as typeof import('./edit-spot-screen')).EditSpotScreen,
      path: 'spot/:spotId/edit',
      rises: true,
    },
  },
};
