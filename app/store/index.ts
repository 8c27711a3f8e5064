import type { AppArea } from '../navigation/area';

export const store: AppArea = {
  tabs: { Store: () => (require('./store-screen') as typeof import('./store-screen')).StoreScreen },
  screens: {
    FittingRoom: {
      screen: () =>
        (require('./fitting-room-screen') as typeof import('./fitting-room-screen')).FittingRoomScreen,
      path: 'store/:itemId',
    },
    Wardrobe: {
      screen: () => (require('./wardrobe-screen') as typeof import('./wardrobe-screen')).WardrobeScreen,
      path: 'wardrobe',
    },
    BudsHistory: {
      screen: () =>
        (require('./buds-history-screen') as typeof import('./buds-history-screen')).BudsHistoryScreen,
      path: 'buds',
    },
  },
};
