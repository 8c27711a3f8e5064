import type { CollectionReference } from 'firebase-admin/firestore';
import { nameTerms } from '@/domain/search/spot-names';
import type { Spot } from '@/domain/spots/spot';
import type { Trigger } from '../core/area';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';
import { Work } from '../core/work';

/** `spotNames/{spotId}`, while the spot is on the map. */
interface NameEntry {
  terms: string[];
}

export function spotNamesIn({ firestore }: Server): CollectionReference<NameEntry> {
  return collectionOf(firestore, 'spotNames');
}

function listedName(spot: Spot | null): string | null {
  return spot?.status === 'visible' ? spot.name : null;
}

export function nameEntryOf(spot: Spot | null): NameEntry | null {
  const name = listedName(spot);
  return name === null ? null : { terms: nameTerms(name) };
}

export const keepNamesCurrent: Trigger<'spots'> = async (server, { id, before, after }) => {
  if (listedName(before) === listedName(after)) return;
  const ref = spotNamesIn(server).doc(id);
  await Work.run(server, async (work) => {
    const entry = nameEntryOf(await work.read(work.db.spots.doc(id)));
    if (entry) work.set(ref, entry);
    else work.delete(ref);
  });
};
