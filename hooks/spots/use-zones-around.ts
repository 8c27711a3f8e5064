import { boundsAround } from '@/domain/geo/bounds';
import type { Point } from '@/domain/geo/point';
import type { ZoneShape } from '@/domain/zones/zone';
import type { FromCells } from '../map/use-from-cells';
import { useZones } from '../map/use-zones';

/** About what a small map shows. */
const RADIUS_M = 400;

export function useZonesAround(point: Point): FromCells<ZoneShape[]> {
  return useZones(boundsAround(point, RADIUS_M));
}
