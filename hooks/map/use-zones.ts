import type { Bounds } from '@/domain/geo/bounds';
import { loadZones, type ZoneCell } from '@/domain/zones/cells';
import type { ZoneShape } from '@/domain/zones/zone';
import { type FromCells, useFromCells } from './use-from-cells';

export const ZONE_CELLS = 'zoneCells';

/** Further out, zones are specks and their cells are many. */
export const LEAST_ZONE_ZOOM = 13;

/** The active zones that touch an area of at most a few kilometres. */
export function useZones(area: Bounds | null): FromCells<ZoneShape[]> {
  return useFromCells<ZoneCell, ZoneShape[]>(ZONE_CELLS, area && [area], (read) =>
    loadZones(area ? [area] : [], read),
  );
}
