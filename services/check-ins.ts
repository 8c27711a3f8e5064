import { collection, documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Page } from '@/domain/page';
import { Refusal } from '@/domain/refusal';
import type { LedgerEntry } from '@/domain/rewards/ledger';
import type { Reward } from '@/domain/rewards/rewards';
import type { Connection } from './connection';
import { readDoc, readQuery } from './firestore';

export type CheckInCursor = Pick<CheckIn, 'createdAt' | 'id'>;

const PAGE_SIZE = 20;

/** A member's own check-ins, newest first. */
export async function readOwnCheckIns(
  { firestore }: Connection,
  userId: string,
  after: CheckInCursor | null,
): Promise<Page<CheckIn, CheckInCursor>> {
  const items = await readQuery<CheckIn>(
    query(
      collection(firestore, 'checkIns'),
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

export async function readOwnCheckIn(
  connection: Connection,
  userId: string,
  checkInId: string,
): Promise<CheckIn> {
  const checkIn = await readDoc<CheckIn>(connection, `checkIns/${checkInId}`);
  if (checkIn?.userId !== userId) throw new Refusal('not-found');
  return checkIn;
}

/** What a check-in paid its author, unless it paid nothing or that was taken back already. */
export async function readCheckInReward(
  { firestore }: Connection,
  { id, userId }: CheckIn,
): Promise<Reward | null> {
  const [paid, reversal] = await readQuery<LedgerEntry>(
    query(collection(firestore, 'ledger'), where('userId', '==', userId), where('refId', '==', id)),
  );
  return paid && !reversal ? { buds: paid.deltaBuds, xp: paid.deltaXp } : null;
}
