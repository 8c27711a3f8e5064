import type { Hideable } from '../content-status';
import type { Point } from '../geo/point';
import type { Picture } from '../photos/photo';
import type { Millis } from '../time';

/** Map tiles store a category by its place in this list: only ever append to it. */
export const CATEGORIES = ['park', 'bench', 'viewpoint', 'quietCorner', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  park: 'Park',
  bench: 'Bench',
  viewpoint: 'Viewpoint',
  quietCorner: 'Quiet corner',
  other: 'Other',
};

export const SPOT_NAME_LENGTH = { min: 3, max: 60 } as const;
export const DESCRIPTION_MAX = 300;
export const MOST_STARS = 5;

/** `spots/{id}`. */
export interface Spot extends Point, Hideable {
  id: string;
  /** Null once the creator's account is erased. */
  creatorId: string | null;
  name: string;
  category: Category;
  description: string | null;
  geohash: string;
  address: string | null;
  ratingAvg: number;
  ratingCount: number;
  cover: Picture | null;
  photoCount: number;
  /** When the creator's reward falls due; null once it is settled. */
  rewardDueAt: Millis | null;
  /** Since when the wait for that reward has stood still. See `rewardClock`. */
  rewardPausedAt?: Millis | null;
  createdAt: Millis;
}

/** A spot that only a zone hides is off the map, but still opens, with a warning. */
export function canOpen(spot: Hideable): boolean {
  return (
    spot.status === 'visible' ||
    (spot.status === 'hidden' && spot.hiddenBy.every((cause) => cause === 'zone'))
  );
}
