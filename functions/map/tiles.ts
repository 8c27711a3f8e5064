import { geohashOf } from '@/domain/geo/cells';
import { packPin, type Pin, unpackPin } from '@/domain/map/pin';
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

/** The pin as tiles store it. Its rounded position, not the spot's own, decides its cell. */
function asPin(spot: Spot): Pin {
  return unpackPin(packPin(spot));
}

function pinsOf(spot: Spot | null): Pin[] {
  return spot?.status === 'visible' ? [asPin(spot)] : [];
}

function withChild(parent: Tile, cell: string, child: Tile): Tile {
  const others = {
    pins: parent.pins.filter((pin) => geohashOf(pin, cell.length) !== cell),
    crowds: parent.crowds.filter((crowd) => crowd.cell !== cell),
  };
  return mergeTiles([others, summarise(cell, child)]);
}

/** Writes a spot's current pin into its leaf tile, then into each tile above until one is left unchanged. */
export const keepTilesCurrent: Trigger<'spots'> = async (server, { id, before, after }) => {
  const known = after ?? before;
  if (!known || JSON.stringify(pinsOf(before)) === JSON.stringify(pinsOf(after))) return;
  const leaf = geohashOf(asPin(known), LEAF_LENGTH);

  await Work.run(server, async (work) => {
    const pins = pinsOf(await work.read(work.db.spots.doc(id)));
    let below: Tile | null = null;
    for (let length = LEAF_LENGTH; length >= 0; length--) {
      const ref = work.db.mapTiles.doc(tileId(leaf.slice(0, length)));
      const stored = await work.read(ref);
      const tile = unpackTile(stored);
      below = below
        ? withChild(tile, leaf.slice(0, length + 1), below)
        : { pins: [...tile.pins.filter((pin) => pin.id !== id), ...pins], crowds: [] };

      const updated = packTile(below);
      if (updated?.packed === stored?.packed) return;
      if (updated) work.set(ref, updated);
      else work.delete(ref);
    }
  });
};
