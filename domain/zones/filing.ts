import { BASE32 } from 'geofire-common';
import type { Bounds } from '../geo/bounds';
import { cellsCovering } from '../geo/cells';
import { Refusal } from '../refusal';
import { filingCells, packZones, unpackZones, type ZoneCell } from './cells';
import type { ZoneShape } from './zone';

/** Zones that stop being in force, and zones that start. One that changes is among both. */
export interface Moves {
  leaving: Pick<ZoneShape, 'id' | 'bounds'>[];
  arriving: ZoneShape[];
}

const SPLIT_ABOVE_BYTES = 600_000;
/** A Firestore document holds 1 MiB. */
const MOST_BYTES = 1_000_000;
const LONGEST_CELL = 7;
/** A zone that covers more of a split cell's 32 children stays in the cell itself. */
const MOST_COPIES = 12;

function bytesOf(packed: string): number {
  return new TextEncoder().encode(packed).length;
}

/** A geohash halves the longitudes and the latitudes in turn, five times a character. */
function boundsOfCell(cell: string): Bounds {
  const bounds = { south: -90, west: -180, north: 90, east: 180 };
  const bits = Array.from(cell, (character) => BASE32.indexOf(character).toString(2).padStart(5, '0')).join(
    '',
  );
  for (const [index, bit] of Array.from(bits).entries()) {
    const [low, high] = index % 2 === 0 ? (['west', 'east'] as const) : (['south', 'north'] as const);
    bounds[bit === '1' ? low : high] = (bounds[low] + bounds[high]) / 2;
  }
  return bounds;
}

function childrenFor(cell: string, bounds: Bounds): string[] {
  const { south, west, north, east } = boundsOfCell(cell);
  const within = {
    south: Math.max(south, bounds.south),
    west: Math.max(west, bounds.west),
    north: Math.min(north, bounds.north),
    east: Math.min(east, bounds.east),
  };
  const children = cellsCovering(within, cell.length + 1).filter((child) => child.startsWith(cell));
  return children.length <= MOST_COPIES ? children : [];
}

/** The cells to store, or to delete if null, so that `loadZones` finds the zones as they are after the moves. */
export async function refile(
  moves: Moves,
  read: (cell: string) => Promise<ZoneCell | null>,
  splitAboveBytes = SPLIT_ABOVE_BYTES,
): Promise<Map<string, ZoneCell | null>> {
  const waiting = new Map<string, Moves>();
  const filed = new Map<string, ZoneCell | null>();

  function send({ leaving, arriving }: Moves, cellsFor: (bounds: Bounds) => string[]): void {
    const at = (cell: string): Moves => {
      const there = waiting.get(cell) ?? { leaving: [], arriving: [] };
      waiting.set(cell, there);
      return there;
    };
    for (const zone of leaving) cellsFor(zone.bounds).forEach((cell) => at(cell).leaving.push(zone));
    for (const zone of arriving) cellsFor(zone.bounds).forEach((cell) => at(cell).arriving.push(zone));
  }

  async function apply([cell, { leaving, arriving }]: [string, Moves]): Promise<void> {
    const stored = await read(cell);
    const replaced = new Set([...leaving, ...arriving].map((zone) => zone.id));
    const zones = [...unpackZones(stored?.zones ?? '[]').filter(({ id }) => !replaced.has(id)), ...arriving];
    let packed = packZones(zones);

    const split = stored?.split || (cell.length < LONGEST_CELL && bytesOf(packed) > splitAboveBytes);
    if (split) {
      send({ leaving, arriving: zones }, (bounds) => childrenFor(cell, bounds));
      packed = packZones(zones.filter(({ bounds }) => childrenFor(cell, bounds).length === 0));
    }
    if (bytesOf(packed) > MOST_BYTES) throw new Refusal('zones-too-dense');
    filed.set(cell, split || zones.length > 0 ? { zones: packed, split } : null);
  }

  send(moves, filingCells);
  // Shorter cells first: a split one passes its moves on to cells that may have moves of their own.
  for (let length = 1; length <= LONGEST_CELL; length++)
    await Promise.all([...waiting].filter(([cell]) => cell.length === length).map(apply));
  return filed;
}
