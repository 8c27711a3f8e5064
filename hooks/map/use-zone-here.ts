import { boundsAround } from '@/domain/geo/bounds';
import { type Point, rounded } from '@/domain/geo/point';
import { zoneAt, type ZoneShape } from '@/domain/zones/zone';
import type { Loaded } from '../data/loaded';
import { useZones } from './use-zones';

/** Three decimals are up to 56 m off. Rounding keeps the area the same from one step to the next. */
const AREA = { decimals: 3, radiusM: 100 };

/** The zone that a point lies in. It is null only when every cell was read and none holds one. */
export function useZoneHere(point: Point): Loaded<ZoneShape | null> {
  const zones = useZones(boundsAround(rounded(point, AREA.decimals), AREA.radiusM));
  return { ...zones, data: zoneAt(zones.data ?? [], point) ?? (zones.complete ? null : undefined) };
}
