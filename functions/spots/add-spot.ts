import { geohashOf } from '@/domain/geo/cells';
import { NEW_SPOT_WAIT } from '@/domain/rewards/rewards';
import { requirePresence } from '../check-ins/presence';
import type { Steps } from '../core/area';
import { createPhotos } from '../photos/create-photos';
import { refuseDuplicate } from './duplicates';

export const addSpot: Steps<'addSpot'> = async (work, user, input) => {
  const { name, category, lat, lng } = input;
  await requirePresence(work, user.id, input, input.fix);

  const ref = work.db.spots.doc();
  await refuseDuplicate(work, { id: ref.id, name, lat, lng });
  const photos = await createPhotos(work, user, input.photos, {
    spotId: ref.id,
    checkInId: null,
    shared: true,
  });
  work.set(ref, {
    id: ref.id,
    creatorId: user.id,
    name,
    category,
    description: input.description || null,
    lat,
    lng,
    geohash: geohashOf(input),
    address: input.address || null,
    ratingAvg: 0,
    ratingCount: 0,
    cover: photos[0] ?? null,
    photoCount: photos.length,
    status: 'visible',
    hiddenBy: [],
    rewardDueAt: work.now + NEW_SPOT_WAIT,
    createdAt: work.now,
  });
  return { spotId: ref.id };
};
