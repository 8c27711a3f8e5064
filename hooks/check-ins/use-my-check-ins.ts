import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { type CheckInCursor, readOwnCheckIns } from '@/services/check-ins';
import { type Paged, usePaged } from '../data/use-paged';
import { MY_CHECK_INS_KEY } from './use-recent-strains';

export function useMyCheckIns(enabled: boolean): Paged<CheckIn> {
  const { connection } = useAdapters();
  const { me } = useMember();
  return usePaged<CheckIn, CheckInCursor>(
    [...MY_CHECK_INS_KEY, 'history'],
    (after) => readOwnCheckIns(connection, me.id, after),
    { enabled, keepCopy: true },
  );
}
