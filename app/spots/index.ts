import type { AppArea } from '../navigation/area';
import { AddSpotScreen } from './add-spot-screen';
import { EditSpotScreen } from './edit-spot-screen';
import { SpotScreen } from './spot-screen';

export const spots: AppArea = {
  screens: {
    Spot: { screen: () => SpotScreen, path: 'spot/:spotId' },
    AddSpot: { screen: () => AddSpotScreen, path: 'add-spot', rises: true },
    EditSpot: { screen: () => EditSpotScreen, path: 'spot/:spotId/edit', rises: true },
  },
};
