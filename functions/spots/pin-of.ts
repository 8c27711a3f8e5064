import type { Pin } from '@/domain/map/pin';
import type { Spot } from '@/domain/spots/spot';

/** The part of a spot that says nothing of who added it, or when. */
export function pinOf({ id, name, category, lat, lng, ratingAvg, ratingCount }: Spot): Pin {
  return { id, name, category, lat, lng, ratingAvg, ratingCount };
}
