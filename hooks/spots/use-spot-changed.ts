import { useCallback } from 'react';
import { actionKey, useOutdate } from '../data/use-action';
import { MAP_TILES } from '../map/use-markers';

/** A trigger writes the map's tiles after the reply: within a moment, or some seconds on a cold start. */
const TILE_DELAYS = [0, 2_000, 6_000, 15_000];

/** Returns a function that has everything that shows a spot read again. */
export function useSpotChanged(): (spotId: string) => void {
  const outdate = useOutdate();
  return useCallback(
    (spotId) => {
      outdate(actionKey('getSpot', { spotId }), actionKey('mySpots'), actionKey('listMyPhotos'));
      for (const delay of TILE_DELAYS) setTimeout(() => outdate([MAP_TILES]), delay);
    },
    [outdate],
  );
}
