import type { Server } from '../core/server';
import type { Gazetteer } from './gazetteer';
import { readGazetteer } from './gazetteer-file';
import { type LocalPlaces, localPlacesOf } from './local-places';

/** All the place data: the world's towns, and what the operator added. */
export interface Atlas {
  world: Gazetteer;
  local: LocalPlaces;
}

type Source = Server['localPlaces'];

const opened = new Map<Source, Promise<Atlas>>();

async function load(source: Source): Promise<Atlas> {
  const [world, collections = []] = await Promise.all([readGazetteer(), source?.()]);
  return { world, local: localPlacesOf(collections, world) };
}

/** Loads at the first call and stays for the life of the process. A failed load is tried again. */
export function openAtlas({ localPlaces }: Pick<Server, 'localPlaces'>): Promise<Atlas> {
  const atlas =
    opened.get(localPlaces) ??
    load(localPlaces).catch((error: unknown) => {
      opened.delete(localPlaces);
      throw error;
    });
  opened.set(localPlaces, atlas);
  return atlas;
}
