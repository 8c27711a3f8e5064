import type { Query } from 'firebase-admin/firestore';
import type { Photo } from '@/domain/photos/photo';
import type { Server } from '../core/server';

export function galleryOf({ db }: Server, spotId: string): Query<Photo> {
  return db.photos.where('spotId', '==', spotId).where('shared', '==', true).where('status', '==', 'visible');
}

export function uploadsOf({ db }: Server, userId: string): Query<Photo> {
  return db.photos.where('uploaderId', '==', userId).where('status', 'in', ['visible', 'hidden']);
}

/** Among equals the oldest leads, so a new photo does not take the cover without a vote. */
export function mostHelpfulFirst(photos: Query<Photo>): Query<Photo> {
  return photos.orderBy('helpfulCount', 'desc').orderBy('createdAt');
}
