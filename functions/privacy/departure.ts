import type { DocumentReference } from 'firebase-admin/firestore';
import { appearanceOf, type Profile, type User } from '@/domain/accounts/user';
import { DELETION_GRACE } from '@/domain/privacy/contract';
import { Refusal } from '@/domain/refusal';
import { MINUTE } from '@/domain/time';
import type { Handler } from '../core/area';
import { collectionOf } from '../core/collections';
import type { Work } from '../core/work';

const FRESH_SIGN_IN = 5 * MINUTE;

/** Where a leaving member's card waits, out of everyone's reach, in case they return. */
function shelvedCard({ server }: Work, userId: string): DocumentReference<Profile> {
  return collectionOf<Profile>(server.firestore, `users/${userId}/shelved`).doc('profile');
}

/** Rules and actions show nothing of a member without a card, so taking it away hides them at once. */
async function beginDeparture(work: Work, user: User): Promise<void> {
  user.deleteAt ??= work.now + DELETION_GRACE;
  const ref = work.db.profiles.doc(user.id);
  const card = await work.read(ref);
  if (!card) return;
  work.set(shelvedCard(work, user.id), card);
  work.delete(ref);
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

export const restoreAccount: Handler<'restoreAccount'> = (call) =>
  call.commit(async (work, user) => {
    if (user.deleteAt === null) return;
    if (user.deleteAt <= work.now) throw new Refusal('account-closed');
    user.deleteAt = null;
    const ref = shelvedCard(work, user.id);
    const card = await work.read(ref);
    work.set(work.db.profiles.doc(user.id), { xp: 0, rank: 1, ...card, ...appearanceOf(user) });
    work.delete(ref);
  });
