import { boundsAround } from '@/domain/geo/bounds';
import type { Point } from '@/domain/geo/point';
import { loadZones } from '@/domain/zones/cells';
import type { ZoneShape } from '@/domain/zones/zone';
import { read } from '../core/reads';
import type { Server } from '../core/server';

/** The active zones that may hold one of these points. `zoneAt` tells which do. */
export function zonesAt({ db }: Server, points: Point[]): Promise<ZoneShape[]> {
  return loadZones(
    points.map((point) => boundsAround(point, 0)),
    (cell) => read(db.zoneCells.doc(cell)),
  );
}
