import type { Bounds } from '../geo/bounds';
import { geohashOf } from '../geo/cells';
import type { Point } from '../geo/point';
import { CATEGORIES } from '../spots/spot';
import { type PackedPin, packPin, type Pin, unpackPin } from './pin';

export const LEAF_LENGTH = 5;
/** Up to this many spots are shown, and stored, as single pins. */
export const MOST_SINGLE_PINS = 50;

/** `mapTiles/{tileId(cell)}`. One unindexed string, so that a write updates no index. */
export interface MapTile {
  packed: string;
}

/** A child cell with too many spots to list in its parent, placed at their centre. */
export interface Crowd extends Point {
  cell: string;
  /** Spots by category, in the order of `CATEGORIES`. */
  counts: number[];
  bounds: Bounds;
}

/** Every visible spot in a cell is either one of its pins or counted in one of its crowds. */
export interface Tile {
  pins: Pin[];
  crowds: Crowd[];
}

export function tileId(cell: string): string {
  return cell || 'world';
}

/** A fixed order makes equal tiles equal strings, down to the last digit of a crowd's centre. */
function ordered({ pins, crowds }: Tile): Tile {
  return {
    pins: [...pins].sort((a, b) => (a.id < b.id ? -1 : 1)),
    crowds: [...crowds].sort((a, b) => (a.cell < b.cell ? -1 : 1)),
  };
}

export function packTile(tile: Tile): MapTile | null {
  const { pins, crowds } = ordered(tile);
  return pins.length + crowds.length > 0 ? { packed: JSON.stringify([pins.map(packPin), crowds]) } : null;
}

export function unpackTile(stored: MapTile | null): Tile {
  if (!stored) return { pins: [], crowds: [] };
  const [pins, crowds] = JSON.parse(stored.packed) as [PackedPin[], Crowd[]];
  return { pins: pins.map(unpackPin), crowds };
}

/** Stands in for a tile that cannot be had, with the pins of its cell that tiles of other sizes hold. */
export function pieceTogether(id: string, others: (MapTile | null)[]): MapTile | null {
  const pins = others
    .flatMap((other) => unpackTile(other).pins)
    .filter((pin) => id === tileId('') || geohashOf(pin, id.length) === id);
  return packTile({ pins: [...new Map(pins.map((pin) => [pin.id, pin])).values()], crowds: [] });
}

export type ReadTile = (cell: string) => Promise<Tile>;

/** Reads tiles by cell, given a way to read `mapTiles` documents by id. */
export function tileReader(read: (id: string) => Promise<MapTile | null>): ReadTile {
  return async (cell) => unpackTile(await read(tileId(cell)));
}

export function crowdSize({ counts }: Pick<Crowd, 'counts'>): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

function crowdOfOne({ lat, lng, category }: Pin, cell: string): Crowd {
  const counts = CATEGORIES.map((each) => Number(each === category));
  return { cell, lat, lng, counts, bounds: { south: lat, north: lat, west: lng, east: lng } };
}

function join(a: Crowd, b: Crowd): Crowd {
  const share = crowdSize(b) / (crowdSize(a) + crowdSize(b));
  return {
    cell: a.cell,
    lat: a.lat + (b.lat - a.lat) * share,
    lng: a.lng + (b.lng - a.lng) * share,
    counts: a.counts.map((count, index) => count + (b.counts[index] ?? 0)),
    bounds: {
      south: Math.min(a.bounds.south, b.bounds.south),
      north: Math.max(a.bounds.north, b.bounds.north),
      west: Math.min(a.bounds.west, b.bounds.west),
      east: Math.max(a.bounds.east, b.bounds.east),
    },
  };
}

/** What a cell's tile adds to its parent's: its pins while they are few, else one crowd. */
export function summarise(cell: string, tile: Tile): Tile {
  if (tile.crowds.length === 0 && tile.pins.length <= MOST_SINGLE_PINS) return tile;
  const { pins, crowds } = ordered(tile);
  const parts = [...pins.map((pin) => crowdOfOne(pin, cell)), ...crowds];
  return { pins: [], crowds: [{ ...parts.reduce(join), cell }] };
}

export function mergeTiles(tiles: Tile[]): Tile {
  return { pins: tiles.flatMap((tile) => tile.pins), crowds: tiles.flatMap((tile) => tile.crowds) };
}
