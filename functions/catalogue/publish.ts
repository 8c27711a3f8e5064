import { ACHIEVEMENTS } from '@/domain/achievements/catalogue';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { STRAINS } from '@/domain/strains/catalogue';
import type { Server } from '../core/server';

const CATALOGUE: Record<string, readonly { id: string }[]> = {
  storeItems: STORE_ITEMS,
  strains: STRAINS.map((strain) => ({ ...strain, createdBy: null })),
  achievements: ACHIEVEMENTS,
};

/** Writes the catalogue to Firestore, and counts it by collection. Running it again changes nothing. */
export async function publishCatalogue({ firestore }: Server): Promise<Record<string, number>> {
  const batch = firestore.batch();
  const counts: Record<string, number> = {};
  for (const [collection, entries] of Object.entries(CATALOGUE)) {
    for (const entry of entries) batch.set(firestore.collection(collection).doc(entry.id), entry);
    counts[collection] = entries.length;
  }
  await batch.commit();
  return counts;
}
