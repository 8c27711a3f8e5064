import { geohashForLocation } from 'geofire-common';
import { type Bounds, splitBounds } from './bounds';
import type { Point } from './point';

interface Grid {
  height: number;
  width: number;
  rows: [number, number];
  columns: [number, number];
}

export function geohashOf({ lat, lng }: Point, length = 10): string {
  return length === 0 ? '' : geohashForLocation([lat, lng], length);
}

/** A point exactly on a border belongs to the cell before it, as in `geohashForLocation`. */
function step(offset: number, size: number): number {
  return Math.max(0, Math.ceil(offset / size) - 1);
}

function gridsOver(bounds: Bounds, length: number): Grid[] {
  const height = 180 / 2 ** Math.floor((length * 5) / 2);
  const width = 360 / 2 ** Math.ceil((length * 5) / 2);
  return splitBounds(bounds).map(({ south, west, north, east }) => ({
    height,
    width,
    rows: [step(south + 90, height), Math.min(180 / height - 1, Math.floor((north + 90) / height))],
    columns: [step(west + 180, width), Math.min(360 / width - 1, Math.floor((east + 180) / width))],
  }));
}

function countCells(bounds: Bounds, length: number): number {
  return gridsOver(bounds, length).reduce(
    (sum, { rows, columns }) => sum + (rows[1] - rows[0] + 1) * (columns[1] - columns[0] + 1),
    0,
  );
}

/** The geohash cells of one length that cover `bounds`. */
export function cellsCovering(bounds: Bounds, length: number): string[] {
  const cells = new Set<string>();
  for (const { height, width, rows, columns } of gridsOver(bounds, length)) {
    for (let row = rows[0]; row <= rows[1]; row++) {
      for (let column = columns[0]; column <= columns[1]; column++) {
        cells.add(geohashOf({ lat: (row + 0.5) * height - 90, lng: (column + 0.5) * width - 180 }, length));
      }
    }
  }
  return [...cells];
}

/** The greatest length, up to `longest`, at which at most `most` cells cover `bounds`. */
export function finestLength(bounds: Bounds, longest: number, most: number): number {
  let length = longest;
  while (length > 0 && countCells(bounds, length) > most) length--;
  return length;
}
