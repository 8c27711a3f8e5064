import type { DocumentReference } from 'firebase-admin/firestore';
import { boundsAround } from '@/domain/geo/bounds';
import type { Point } from '@/domain/geo/point';
import { loadZones, type ZoneCell } from '@/domain/zones/cells';
import type { ZoneShape } from '@/domain/zones/zone';
import { read } from '../core/reads';
import type { Server } from '../core/server';

/** The active zones that may hold one of these points. `zoneAt` tells which do. */
export function zonesAt(
  { db }: Server,
  points: Point[],
  readCell: (ref: DocumentReference<ZoneCell>) => Promise<ZoneCell | null> = read,
): Promise<ZoneShape[]> {
  return loadZones(
    points.map((point) => boundsAround(point, 0)),
    (cell) => readCell(db.zoneCells.doc(cell)),
  );
}
