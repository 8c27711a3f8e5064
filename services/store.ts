import { collection, query, where } from 'firebase/firestore';
import type { Ownership, StoreItem } from '@/domain/store/item';
import type { Connection } from './connection';
import { readQuery } from './firestore';

export function readStoreItems({ firestore }: Connection): Promise<StoreItem[]> {
  return readQuery(collection(firestore, 'storeItems'));
}

export async function readOwnedIds({ firestore }: Connection, userId: string): Promise<string[]> {
  const owned = await readQuery<Ownership>(
    query(collection(firestore, 'ownership'), where('userId', '==', userId)),
  );
  return owned.map(({ itemId }) => itemId);
}
