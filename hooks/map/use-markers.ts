import { useMemo } from 'react';
import type { Viewport } from '@/contexts/map-view';
import { type Markers, markersFor } from '@/domain/map/markers';
import type { Pin } from '@/domain/map/pin';
import { type MapTile, pieceTogether, type Tile, tileReader } from '@/domain/map/tiles';
import { loadView } from '@/domain/map/view';
import type { Category } from '@/domain/spots/spot';
import type { Loaded } from '../data/loaded';
import { useFromCells } from './use-from-cells';

export const MAP_TILES = 'mapTiles';

/** What to draw in a view. `selected` is always a pin of its own, even if filtered out or in no tile yet. */
export function useMarkers(
  viewport: Viewport | null,
  categories: readonly Category[],
  selected: Pin | null = null,
): Loaded<Markers> {
  const view = useFromCells<MapTile, Tile | null>(
    MAP_TILES,
    viewport && ['view', viewport.bounds, categories],
    async (read) => viewport && loadView(viewport.bounds, categories, tileReader(read)),
    pieceTogether,
  );
  const zoom = Math.round(viewport?.zoom ?? 0);
  const data = useMemo(
    () =>
      view.data || selected ? markersFor(view.data ?? { pins: [], crowds: [] }, zoom, selected) : undefined,
    [view.data, zoom, selected],
  );
  return { ...view, data };
}
