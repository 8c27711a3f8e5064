import { checkIns } from '../check-ins';
import { map } from '../map';
import { moderation } from '../moderation';
import { photos } from '../photos';
import { profile } from '../profile';
import { settings } from '../settings';
import { social } from '../social';
import { spots } from '../spots';
import { store } from '../store';
import { zones } from '../zones';
import type { RouteName } from '@/constants/routes';
import type { AppArea, ScreenEntry } from './area';

export const AREAS: AppArea[] = [
  checkIns,
  map,
  photos,
  profile,
  settings,
  social,
  spots,
  store,
  zones,
  moderation,
];

export const SCREENS = AREAS.flatMap((area) => Object.entries(area.screens)) as [
  RouteName,
  ScreenEntry<RouteName>,
][];
