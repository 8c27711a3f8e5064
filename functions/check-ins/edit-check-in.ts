import { isDeepStrictEqual } from 'node:util';
import { isSuspended, type User } from '@/domain/accounts/user';
import { type CheckIn, isWider } from '@/domain/check-ins/check-in';
import { formOf } from '@/domain/check-ins/contract';
import { Refusal } from '@/domain/refusal';
import type { Millis } from '@/domain/time';
import type { Steps } from '../core/area';
import { alignCheckInPhoto } from '../photos/check-in-photo';
import { detailsFrom } from './details';
import { relogStrain } from './strain-log';

/** Why the author may do no more than narrow the audience, if that is so. A moderator must see what was reported. */
function restraint(author: User, checkIn: CheckIn, now: Millis): Refusal | null {
  if (isSuspended(author, now)) return new Refusal('suspended', { until: author.suspendedUntil });
  return checkIn.status === 'hidden' ? new Refusal('hidden-check-in') : null;
}

export const editCheckIn: Steps<'editCheckIn'> = async (work, user, input) => {
  const ref = work.db.checkIns.doc(input.checkInId);
  const before = await work.read(ref);
  if (!before || before.status === 'removed') throw new Refusal('not-found');
  if (before.userId !== user.id) throw new Refusal('not-allowed');

  const details = await detailsFrom(work, user.id, input, before);
  const refusal = restraint(user, before, work.now);
  if (refusal) {
    const { visibility } = details;
    const narrowed = await detailsFrom(work, user.id, { ...formOf(before), visibility }, before);
    if (isWider(visibility, before.visibility) || !isDeepStrictEqual(details, narrowed)) throw refusal;
  }
  if (isDeepStrictEqual({ ...before, ...details }, { ...before })) return;

  const after = { ...before, ...details, editedAt: work.now };
  work.set(ref, after);
  await Promise.all([relogStrain(work, before, after), alignCheckInPhoto(work, after)]);
};
