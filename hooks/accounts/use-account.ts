import { useMemo } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { isSuspended, type User } from '@/domain/accounts/user';
import type { Circle } from '@/domain/friends/circle';
import { watchDoc } from '@/services/firestore';
import type { MemberCache } from '@/storage/member-cache';
import { type Loaded, useIsOnline } from '../data/loaded';
import { useLive } from '../data/use-live';
import { useNow } from '../use-now';

/** A signed-in person's account; null until they have set up a profile. Screens use `useMember` instead. */
export function useLiveAccount(userId: string, { essentials }: MemberCache): Loaded<User | null> {
  const { connection } = useAdapters();
  const watch = useMemo(() => watchDoc<User>(connection, `users/${userId}`), [connection, userId]);
  return useLive('account', watch, { copyIn: essentials });
}

export function useLiveCircle(userId: string, { essentials }: MemberCache): Loaded<Circle | null> {
  const { connection } = useAdapters();
  const watch = useMemo(() => watchDoc<Circle>(connection, `circles/${userId}`), [connection, userId]);
  return useLive('circle', watch, { copyIn: essentials });
}

export function useIsSuspended(): boolean {
  return isSuspended(useMember().me, useNow());
}

export function useCanPost(): boolean {
  const suspended = useIsSuspended();
  return useIsOnline() && !suspended;
}
