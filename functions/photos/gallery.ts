import { type GalleryPhoto, pictureOf } from '@/domain/photos/photo';
import type { Call } from '../core/area';
import { find } from '../core/reads';

/** A spot's most helpful photos. The caller still has to drop those whose uploader it may not see. */
export async function topPhotos({ db }: Call, spotId: string, most: number): Promise<GalleryPhoto[]> {
  const photos = await find(
    db.photos
      .where('spotId', '==', spotId)
      .where('shared', '==', true)
      .where('status', '==', 'visible')
      .orderBy('helpfulCount', 'desc')
      .orderBy('createdAt')
      .limit(most),
  );
  return photos.map((photo) => ({
    ...pictureOf(photo),
    spotId,
    helpfulCount: photo.helpfulCount,
    createdAt: photo.createdAt,
  }));
}
