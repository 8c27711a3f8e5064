import { isDeepStrictEqual } from 'node:util';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { pictureOf } from '@/domain/photos/photo';
import type { Server } from '../core/server';
import { Work } from '../core/work';

/** A photo that stops being public must not stay the cover until the trigger picks the next. */
export async function dropAsCover(work: Work, spotId: string, photoId: string): Promise<void> {
  const ref = work.db.spots.doc(spotId);
  if ((await work.read(ref))?.cover?.id === photoId) work.update(ref, { cover: null });
}

/** Gives a check-in's photo the audience that the check-in has once the work is saved. */
export async function alignCheckInPhoto(
  work: Work,
  { photoId, visibility, status, hiddenBy }: CheckIn,
): Promise<void> {
  if (!photoId) return;
  const ref = work.db.photos.doc(photoId);
  const photo = await work.read(ref);
  if (!photo) return;

  // A leaving author's photo has that cause too, and comes back with them.
  const shared =
    visibility === 'public' && status !== 'removed' && hiddenBy.every((cause) => cause === 'authorLeaving');
  if (photo.shared && !shared) await dropAsCover(work, photo.spotId, photoId);
  if (status === 'removed') work.update(ref, { shared, status });
  else if (shared !== photo.shared) work.update(ref, { shared });
}

/** Brings the copy that a check-in embeds into line with its photo. */
export function refreshEmbeddedPhoto(server: Server, checkInId: string, photoId: string): Promise<void> {
  return Work.run(server, async (work) => {
    const ref = work.db.checkIns.doc(checkInId);
    const [checkIn, stored] = await Promise.all([work.read(ref), work.read(work.db.photos.doc(photoId))]);
    if (checkIn?.photoId !== photoId) return;

    const photo = stored?.status === 'visible' ? pictureOf(stored) : null;
    if (!stored) work.update(ref, { photo, photoId: null });
    else if (!isDeepStrictEqual(photo, checkIn.photo)) work.update(ref, { photo });
  });
}
