import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { Bounds } from '@/domain/geo/bounds';
import { cellsCovering } from '@/domain/geo/cells';
import { LEAF_LENGTH, type MapTile } from '@/domain/map/tiles';
import { watchDoc } from '@/services/firestore';
import { useOutdate } from '../data/use-action';
import { cellKey } from './use-from-cells';
import { MAP_TILES } from './use-markers';

/** Listens to the tiles under a few streets, so that spots there come and go as soon as their trigger has run. */
export function useLiveTiles(area: Bounds | null): void {
  const { connection } = useAdapters();
  const { queries } = useMember().cache;
  const outdate = useOutdate();
  // As text, so that a move within the same tiles restarts nothing.
  const leaves = area && cellsCovering(area, LEAF_LENGTH).join();

  useEffect(() => {
    const stops = leaves?.split(',').map((leaf) => {
      let heard: MapTile | null | undefined;
      function compare(tile: MapTile | null): void {
        const known =
          heard === undefined ? queries.getQueryData<MapTile | null>(cellKey(MAP_TILES, leaf)) : heard;
        heard = tile;
        if (known !== undefined && known?.packed !== tile?.packed) outdate([MAP_TILES]);
      }
      const watch = watchDoc<MapTile>(connection, `${MAP_TILES}/${leaf}`);
      // Reading the view again brings a failure onto the screen.
      return watch(compare, () => outdate([MAP_TILES]));
    });
    return () => stops?.forEach((stop) => stop());
  }, [connection, queries, outdate, leaves]);
}
