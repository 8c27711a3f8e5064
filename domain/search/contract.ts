import { z } from 'zod/v3';
import { action } from '../action';
import { id } from '../fields';
import type { Pin } from '../map/pin';
import type { Picture } from '../photos/photo';
import { searchInput } from '../places/contract';

export const MOST_LISTED = 20;

/** A spot as a list shows it to one member. */
export interface ListedSpot extends Pin {
  address: string | null;
  cover: Picture | null;
}

export const searchActions = {
  searchSpots: action('member', searchInput).returns<{ spots: ListedSpot[] }>(),
  /** Covers and addresses for pins. Spots that are off the map are left out. */
  listSpots: action('member', z.object({ spotIds: z.array(id).max(MOST_LISTED) })).returns<{
    spots: ListedSpot[];
  }>(),
};
