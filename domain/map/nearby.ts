import { type Bounds, boundsAround } from '../geo/bounds';
import { cellsCovering, finestLength } from '../geo/cells';
import { distanceM, type Point } from '../geo/point';
import type { Category } from '../spots/spot';
import type { Pin } from './pin';
import { type Crowd, LEAF_LENGTH, type ReadTile } from './tiles';
import { narrow } from './view';

/** About as far as anyone walks to a spot. */
export const NEARBY_M = 3000;

/** Leaves are what the map has put on the device. Only near the poles are they too narrow to start from. */
const MOST_LEAVES = 24;
const WORLD: Bounds = { south: -90, north: 90, west: -180, east: 180 };

export interface Nearby {
  pins: Pin[];
  /** The nearest spot on earth, looked for only when none is nearby. */
  beyond: Pin | null;
}

/** Every spot of some categories within `NEARBY_M`. */
export async function pinsAround(
  centre: Point,
  categories: readonly Category[],
  read: ReadTile,
): Promise<Pin[]> {
  const area = boundsAround(centre, NEARBY_M);
  async function open(cells: string[]): Promise<Pin[]> {
    const found = cells.map(async (cell) => {
      const { pins, crowds } = narrow(await read(cell), area, categories);
      return [...pins, ...(await open(crowds.map((crowd) => crowd.cell)))];
    });
    return (await Promise.all(found)).flat();
  }
  const first = cellsCovering(area, finestLength(area, LEAF_LENGTH, MOST_LEAVES));
  return (await open(first)).filter((pin) => distanceM(centre, pin) <= NEARBY_M);
}

/** No spot of the crowd can be nearer than this. */
function leastDistanceM(from: Point, crowd: Crowd): number {
  const { south, north, west, east } = crowd.bounds;
  const toCorners = [south, north].flatMap((lat) =>
    [west, east].map((lng) => distanceM(crowd, { lat, lng })),
  );
  return distanceM(from, crowd) - Math.max(...toCorners);
}

/** From the world tile down, opens whichever crowd may be nearest, until a pin is nearer than all of them. */
async function nearestPin(from: Point, categories: readonly Category[], read: ReadTile): Promise<Pin | null> {
  let queue: ({ awayM: number } & ({ pin: Pin } | { cell: string }))[] = [{ awayM: 0, cell: '' }];
  for (let next = queue.shift(); next; next = queue.shift()) {
    if ('pin' in next) return next.pin;
    const { pins, crowds } = narrow(await read(next.cell), WORLD, categories);
    queue = [
      ...queue,
      ...pins.map((pin) => ({ pin, awayM: distanceM(from, pin) })),
      ...crowds.map((crowd) => ({ cell: crowd.cell, awayM: leastDistanceM(from, crowd) })),
    ].sort((a, b) => a.awayM - b.awayM);
  }
  return null;
}

export async function loadNearby(
  centre: Point,
  categories: readonly Category[],
  read: ReadTile,
): Promise<Nearby> {
  const pins = await pinsAround(centre, categories, read);
  return { pins, beyond: pins.length > 0 ? null : await nearestPin(centre, categories, read) };
}
