import { isDeepStrictEqual } from 'node:util';
import { AggregateField } from 'firebase-admin/firestore';
import { type Photo, pictureOf } from '@/domain/photos/photo';
import { find, read } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { galleryOf, mostHelpfulFirst, uploadsOf } from './queries';

// Counting inside a transaction would lock a whole gallery. Instead, whoever writes a total counts again
// afterwards, so the last word is always a current one.

/** Sets a spot's cover and photo count from its gallery. */
export async function refreshCover(server: Server, spotId: string): Promise<void> {
  const ref = server.db.spots.doc(spotId);
  const spot = await read(ref);
  if (!spot) return;

  const gallery = galleryOf(server, spotId);
  let stored = { cover: spot.cover, photoCount: spot.photoCount };
  for (;;) {
    const [[top], total] = await Promise.all([
      find(mostHelpfulFirst(gallery).limit(1)),
      gallery.count().get(),
    ]);
    const current = { cover: top ? pictureOf(top) : null, photoCount: total.data().count };
    if (isDeepStrictEqual(current, stored)) return;
    await ref.update(current);
    stored = current;
  }
}

/** Achievements are public, so the photo of a check-in that is not public earns nothing towards one. */
export function countsForUploader(photo: Photo | null): boolean {
  return photo !== null && photo.shared && photo.status !== 'removed';
}

/** Sets a member's counts of photos and Helpful votes from their photos. */
export async function recountUploader(server: Server, userId: string): Promise<void> {
  const totals = uploadsOf(server, userId)
    .where('shared', '==', true)
    .aggregate({ photos: AggregateField.count(), helpfulVotes: AggregateField.sum('helpfulCount') });

  const changed = await Work.run(server, async (work) => {
    const user = await work.account(userId);
    if (!user || user.closed) return false;
    const stored = user.stats;
    user.stats = { ...stored, ...(await totals.get()).data() };
    return !isDeepStrictEqual(stored, user.stats);
  });
  if (changed) await recountUploader(server, userId);
}
