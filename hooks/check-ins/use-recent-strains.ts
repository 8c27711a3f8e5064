import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { Strain } from '@/domain/strains/strain';
import { readRecentStrains } from '@/services/strain-log';
import { useFetched } from '../data/use-fetched';

/** Every read that follows from one's own check-ins has a key that begins with this. */
export const MY_CHECK_INS_KEY = ['myCheckIns'];

const MOST_RECENT = 6;

export function useRecentStrains(): Strain[] {
  const { connection } = useAdapters();
  const { me } = useMember();
  return (
    useFetched([...MY_CHECK_INS_KEY, 'recentStrains'], () =>
      readRecentStrains(connection, me.id, MOST_RECENT),
    ).data ?? []
  );
}
