import type { Polygon } from 'geojson';
import { geohashOf } from '@/domain/geo/cells';
import { type Moves, refile } from '@/domain/zones/filing';
import { searchKeys } from '@/domain/zones/search';
import { centreOf, type RestrictedZone, type Zone } from '@/domain/zones/zone';
import type { Work } from '../core/work';
import { planSpotCheck } from './spot-checks';

/** A zone before and after; null where it does not exist. */
export interface ZoneChange {
  before: Zone | null;
  after: Zone | null;
}

/** So many of the most detailed zones, with their cells, still fit in one transaction. */
export const ZONES_A_BATCH = 100;

export function zoneOf({ id, name, polygon, bounds, source, active, importId }: RestrictedZone): Zone {
  return { id, name, polygon: JSON.parse(polygon) as Polygon, bounds, source, active, importId };
}

export function movesOf(changes: ZoneChange[]): Moves {
  return {
    leaving: changes.flatMap(({ before }) => (before?.active ? [before] : [])),
    arriving: changes.flatMap(({ after }) => (after?.active ? [after] : [])),
  };
}

/** The only code that writes zones and their cells. Pass its result to `runSpotCheck` after the work. */
export async function storeZones(work: Work, changes: ZoneChange[]): Promise<string> {
  const { restrictedZones, zoneCells } = work.db;
  for (const { before, after } of changes) {
    if (after) {
      work.set(restrictedZones.doc(after.id), {
        ...after,
        polygon: JSON.stringify(after.polygon),
        geohash: geohashOf(centreOf(after.bounds)),
        searchKeys: searchKeys(after.name),
        updatedAt: work.now,
      });
    } else if (before) work.delete(restrictedZones.doc(before.id));
  }

  const moves = movesOf(changes);
  for (const [id, cell] of await refile(moves, (each) => work.read(zoneCells.doc(each)))) {
    if (cell) work.set(zoneCells.doc(id), cell);
    else work.delete(zoneCells.doc(id));
  }
  return planSpotCheck(work, moves);
}
