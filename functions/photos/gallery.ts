import { FieldPath, type Query } from 'firebase-admin/firestore';
import { type PhotoCursor, PHOTOS_A_PAGE } from '@/domain/photos/contract';
import { blurToDay, credited, type GalleryPhoto, type Photo, pictureOf } from '@/domain/photos/photo';
import type { Page } from '@/domain/page';
import { Refusal } from '@/domain/refusal';
import { canOpen } from '@/domain/spots/spot';
import { DAY } from '@/domain/time';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Call, Handler } from '../core/area';
import { find, read, readAll } from '../core/reads';
import { galleryOf, mostHelpfulFirst, uploadsOf } from './queries';
import { votedAmong } from './votes';

interface Paging {
  by: 'votes' | 'date';
  after?: PhotoCursor | null;
}

function seenBy(userId: string, photo: Photo, voted: boolean): GalleryPhoto {
  const { spotId, helpfulCount, createdAt } = photo;
  return {
    ...pictureOf(photo),
    spotId,
    helpfulCount,
    voted,
    createdAt: photo.uploaderId === userId ? createdAt : blurToDay(createdAt),
  };
}

async function withVotes(call: Call, photos: Photo[]): Promise<GalleryPhoto[]> {
  const votedIds = await votedAmong(call, photos);
  return photos.map((photo) => seenBy(call.userId, photo, votedIds.includes(photo.id)));
}

async function readPage(
  { db }: Call,
  photos: Query<Photo>,
  { by, after }: Paging,
): Promise<Page<Photo, PhotoCursor>> {
  let query =
    by === 'votes'
      ? mostHelpfulFirst(photos).orderBy(FieldPath.documentId())
      : photos.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  if (after) {
    // If that photo is gone, its day begins again: the app drops repeats, and nothing is skipped.
    const edgeOfDay = after.day + (by === 'votes' ? -DAY / 2 - 1 : DAY / 2);
    const createdAt = (await read(db.photos.doc(after.photoId)))?.createdAt ?? edgeOfDay;
    query = query.startAfter(...(by === 'votes' ? [after.helpfulCount] : []), createdAt, after.photoId);
  }

  const items = await find(query.limit(PHOTOS_A_PAGE));
  const last = items[PHOTOS_A_PAGE - 1];
  return {
    items,
    next: last ? { photoId: last.id, helpfulCount: last.helpfulCount, day: blurToDay(last.createdAt) } : null,
  };
}

/** A spot's most helpful photos. The caller still has to drop those whose uploader it may not see. */
export async function topPhotos(call: Call, spotId: string, most: number): Promise<GalleryPhoto[]> {
  return withVotes(call, await find(mostHelpfulFirst(galleryOf(call, spotId)).limit(most)));
}

export const listPhotos: Handler<'listPhotos'> = async (call, { spotId, order, after }) => {
  const gallery = galleryOf(call, spotId);
  const [spot, circle, { items, next }] = await Promise.all([
    read(call.db.spots.doc(spotId)),
    circleOf(call, call.userId),
    readPage(call, order === 'mine' ? gallery.where('uploaderId', '==', call.userId) : gallery, {
      by: order === 'top' ? 'votes' : 'date',
      after,
    }),
  ]);
  if (!spot || !canOpen(spot)) throw new Refusal('not-found');

  const uploaderIds = items.map((photo) => photo.uploaderId);
  const [photos, people] = await Promise.all([
    withVotes(call, items),
    visiblePeople(call, circle, uploaderIds),
  ]);
  return { items: credited(photos, people), next };
};

export const listMyPhotos: Handler<'listMyPhotos'> = async (call, { after }) => {
  const { items, next } = await readPage(call, uploadsOf(call, call.userId), { by: 'date', after });
  const spotIds = [...new Set(items.map((photo) => photo.spotId))];
  const spots = (await readAll(spotIds.map((id) => call.db.spots.doc(id)))).filter(canOpen);
  return {
    items: items.map((photo) => ({
      ...seenBy(call.userId, photo, false),
      shared: photo.shared,
      status: photo.status,
      spotName: spots.find(({ id }) => id === photo.spotId)?.name ?? null,
    })),
    next,
  };
};
