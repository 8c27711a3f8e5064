import { useMemo } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { asSeenBy } from '@/domain/feed/audience';
import { id } from '@/domain/fields';
import { isRefusal, Refusal } from '@/domain/refusal';
import { watchDoc } from '@/services/firestore';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';
import { useLive } from '../data/use-live';
import { useInView } from '../use-in-view';

const GONE = new Refusal('not-found');

/** One check-in, live. The rules withhold a stranger's public one, which the server then gives without its tags. */
export function usePost(checkInId: string): Loaded<CheckIn> {
  const { connection } = useAdapters();
  const { me, circle } = useMember();
  const watch = useMemo(
    () => watchDoc<CheckIn>(connection, `checkIns/${checkInId}`),
    [connection, checkInId],
  );
  // A link can hold anything, and Firestore throws at a malformed path.
  const wellFormed = id.safeParse(checkInId).success;
  const live = useLive(checkInId, watch, { active: useInView() && wellFormed });
  const withheld = isRefusal(live.error, 'not-found');
  const fetched = useActionResult('getPost', { checkInId }, { enabled: withheld, gcTime: 0, staleTime: 0 });

  const source = withheld ? fetched : live;
  const data = source.data && asSeenBy(source.data, { ...circle, id: me.id });
  return data === null || !wellFormed ? { ...source, data: undefined, error: GONE } : { ...source, data };
}
