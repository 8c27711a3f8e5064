import { collection, limit, orderBy, query } from 'firebase/firestore';
import type { StrainLogEntry } from '@/domain/strains/strain';
import type { Connection } from './connection';
import { readQuery } from './firestore';

export function readRecentStrains(
  { firestore }: Connection,
  userId: string,
  most: number,
): Promise<StrainLogEntry[]> {
  return readQuery(
    query(collection(firestore, `users/${userId}/strainLog`), orderBy('lastTriedAt', 'desc'), limit(most)),
  );
}

export function readStrainLog({ firestore }: Connection, userId: string): Promise<StrainLogEntry[]> {
  return readQuery(collection(firestore, `users/${userId}/strainLog`));
}
