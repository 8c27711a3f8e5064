import { isDeepStrictEqual } from 'node:util';
import { filesOf } from '@/domain/photos/fields';
import { inGallery, type Photo } from '@/domain/photos/photo';
import type { Trigger } from '../core/area';
import { finishAll } from '../core/background';
import { refreshEmbeddedPhoto } from './check-in-photo';
import { discardMediaNow } from './discard-media';
import { countsForUploader, recountUploader, refreshCover } from './totals';
import { deleteVotesOn } from './votes';

function isGone(photo: Photo | null): boolean {
  return photo === null || photo.status === 'removed';
}

/** Keeps all that hangs on a photo right, whoever changed it: cover, counts, its check-in, votes and files. */
export const followPhoto: Trigger<'photos'> = async (server, { id, before, after }) => {
  const known = after ?? before;
  if (!known) return;
  const changed = (aspect: (photo: Photo | null) => unknown): boolean =>
    !isDeepStrictEqual(aspect(before), aspect(after));

  const jobs: Promise<void>[] = [];
  if (changed((photo) => photo !== null && inGallery(photo) && [photo.helpfulCount, photo.caption]))
    jobs.push(refreshCover(server, known.spotId));

  // The transaction that creates a photo counts it and embeds it.
  if (before) {
    if (changed(countsForUploader)) jobs.push(recountUploader(server, known.uploaderId));
    if (known.checkInId && changed((photo) => [photo?.status, photo?.caption]))
      jobs.push(refreshEmbeddedPhoto(server, known.checkInId, id));
    if (changed(isGone))
      jobs.push(deleteVotesOn(server, id), discardMediaNow(server, known.uploaderId, filesOf(known)));
  }
  await finishAll(jobs);
};
