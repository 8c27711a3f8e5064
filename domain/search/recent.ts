import type { Pin } from '../map/pin';
import type { Place } from '../places/place';

/** A search result. */
export type Found = { place: Place; spot?: undefined } | { spot: Pin; place?: undefined };

const MOST_RECENT = 8;

export function keyOf({ place, spot }: Found): string {
  return spot ? spot.id : `${place.name}@${place.lat},${place.lng}`;
}

/** Newest first. The last place always stays, since the map starts there when it has no position. */
export function withRecent(recent: Found[], chosen: Found): Found[] {
  const all = [chosen, ...recent.filter((found) => keyOf(found) !== keyOf(chosen))];
  const lastPlace = all.find((found) => found.place);
  return all.filter((found, index) => index < MOST_RECENT || found === lastPlace);
}
