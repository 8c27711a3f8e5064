import { z } from 'zod/v3';
import { action } from '../action';
import { line, point } from '../fields';
import { type Directions, MAPS_APPS } from './directions';
import type { Place } from './place';

export const QUERY_MAX = 100;

/** What is typed into the search bar, and the middle of the map. */
export const searchInput = z.object({ query: line(0, QUERY_MAX), near: point.nullish() });

export const placeActions = {
  /** `credits` names the sources of the data, which their licences ask to be shown. */
  searchPlaces: action('member', searchInput).returns<{ places: Place[]; credits: string[] }>(),
  reverseGeocode: action('member', point).returns<{ address: string | null }>(),
  getDirections: action(
    'member',
    z.object({ from: point.nullish(), to: point, app: z.enum(MAPS_APPS) }),
  ).returns<Directions>(),
};
