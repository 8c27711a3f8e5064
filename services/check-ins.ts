import { collection, query, where } from 'firebase/firestore';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Page } from '@/domain/page';
import { Refusal } from '@/domain/refusal';
import type { LedgerEntry } from '@/domain/rewards/ledger';
import type { Reward } from '@/domain/rewards/rewards';
import type { Connection } from './connection';
import { readDoc, readQuery } from './firestore';
import { type HistoryCursor, readOwnHistory } from './own-history';

export function readOwnCheckIns(
  connection: Connection,
  userId: string,
  after: HistoryCursor | null,
): Promise<Page<CheckIn, HistoryCursor>> {
  return readOwnHistory(connection, { from: 'checkIns', userId, size: 20 }, after);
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
