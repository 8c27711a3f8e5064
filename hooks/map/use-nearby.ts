import { keepPreviousData } from '@tanstack/react-query';
import type { Point } from '@/domain/geo/point';
import { loadNearby, type Nearby } from '@/domain/map/nearby';
import type { Pin } from '@/domain/map/pin';
import { type MapTile, pieceTogether, tileReader } from '@/domain/map/tiles';
import type { Picture } from '@/domain/photos/photo';
import type { Category } from '@/domain/spots/spot';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';
import { useFromCells } from './use-from-cells';
import { MAP_TILES } from './use-markers';

/** The spots around a point. It is worked out from map tiles, so it works offline and sends no position. */
export function useNearby(centre: Point | null, categories: readonly Category[]): Loaded<Nearby> {
  const nearby = useFromCells<MapTile, Nearby | null>(
    MAP_TILES,
    centre && ['nearby', centre.lat, centre.lng, categories],
    async (read) => centre && loadNearby(centre, categories, tileReader(read)),
    pieceTogether,
  );
  // A gap in the device's copies is no proof that nothing is near.
  const trusted = nearby.complete || Boolean(nearby.data?.pins.length);
  return { ...nearby, data: (trusted && nearby.data) || undefined };
}

/** Returns a function that gives a listed pin's cover: null for none, and undefined while it is on its way. */
export function useCovers(pins: Pin[]): (pin: Pin) => Picture | null | undefined {
  const { data, error } = useActionResult(
    'listSpots',
    { spotIds: pins.map((pin) => pin.id).sort() },
    { enabled: pins.length > 0, keepCopy: true, placeholderData: keepPreviousData },
  );
  return (pin) => (data || error ? (data?.spots.find(({ id }) => id === pin.id)?.cover ?? null) : undefined);
}
