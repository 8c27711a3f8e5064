import { createContext, use } from 'react';
import type { User } from '@/domain/accounts/user';
import type { Circle } from '@/domain/friends/circle';
import type { MemberCache } from '@/storage/member-cache';

interface Member {
  me: User;
  circle: Circle;
  cache: MemberCache;
  /** The account comes from the device's copy, because the server cannot be reached. */
  offline: boolean;
}

export const MemberContext = createContext<Member | null>(null);

/** The signed-in member: their live account and circle, and their cache. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember is only for screens behind sign-in');
  return member;
}
