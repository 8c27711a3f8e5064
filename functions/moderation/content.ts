import { isDeepStrictEqual } from 'node:util';
import type { Hideable } from '@/domain/content-status';
import type { Photo } from '@/domain/photos/photo';
import type { Spot } from '@/domain/spots/spot';
import { withdrawCheckIn } from '../check-ins/delete-check-in';
import type { Work } from '../core/work';
import { alignCheckInPhoto } from '../photos/check-in-photo';
import { withdrawSpot } from '../spots/withdraw-spot';
import { type Content, photoOf } from './subject';

/** The creator's gallery photos are part of a spot. Those of others stay with their owners. */
async function removeOwnPhotos(work: Work, { id, creatorId }: Spot): Promise<void> {
  const { photos } = work.db;
  const theirs = await work.find(photos.where('spotId', '==', id).where('uploaderId', '==', creatorId));
  for (const photo of theirs) if (!photo.checkInId) work.update(photos.doc(photo.id), { status: 'removed' });
}

/** Hides, restores or removes a spot, photo or check-in. Removal also takes back what it gave its author. */
export async function changeStatus(work: Work, content: Content, next: Hideable): Promise<void> {
  const { db } = work;
  const { id, status, hiddenBy } = content.item;
  if (isDeepStrictEqual({ status, hiddenBy }, next)) return;
  const removing = next.status === 'removed' && status !== 'removed';

  switch (content.type) {
    case 'photo':
      return work.update(db.photos.doc(id), next);
    case 'spot':
      if (removing)
        await Promise.all([withdrawSpot(work, content.item), removeOwnPhotos(work, content.item)]);
      return work.update(db.spots.doc(id), next);
    case 'checkIn': {
      const author = removing ? await work.account(content.item.userId) : null;
      if (author) await withdrawCheckIn(work, author, content.item);
      await alignCheckInPhoto(work, { ...content.item, ...next });
      return work.update(db.checkIns.doc(id), next);
    }
  }
}

async function removeCaption(work: Work, photo: Photo): Promise<void> {
  const { photos, spots, checkIns } = work.db;
  const [spot, checkIn] = await Promise.all([
    work.read(spots.doc(photo.spotId)),
    photo.checkInId ? work.read(checkIns.doc(photo.checkInId)) : null,
  ]);
  work.update(photos.doc(photo.id), { caption: null });
  if (spot?.cover?.id === photo.id)
    work.update(spots.doc(spot.id), { cover: { ...spot.cover, caption: null } });
  if (checkIn?.photo?.id === photo.id)
    work.update(checkIns.doc(checkIn.id), { photo: { ...checkIn.photo, caption: null } });
}

/** Clears a note and a caption, with every copy that other documents embed. */
export async function removeComments(work: Work, content: Content): Promise<void> {
  if (content.type === 'checkIn') work.update(work.db.checkIns.doc(content.item.id), { note: null });
  const photo = photoOf(content);
  if (photo?.caption) await removeCaption(work, photo);
}
