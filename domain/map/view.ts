import { type Bounds, contains, encloses, overlaps } from '../geo/bounds';
import { cellsCovering, finestLength } from '../geo/cells';
import { CATEGORIES, type Category } from '../spots/spot';
import { crowdSize, LEAF_LENGTH, mergeTiles, MOST_SINGLE_PINS, type ReadTile, type Tile } from './tiles';

const FIRST_READS = 9;
const READ_BUDGET = 16;

/** The part of a tile that is in a view and of some categories. */
export function narrow({ pins, crowds }: Tile, view: Bounds, categories: readonly Category[]): Tile {
  return {
    pins: pins.filter((pin) => categories.includes(pin.category) && contains(view, pin)),
    crowds: crowds
      .map((crowd) => ({
        ...crowd,
        counts: CATEGORIES.map((each, index) => (categories.includes(each) ? (crowd.counts[index] ?? 0) : 0)),
      }))
      .filter((crowd) => crowdSize(crowd) > 0 && overlaps(view, crowd.bounds)),
  };
}

/**
 * The spots of some categories in a view. Crowds that the view cuts through are opened while reads are
 * left, and beyond that only while the view may hold few enough spots to show each one.
 */
export async function loadView(view: Bounds, categories: readonly Category[], read: ReadTile): Promise<Tile> {
  let seen: Tile = { pins: [], crowds: [] };
  let cells = cellsCovering(view, finestLength(view, LEAF_LENGTH, FIRST_READS));
  let reads = 0;
  while (cells.length > 0) {
    const opened = new Set(cells);
    const tiles = await Promise.all(cells.map(read));
    reads += cells.length;
    seen = mergeTiles([
      { pins: seen.pins, crowds: seen.crowds.filter((crowd) => !opened.has(crowd.cell)) },
      ...tiles.map((tile) => narrow(tile, view, categories)),
    ]);
    const cut = seen.crowds.filter((crowd) => !encloses(view, crowd.bounds));
    const surelyInView = seen.crowds.reduce(
      (sum, crowd) => sum + (cut.includes(crowd) ? 0 : crowdSize(crowd)),
      seen.pins.length,
    );
    const mayBeFew = surelyInView <= MOST_SINGLE_PINS;
    const room = Math.max(READ_BUDGET - reads, Number(mayBeFew));
    // A category filter can leave so little of the crowds inside the view that they too become pins.
    const next =
      mayBeFew && cut.length === 0
        ? seen.crowds
        : cut.sort((a, b) => crowdSize(b) - crowdSize(a)).slice(0, room);
    cells = next.map((crowd) => crowd.cell);
  }
  return seen;
}
