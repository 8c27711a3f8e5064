import type { Page } from '@/domain/page';
import type { LedgerEntry } from '@/domain/rewards/ledger';
import type { Connection } from './connection';
import { type HistoryCursor, readOwnHistory } from './own-history';

export function readLedgerPage(
  connection: Connection,
  userId: string,
  after: HistoryCursor | null,
): Promise<Page<LedgerEntry, HistoryCursor>> {
  return readOwnHistory(connection, { from: 'ledger', userId, size: 30 }, after);
}
