import { useCallback } from 'react';
import { actionKey, useOutdate } from '../data/use-action';
import { MAP_TILES } from '../map/use-markers';

/** Returns a function that has everything that shows a spot read again. */
export function useSpotChanged(): (spotId: string) => void {
  const outdate = useOutdate();
  return useCallback(
    (spotId) => {
      outdate(
        actionKey('getSpot', { spotId }),
        actionKey('mySpots'),
        actionKey('searchSpots'),
        actionKey('listMyPhotos'),
        [MAP_TILES],
      );
    },
    [outdate],
  );
}
