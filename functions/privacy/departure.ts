import { cardOf, type User } from '@/domain/accounts/user';
import { DELETION_GRACE } from '@/domain/privacy/contract';
import { Refusal } from '@/domain/refusal';
import { MINUTE } from '@/domain/time';
import type { Handler, Steps } from '../core/area';
import type { Work } from '../core/work';

const FRESH_SIGN_IN = 5 * MINUTE;

/** Rules and actions show nothing of a member without a card, so taking it away hides them at once. */
async function beginDeparture(work: Work, user: User): Promise<void> {
  user.deleteAt ??= work.now + DELETION_GRACE;
  work.delete(work.db.profiles.doc(user.id));
}

/** Like deleting the account, but it cannot be restored. */
export async function closeAccount(work: Work, user: User): Promise<void> {
  user.closed = true;
  await beginDeparture(work, user);
}

export const deleteAccount: Handler<'deleteAccount'> = async (call) => {
  // Firebase Auth stamps a sign-in by its own clock, not the one that the server was handed.
  if (Date.now() - call.signedInAt > FRESH_SIGN_IN) throw new Refusal('stale-sign-in');
  await call.commit(beginDeparture);
};

export const restoreAccount: Steps<'restoreAccount'> = async (work, user) => {
  if (user.deleteAt === null) return;
  if (user.deleteAt <= work.now) throw new Refusal('account-closed');
  user.deleteAt = null;
  work.set(work.db.profiles.doc(user.id), cardOf(user));
};
