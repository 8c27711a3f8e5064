import type { AppArea } from '../navigation/area';
import { BudsHistoryScreen } from './buds-history-screen';
import { FittingRoomScreen } from './fitting-room-screen';
import { StoreScreen } from './store-screen';
import { WardrobeScreen } from './wardrobe-screen';

export const store: AppArea = {
  tabs: { Store: () => StoreScreen },
  screens: {
    FittingRoom: { screen: () => FittingRoomScreen, path: 'store/:itemId' },
    Wardrobe: { screen: () => WardrobeScreen, path: 'wardrobe' },
    BudsHistory: { screen: () => BudsHistoryScreen, path: 'buds' },
  },
};
