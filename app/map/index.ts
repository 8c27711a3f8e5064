import type { AppArea } from '../navigation/area';

export const map: AppArea = {
  tabs: { Map: () => (require('./map-screen') as typeof import('./map-screen')).MapScreen },
  screens: {
    Search: {
      screen: () => (require('./search-screen') as typeof import('./search-screen')).SearchScreen,
      path: 'search',
    },
  },
};
