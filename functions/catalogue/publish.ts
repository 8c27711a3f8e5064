import { STRAINS } from '@/domain/strains/catalogue';
import type { Server } from '../core/server';

const CATALOGUE: Record<string, readonly { id: string }[]> = {
  strains: STRAINS.map((strain) => ({ ...strain, createdBy: null })),
};

/** Writes the catalogue to Firestore. Running it again changes nothing. */
export async function publishCatalogue({ firestore }: Server): Promise<void> {
  const batch = firestore.batch();
  for (const [collection, entries] of Object.entries(CATALOGUE)) {
    for (const entry of entries) batch.set(firestore.collection(collection).doc(entry.id), entry);
  }
  await batch.commit();
}
