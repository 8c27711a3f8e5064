import type { CheckIn } from '@/domain/check-ins/check-in';
import { Refusal } from '@/domain/refusal';
import { CHECK_IN_REWARD, whyNoReward } from '@/domain/rewards/rewards';
import { canOpen } from '@/domain/spots/spot';
import type { Steps } from '../core/area';
import { read } from '../core/reads';
import { createPhotos } from '../photos/create-photos';
import { postToLedger } from '../rewards/ledger';
import { detailsFrom } from './details';
import { requirePresence } from './presence';
import { logStrain } from './strain-log';
import { countVisit } from './visits';

export const checkIn: Steps<'checkIn'> = async (work, user, input) => {
  const { db, now } = work;
  // Read outside the transaction, so that a crowd checking in at one spot takes no turns on it.
  const spot = await read(db.spots.doc(input.spotId));
  if (!spot || !canOpen(spot)) throw new Refusal('not-found');

  const [whereabouts, details] = await Promise.all([
    requirePresence(work, user.id, spot, input.fix),
    detailsFrom(work, user.id, input),
  ]);
  const ref = db.checkIns.doc();
  const [photo = null] = await createPhotos(work, user, input.photo ? [input.photo] : [], {
    spotId: input.spotId,
    checkInId: ref.id,
    shared: details.visibility === 'public',
  });
  const posted: CheckIn = {
    ...details,
    id: ref.id,
    userId: user.id,
    spotId: input.spotId,
    spotName: spot.name,
    spotCategory: spot.category,
    lat: spot.lat,
    lng: spot.lng,
    photoId: photo?.id ?? null,
    photo,
    status: 'visible',
    hiddenBy: [],
    createdAt: now,
    editedAt: null,
  };
  work.set(ref, posted);

  const rankBefore = user.rank;
  const noReward = whyNoReward(whereabouts.rewarded, input.spotId, now);
  const reward = noReward ? null : CHECK_IN_REWARD;
  if (reward) whereabouts.rewarded.push({ spotId: input.spotId, at: now });
  await Promise.all([
    countVisit(work, user, posted, 1),
    logStrain(work, posted),
    reward && postToLedger(work, user, { ...reward, reason: 'checkIn', refId: ref.id }),
  ]);
  return {
    checkInId: ref.id,
    visibility: details.visibility,
    reward,
    noReward,
    newRank: user.rank > rankBefore ? user.rank : null,
    buds: user.buds,
  };
};
