import { Refusal } from '@/domain/refusal';
import { ratingId, withRating } from '@/domain/spots/rating';
import { canOpen } from '@/domain/spots/spot';
import type { Steps } from '../core/area';

export const rateSpot: Steps<'rateSpot'> = async (work, user, { spotId, stars }) => {
  const spotRef = work.db.spots.doc(spotId);
  const ratingRef = work.db.ratings.doc(ratingId(spotId, user.id));
  const [spot, earlier] = await Promise.all([work.read(spotRef), work.read(ratingRef)]);
  if (!spot || !canOpen(spot)) throw new Refusal('not-found');

  const summary = withRating(spot, earlier?.stars ?? null, stars);
  work.update(spotRef, summary);
  work.set(ratingRef, { id: ratingRef.id, spotId, userId: user.id, stars, updatedAt: work.now });
  if (!earlier) user.stats.ratings += 1;
  return summary;
};
