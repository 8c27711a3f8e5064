import { geohashOf } from '@/domain/geo/cells';
import { asPin, type Pin } from '@/domain/map/pin';
import {
  LEAF_LENGTH,
  mergeTiles,
  packTile,
  summarise,
  type Tile,
  tileId,
  unpackTile,
} from '@/domain/map/tiles';
import type { Spot } from '@/domain/spots/spot';
import type { Trigger } from '../core/area';
import { Work } from '../core/work';

export function pinsOf(spot: Spot | null): Pin[] {
  return spot?.status === 'visible' ? [asPin(spot)] : [];
}

function withChild(parent: Tile, cell: string, child: Tile): Tile {
  const others = {
    pins: parent.pins.filter((pin) => geohashOf(pin, cell.length) !== cell),
    crowds: parent.crowds.filter((crowd) => crowd.cell !== cell),
  };
  return mergeTiles([others, summarise(cell, child)]);
}

/** Gives a leaf new pins, and then updates each tile above it until one is left unchanged. */
async function changeLeaf(work: Work, leaf: string, change: (pins: Pin[]) => Pin[]): Promise<void> {
  let below: Tile | null = null;
  for (let length = LEAF_LENGTH; length >= 0; length--) {
    const ref = work.db.mapTiles.doc(tileId(leaf.slice(0, length)));
    const stored = await work.read(ref);
    const tile = unpackTile(stored);
    below = below
      ? withChild(tile, leaf.slice(0, length + 1), below)
      : { pins: change(tile.pins), crowds: [] };

    const updated = packTile(below);
    if (updated?.packed === stored?.packed) return;
    if (updated) work.set(ref, updated);
    else work.delete(ref);
  }
}

export const keepTilesCurrent: Trigger<'spots'> = async (server, { id, before, after }) => {
  const known = after ?? before;
  if (!known || JSON.stringify(pinsOf(before)) === JSON.stringify(pinsOf(after))) return;
  const leaf = geohashOf(asPin(known), LEAF_LENGTH);

  await Work.run(server, async (work) => {
    const current = pinsOf(await work.read(work.db.spots.doc(id)));
    await changeLeaf(work, leaf, (pins) => [...pins.filter((pin) => pin.id !== id), ...current]);
  });
};
