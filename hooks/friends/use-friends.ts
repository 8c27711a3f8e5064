import { useMemo } from 'react';
import { useMember } from '@/contexts/member';
import type { Profile } from '@/domain/accounts/user';
import type { FriendRequests } from '@/domain/friends/contract';
import { MINUTE } from '@/domain/time';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';

/** By name. The list costs a read a friend, so it is fetched again mainly when the circle changes. */
export function useFriends(): Loaded<Profile[]> {
  const { friendIds } = useMember().circle;
  const friends = useActionResult('listFriends', {}, { keepCopy: true, staleTime: 15 * MINUTE });
  const data = useMemo(() => {
    const current = new Set(friendIds);
    return friends.data?.filter(({ id }) => current.has(id));
  }, [friends.data, friendIds]);
  return { ...friends, data };
}

export function useFriendRequests(staleTime = MINUTE): Loaded<FriendRequests> {
  return useActionResult('listFriendRequests', {}, { staleTime });
}
