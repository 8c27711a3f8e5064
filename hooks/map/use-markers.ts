import { useMemo } from 'react';
import type { Viewport } from '@/contexts/map-view';
import { type Markers, markersFor } from '@/domain/map/markers';
import { type MapTile, type Tile, tileId, unpackTile } from '@/domain/map/tiles';
import { loadView } from '@/domain/map/view';
import type { Category } from '@/domain/spots/spot';
import type { Loaded } from '../data/loaded';
import { useFromCells } from './use-from-cells';

export const MAP_TILES = 'mapTiles';

export function useMarkers(viewport: Viewport | null, categories: readonly Category[]): Loaded<Markers> {
  const view = useFromCells<MapTile, Tile | null>(
    MAP_TILES,
    viewport && ['view', viewport.bounds, categories],
    async (read) =>
      viewport && loadView(viewport.bounds, categories, async (cell) => unpackTile(await read(tileId(cell)))),
  );
  const zoom = Math.round(viewport?.zoom ?? 0);
  const data = useMemo(() => (view.data ? markersFor(view.data, zoom) : undefined), [view.data, zoom]);
  return { ...view, data };
}
