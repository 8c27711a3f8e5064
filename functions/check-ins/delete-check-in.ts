import type { User } from '@/domain/accounts/user';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { Refusal } from '@/domain/refusal';
import type { Steps } from '../core/area';
import type { Work } from '../core/work';
import { dropAsCover } from '../photos/check-in-photo';
import { reverseReward } from '../rewards/ledger';
import { unlogStrain } from './strain-log';
import { countVisit } from './visits';

/** Undoes what a check-in gave its author: its reward, its strain log entry and its counts. */
export async function withdrawCheckIn(work: Work, author: User, checkIn: CheckIn): Promise<void> {
  if (checkIn.status === 'removed') return;
  await Promise.all([
    reverseReward(work, author, 'checkIn', checkIn.id),
    unlogStrain(work, checkIn),
    countVisit(work, author, checkIn, -1),
  ]);
}

export const deleteCheckIn: Steps<'deleteCheckIn'> = async (work, user, { checkInId }) => {
  const ref = work.db.checkIns.doc(checkInId);
  const checkIn = await work.read(ref);
  if (!checkIn) return;
  if (checkIn.userId !== user.id) throw new Refusal('not-allowed');

  await withdrawCheckIn(work, user, checkIn);
  if (checkIn.photoId) {
    work.delete(work.db.photos.doc(checkIn.photoId));
    await dropAsCover(work, checkIn.spotId, checkIn.photoId);
  }
  work.delete(ref);
};
