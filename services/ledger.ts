import { collection, documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import type { Page } from '@/domain/page';
import type { LedgerEntry } from '@/domain/rewards/ledger';
import type { Connection } from './connection';
import { readQuery } from './firestore';

const PAGE_SIZE = 30;

/** One sweep writes many entries at the same moment, so the id breaks ties. */
export type LedgerCursor = Pick<LedgerEntry, 'createdAt' | 'id'>;

/** Newest first. */
export async function readLedgerPage(
  { firestore }: Connection,
  userId: string,
  after: LedgerCursor | null,
): Promise<Page<LedgerEntry, LedgerCursor>> {
  const items = await readQuery<LedgerEntry>(
    query(
      collection(firestore, 'ledger'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(after.createdAt, after.id)] : []),
      limit(PAGE_SIZE),
    ),
  );
  const last = items[PAGE_SIZE - 1];
  return { items, next: last ? { createdAt: last.createdAt, id: last.id } : null };
}
