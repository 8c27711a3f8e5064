import { Refusal } from '@/domain/refusal';
import { canOpen } from '@/domain/spots/spot';
import type { Steps } from '../core/area';
import { refuseDuplicate } from './duplicates';

/** The position stays: other people's check-ins, ratings and photos belong to that place. */
export const editSpot: Steps<'editSpot'> = async (work, user, { spotId, name, category, description }) => {
  const ref = work.db.spots.doc(spotId);
  const spot = await work.read(ref);
  if (!spot || !canOpen(spot)) throw new Refusal('not-found');
  if (spot.creatorId !== user.id) throw new Refusal('not-allowed');

  if (name !== spot.name) await refuseDuplicate(work, { ...spot, name });
  work.update(ref, { name, category, description: description || null });
};
