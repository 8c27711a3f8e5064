import type { User } from '@/domain/accounts/user';
import type { UploadedPhoto } from '@/domain/photos/fields';
import { type Photo, type Picture, pictureOf } from '@/domain/photos/photo';
import type { Work } from '../core/work';
import { requireOwnMedia } from './own-media';

type Home = Pick<Photo, 'spotId' | 'checkInId' | 'shared'>;

/** Records uploaded photos, in the order given. */
export async function createPhotos(
  work: Work,
  uploader: User,
  uploads: UploadedPhoto[],
  home: Home,
): Promise<Picture[]> {
  requireOwnMedia(
    work.server,
    uploader.id,
    uploads.flatMap(({ url, mediumUrl, thumbUrl }) => [url, mediumUrl, thumbUrl]),
  );
  return uploads.map((upload, index) => {
    const ref = work.db.photos.doc();
    const photo: Photo = {
      ...upload,
      ...home,
      id: ref.id,
      uploaderId: uploader.id,
      caption: upload.caption || null,
      helpfulCount: 0,
      status: 'visible',
      hiddenBy: [],
      createdAt: work.now + index,
    };
    work.set(ref, photo);
    return pictureOf(photo);
  });
}
