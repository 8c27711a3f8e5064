import { Refusal } from '@/domain/refusal';
import type { Steps, Trigger } from '../core/area';
import { finishAll } from '../core/background';
import { find, pagesOf } from '../core/reads';
import { Work } from '../core/work';
import { withdrawSpot } from './withdraw-spot';

/** The creator's gallery photos go with it. Check-ins, and photos that others took, stay with their owners. */
export const deleteSpot: Steps<'deleteSpot'> = async (work, user, { spotId }) => {
  const { spots, photos } = work.db;
  const spot = await work.read(spots.doc(spotId));
  if (!spot) return;
  if (spot.creatorId !== user.id) throw new Refusal('not-allowed');

  const [ownPhotos] = await Promise.all([
    find(
      photos.where('spotId', '==', spotId).where('uploaderId', '==', user.id).where('checkInId', '==', null),
    ),
    withdrawSpot(work, spot),
  ]);
  for (const { id } of ownPhotos) work.delete(photos.doc(id));
  work.delete(spots.doc(spotId));
};

/** A deleted spot can have more ratings than one transaction should take on. */
export const dropRatings: Trigger<'spots'> = async (server, { id, after }) => {
  if (after) return;
  for await (const page of pagesOf(server.db.ratings.where('spotId', '==', id), 20)) {
    await finishAll(
      page.map(({ ref }) =>
        Work.run(server, async (work) => {
          const rating = await work.read(ref);
          if (!rating) return;
          const rater = await work.account(rating.userId);
          if (rater) rater.stats.ratings -= 1;
          work.delete(ref);
        }),
      ),
    );
  }
};
