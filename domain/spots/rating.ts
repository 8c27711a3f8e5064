import type { Millis } from '../time';

/** `ratings/{ratingId(spotId, userId)}`. */
export interface Rating {
  id: string;
  spotId: string;
  userId: string;
  stars: number;
  updatedAt: Millis;
}

export interface RatingSummary {
  ratingAvg: number;
  ratingCount: number;
}

export function ratingId(spotId: string, userId: string): string {
  return `${spotId}_${userId}`;
}

/** The summary after one member's stars change. Null is no rating. */
export function withRating(
  { ratingAvg, ratingCount }: RatingSummary,
  before: number | null,
  after: number | null,
): RatingSummary {
  // Stars are whole, so rounding recovers their exact sum and no error builds up.
  const sum = Math.round(ratingAvg * ratingCount) - (before ?? 0) + (after ?? 0);
  const count = ratingCount - Number(before !== null) + Number(after !== null);
  return { ratingAvg: count === 0 ? 0 : sum / count, ratingCount: count };
}
