import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { LedgerEntry } from '@/domain/rewards/ledger';
import { readLedgerPage } from '@/services/ledger';
import type { HistoryCursor } from '@/services/own-history';
import { type Paged, usePaged } from '../data/use-paged';

const LEDGER_KEY = ['ledger'];

/** The member's ledger. It is read again whenever the live balance moves, so that the two agree. */
export function useLedger(): Paged<LedgerEntry> {
  const { connection } = useAdapters();
  const { me, cache } = useMember();
  const ledger = usePaged(
    LEDGER_KEY,
    (after: HistoryCursor | null) => readLedgerPage(connection, me.id, after),
    { keepCopy: true },
  );
  useEffect(() => {
    void cache.queries.invalidateQueries({ queryKey: LEDGER_KEY });
  }, [cache, me.buds, me.xp]);
  return ledger;
}
