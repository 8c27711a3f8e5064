import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { geohashOf } from '@/domain/geo/cells';
import type { Point } from '@/domain/geo/point';
import { LEAF_LENGTH, type MapTile } from '@/domain/map/tiles';
import { watchDoc } from '@/services/firestore';
import { useOutdate } from '../data/use-action';
import { cellKey } from './use-from-cells';
import { MAP_TILES } from './use-markers';

/** Listens to the tile under a point, so that spots there appear and go as soon as their trigger has run. */
export function useLiveTile(point: Point | null): void {
  const { connection } = useAdapters();
  const { queries } = useMember().cache;
  const outdate = useOutdate();
  const leaf = point && geohashOf(point, LEAF_LENGTH);

  useEffect(() => {
    if (!leaf) return;
    let heard: MapTile | null | undefined;
    return watchDoc<MapTile>(connection, `${MAP_TILES}/${leaf}`)(
      (tile) => {
        const known =
          heard === undefined ? queries.getQueryData<MapTile | null>(cellKey(MAP_TILES, leaf)) : heard;
        heard = tile;
        if (known !== undefined && known?.packed !== tile?.packed) outdate([MAP_TILES]);
      },
      // Reading the view again brings the failure onto the screen.
      () => outdate([MAP_TILES]),
    );
  }, [connection, queries, outdate, leaf]);
}
