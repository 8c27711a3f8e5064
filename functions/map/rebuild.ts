import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference } from 'firebase-admin/firestore';
import { geohashOf } from '@/domain/geo/cells';
import {
  LEAF_LENGTH,
  type MapTile,
  mergeTiles,
  packTile,
  summarise,
  type Tile,
  tileId,
} from '@/domain/map/tiles';
import type { Spot } from '@/domain/spots/spot';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { keepNamesCurrent, nameEntryOf, spotNamesIn } from '../search/spot-names';
import { keepTilesCurrent, pinsOf } from './tiles';

const PAGE = 1000;

function mergedByCell(parts: [cell: string, tile: Tile][]): [cell: string, tile: Tile][] {
  const groups = new Map<string, Tile[]>(parts.map(([cell]) => [cell, []]));
  for (const [cell, tile] of parts) groups.get(cell)?.push(tile);
  return [...groups].map(([cell, tiles]) => [cell, mergeTiles(tiles)]);
}

/** The `mapTiles` documents that some spots call for, by id: the very strings that the trigger arrives at. */
export function tilesFromSpots(spots: Spot[]): Map<string, MapTile> {
  const documents = new Map<string, MapTile>();
  let parts = spots
    .flatMap(pinsOf)
    .map((pin): [string, Tile] => [geohashOf(pin, LEAF_LENGTH), { pins: [pin], crowds: [] }]);
  for (let length = LEAF_LENGTH; length >= 0; length--) {
    parts = mergedByCell(parts).map(([cell, tile]) => {
      const packed = packTile(tile);
      if (packed) documents.set(tileId(cell), packed);
      return [cell.slice(0, -1), summarise(cell, tile)];
    });
  }
  return documents;
}

async function allSpots({ db }: Server): Promise<Map<string, Spot>> {
  const spots = new Map<string, Spot>();
  for await (const page of pagesOf(db.spots, PAGE)) for (const doc of page) spots.set(doc.id, doc.data());
  return spots;
}

/** Makes a collection hold exactly `wanted`, and counts the documents that had to change. */
async function align<T extends object>(
  collection: CollectionReference<T>,
  wanted: Map<string, T | null>,
): Promise<number> {
  const missing = new Map([...wanted].flatMap(([id, data]) => (data ? [[id, data]] : [])));
  const surplus: string[] = [];
  for await (const page of pagesOf(collection, PAGE)) {
    for (const doc of page) {
      if (!missing.has(doc.id)) surplus.push(doc.id);
      else if (JSON.stringify(doc.data()) === JSON.stringify(missing.get(doc.id))) missing.delete(doc.id);
    }
  }
  const writer = collection.firestore.bulkWriter();
  const writes = [
    ...surplus.map((id) => writer.delete(collection.doc(id))),
    ...[...missing].map(([id, data]) => writer.set(collection.doc(id), data)),
  ];
  await Promise.all([...writes, writer.close()]);
  return writes.length;
}

/** Makes the map tiles and the name index afresh from `spots`. Members can go on using the app meanwhile. */
export async function rebuildTiles(server: Server): Promise<{ spots: number; mended: number }> {
  const spots = await allSpots(server);
  const names = new Map([...spots].map(([id, spot]) => [id, nameEntryOf(spot)]));
  const mended =
    (await align(server.db.mapTiles, tilesFromSpots([...spots.values()]))) +
    (await align(spotNamesIn(server), names));

  // The writes above undo what triggers did for spots that changed since the first reading.
  const later = await allSpots(server);
  for (const id of new Set([...spots.keys(), ...later.keys()])) {
    const change = { id, before: spots.get(id) ?? null, after: later.get(id) ?? null };
    if (!isDeepStrictEqual(change.before, change.after))
      await Promise.all([keepTilesCurrent(server, change), keepNamesCurrent(server, change)]);
  }
  return { spots: later.size, mended };
}
