import { withCause } from '@/domain/content-status';
import { type Bounds, overlaps } from '@/domain/geo/bounds';
import { cellsCovering, finestLength } from '@/domain/geo/cells';
import type { Spot } from '@/domain/spots/spot';
import type { Moves } from '@/domain/zones/filing';
import { boundsOf, type SpotEffect, zoneAt, type ZoneShape } from '@/domain/zones/zone';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { zonesAt } from './zones-at';

const FINEST_CELL = 7;
const MOST_CELLS_A_ZONE = 6;
const MOST_QUERIES = 32;
const SPOTS_A_PAGE = 100;

export const NO_EFFECT: SpotEffect = { hidden: 0, restored: 0 };

export function together(one: SpotEffect, other: SpotEffect): SpotEffect {
  return { hidden: one.hidden + other.hidden, restored: one.restored + other.restored };
}

/** A few geohash cells, none inside another, that hold every spot which the moves can touch. */
export function cellsUnder({ leaving, arriving }: Moves): string[] {
  const finest = [...leaving, ...arriving].flatMap(({ bounds }) =>
    cellsCovering(bounds, finestLength(bounds, FINEST_CELL, MOST_CELLS_A_ZONE)),
  );
  let cells = [...new Set(finest)];
  for (let length = FINEST_CELL - 1; cells.length > MOST_QUERIES; length--)
    cells = [...new Set(cells.map((cell) => cell.slice(0, length)))];
  return cells.filter((cell) => !cells.some((other) => other !== cell && cell.startsWith(other)));
}

export async function* spotsIn({ db }: Server, cell: string): AsyncGenerator<Spot[]> {
  const inCell = db.spots.where('geohash', '>=', cell).where('geohash', '<', `${cell}~`);
  for await (const page of pagesOf(inCell, SPOTS_A_PAGE)) yield page.map((spot) => spot.data());
}

/** The spots that a zone hides though none holds them, and the other way round. */
export function outOfLine(spots: Spot[], zones: ZoneShape[]): Spot[] {
  return spots.filter(
    (spot) => spot.status !== 'removed' && spot.hiddenBy.includes('zone') !== Boolean(zoneAt(zones, spot)),
  );
}

/** What bringing these spots into line does. */
export function effectOn(spots: Spot[]): SpotEffect {
  const freed = spots.filter((spot) => spot.hiddenBy.includes('zone'));
  return {
    hidden: spots.length - freed.length,
    restored: freed.filter((spot) => withCause(spot, 'zone', false).status === 'visible').length,
  };
}

function boundsAroundAll(spots: Spot[]): Bounds {
  return boundsOf({ type: 'Polygon', coordinates: [spots.map(({ lng, lat }) => [lng, lat])] });
}

/** What the moves would do to spots, without making them. */
export async function forecast(server: Server, moves: Moves): Promise<SpotEffect> {
  const leavingIds = new Set(moves.leaving.map((zone) => zone.id));
  let effect = NO_EFFECT;
  await Promise.all(
    cellsUnder(moves).map(async (cell) => {
      for await (const spots of spotsIn(server, cell)) {
        const area = boundsAroundAll(spots);
        const zones = [
          ...(await zonesAt(server, spots)).filter((zone) => !leavingIds.has(zone.id)),
          ...moves.arriving.filter((zone) => overlaps(area, zone.bounds)),
        ];
        effect = together(effect, effectOn(outOfLine(spots, zones)));
      }
    }),
  );
  return effect;
}
