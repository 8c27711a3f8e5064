import { collection, documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import type { Page } from '@/domain/page';
import type { Millis } from '@/domain/time';
import type { Connection } from './connection';
import { readQuery } from './firestore';

/** The id breaks ties between documents of the same moment. */
export interface HistoryCursor {
  createdAt: Millis;
  id: string;
}

/** One page of a member's own documents, newest first. */
export async function readOwnHistory<Item extends HistoryCursor>(
  { firestore }: Connection,
  { from, userId, size }: { from: string; userId: string; size: number },
  after: HistoryCursor | null,
): Promise<Page<Item, HistoryCursor>> {
  const items = await readQuery<Item>(
    query(
      collection(firestore, from),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(after.createdAt, after.id)] : []),
      limit(size),
    ),
  );
  const last = items[size - 1];
  return { items, next: last ? { createdAt: last.createdAt, id: last.id } : null };
}
