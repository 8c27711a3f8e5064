import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { readOwnCheckIn, readOwnCheckIns } from '@/services/check-ins';
import type { HistoryCursor } from '@/services/own-history';
import type { Loaded } from '../data/loaded';
import { useFetched } from '../data/use-fetched';
import { type Paged, usePaged } from '../data/use-paged';
import { MY_CHECK_INS_KEY } from './use-recent-strains';

export function useMyCheckIns(enabled: boolean): Paged<CheckIn> {
  const { connection } = useAdapters();
  const { me } = useMember();
  return usePaged<CheckIn, HistoryCursor>(
    [...MY_CHECK_INS_KEY, 'history'],
    (after) => readOwnCheckIns(connection, me.id, after),
    { enabled, keepCopy: true },
  );
}

/** Never from a cache: an edit must start from what is stored. */
export function useMyCheckIn(checkInId: string): Loaded<CheckIn> {
  const { connection } = useAdapters();
  const { me } = useMember();
  return useFetched(['checkInToEdit', checkInId], () => readOwnCheckIn(connection, me.id, checkInId), {
    gcTime: 0,
  });
}
