import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from '@/constants/routes';
import { SCREENS } from './areas';

function between(least: number, most: number): (text: string) => number {
  return (text) => Math.max(least, Math.min(most, Number(text) || 0));
}

const parse = { lat: between(-85, 85), lng: between(-180, 180), zoom: between(1, 20) };

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: { path: '', parse },
          Feed: 'feed',
          Store: 'store',
          Leaderboard: 'leaderboard',
          Profile: 'profile',
        },
      },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, { path, parse }])),
    },
  },
};
