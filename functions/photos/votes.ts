import type { CollectionReference } from 'firebase-admin/firestore';
import { inGallery, type Photo } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Call, Handler } from '../core/area';
import { collectionOf } from '../core/collections';
import { find, pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { countsForUploader, refreshCover } from './totals';

/** `photoVotes/{photoId}_{userId}`: a member found a photo helpful. */
interface Vote {
  photoId: string;
  userId: string;
}

function votesIn({ firestore }: Server): CollectionReference<Vote> {
  return collectionOf<Vote>(firestore, 'photoVotes');
}

/** Casts or takes back one vote, and returns the photo's count afterwards. */
async function setVote(work: Work, photo: Photo, userId: string, helpful: boolean): Promise<number> {
  const ref = votesIn(work.server).doc(`${photo.id}_${userId}`);
  const change = Number(helpful) - Number((await work.read(ref)) !== null);
  const helpfulCount = photo.helpfulCount + change;
  if (change === 0) return helpfulCount;

  if (helpful) work.set(ref, { photoId: photo.id, userId });
  else work.delete(ref);
  work.update(work.db.photos.doc(photo.id), { helpfulCount });
  const uploader = countsForUploader(photo) ? await work.account(photo.uploaderId) : null;
  if (uploader) uploader.stats.helpfulVotes += change;
  return helpfulCount;
}

export const votePhoto: Handler<'votePhoto'> = async (call, { photoId, helpful }) => {
  const circle = await circleOf(call, call.userId);
  const { spotId, helpfulCount } = await call.commit(async (work, user) => {
    const photo = await work.read(work.db.photos.doc(photoId));
    if (!photo || !inGallery(photo)) throw new Refusal('not-found');
    if (photo.uploaderId === user.id) throw new Refusal('own-photo');
    if ((await visiblePeople(call, circle, [photo.uploaderId])).length === 0) throw new Refusal('not-found');
    return { spotId: photo.spotId, helpfulCount: await setVote(work, photo, user.id, helpful) };
  });
  await refreshCover(call, spotId);
  return { helpfulCount };
};

/** The ids of those of the photos that the caller found helpful. */
export async function votedAmong(call: Call, photos: Photo[]): Promise<string[]> {
  const ids = photos
    .filter((photo) => photo.helpfulCount > 0 && photo.uploaderId !== call.userId)
    .map(({ id }) => id);
  if (ids.length === 0) return [];
  const votes = await find(votesIn(call).where('userId', '==', call.userId).where('photoId', 'in', ids));
  return votes.map(({ photoId }) => photoId);
}

export async function deleteVotesOn(server: Server, photoId: string): Promise<void> {
  for await (const page of pagesOf(votesIn(server).where('photoId', '==', photoId)))
    await Promise.all(page.map(({ ref }) => ref.delete()));
}

export async function withdrawVotesOf(server: Server, userId: string): Promise<void> {
  for await (const page of pagesOf(votesIn(server).where('userId', '==', userId))) {
    for (const vote of page) {
      await Work.run(server, async (work) => {
        const photo = await work.read(work.db.photos.doc(vote.data().photoId));
        if (photo) await setVote(work, photo, userId, false);
        else work.delete(vote.ref);
      });
    }
  }
}
