import type { AppArea } from '../navigation/area';
import { MapScreen } from './map-screen';
import { SearchScreen } from './search-screen';

export const map: AppArea = {
  tabs: { Map: () => MapScreen },
  screens: { Search: { screen: () => SearchScreen, path: 'search' } },
};
