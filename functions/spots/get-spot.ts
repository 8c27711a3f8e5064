import { pictureOf } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import { ratingId } from '@/domain/spots/rating';
import { canOpen } from '@/domain/spots/spot';
import { zoneAt } from '@/domain/zones/zone';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Handler } from '../core/area';
import { find, read } from '../core/reads';
import { topPhotos } from '../photos/gallery';
import { zonesAt } from '../zones/zones-at';
import { pinOf } from './pin-of';
import { rewardOf } from './reward-of';

const FIRST_PHOTOS = 8;
const RECENT_CHECK_INS = 5;

export const getSpot: Handler<'getSpot'> = async (call, { spotId }) => {
  const { db, userId } = call;
  const [spot, circle, rating, allPhotos, allCheckIns] = await Promise.all([
    read(db.spots.doc(spotId)),
    circleOf(call, userId),
    read(db.ratings.doc(ratingId(spotId, userId))),
    topPhotos(call, spotId, FIRST_PHOTOS),
    find(
      db.checkIns
        .where('spotId', '==', spotId)
        .where('visibility', '==', 'public')
        .where('status', '==', 'visible')
        .orderBy('createdAt', 'desc')
        .limit(RECENT_CHECK_INS),
    ),
  ]);
  if (!spot || !canOpen(spot)) throw new Refusal('not-found');

  const { creatorId, description, geohash, address, photoCount, status } = spot;
  const namedIds = [
    ...(creatorId ? [creatorId] : []),
    ...allPhotos.map((photo) => photo.uploaderId),
    ...allCheckIns.map((checkIn) => checkIn.userId),
  ];
  const [zones, people, myReward] = await Promise.all([
    zonesAt(call, [spot]),
    visiblePeople(call, circle, namedIds),
    creatorId === userId ? rewardOf(call, spot) : null,
  ]);
  const shown = new Set(people.map((person) => person.id));
  const photos = allPhotos.filter((photo) => shown.has(photo.uploaderId));
  const cover = photos[0] ? pictureOf(photos[0]) : null;

  return {
    spot: { ...pinOf(spot), description, geohash, address, photoCount, status, cover },
    credit: creatorId === null || shown.has(creatorId) ? { userId: creatorId } : null,
    myReward,
    zoneName: zoneAt(zones, spot)?.name ?? null,
    myStars: rating?.stars ?? null,
    photos,
    // Tagged friends never chose to be public.
    checkIns: allCheckIns
      .filter((checkIn) => shown.has(checkIn.userId))
      .map((checkIn) => ({ ...checkIn, taggedUserIds: [] })),
    people,
  };
};
