import { isSuspended, type User } from '@/domain/accounts/user';
import type { Access } from '@/domain/action';
import { Refusal } from '@/domain/refusal';
import type { Millis } from '@/domain/time';

/** What the caller's verified token says. */
export interface Caller {
  userId: string;
  moderatorClaim: boolean;
  signedInAt: Millis;
}

/** Returns the account if it may use an action of this level, and refuses otherwise. */
export function admit(access: Access, caller: Caller, user: User | null, now: Millis): User {
  if (!user) throw new Refusal('no-profile');
  if (user.closed) throw new Refusal('account-closed');
  if (access === 'owner') return user;
  if (user.deleteAt !== null) throw new Refusal('account-leaving');
  if (access === 'member') return user;
  // A revoked claim lives on in old tokens, so the account must agree.
  if (access === 'moderator' && !(caller.moderatorClaim && user.role === 'moderator'))
    throw new Refusal('not-allowed');
  if (isSuspended(user, now)) throw new Refusal('suspended', { until: user.suspendedUntil });
  return user;
}
