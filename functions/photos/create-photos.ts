import type { User } from '@/domain/accounts/user';
import { filesOf, type UploadedPhoto } from '@/domain/photos/fields';
import { type Photo, type Picture, pictureOf } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { photosUsing, requireOwnMedia } from './own-media';

type Home = Pick<Photo, 'spotId' | 'checkInId' | 'shared'>;

/** The query needs no lock: every post writes its author's account, so one member's posts take turns. */
async function requireUnused(server: Server, { avatarUrl }: User, urls: string[]): Promise<void> {
  const repeated = new Set([...urls, avatarUrl]).size <= urls.length;
  if (repeated || (await photosUsing(server, urls)).length > 0) throw new Refusal('media-in-use');
}

/** Records uploaded photos, in the order given. */
export async function createPhotos(
  work: Work,
  uploader: User,
  uploads: UploadedPhoto[],
  home: Home,
): Promise<Picture[]> {
  if (uploads.length === 0) return [];
  const urls = uploads.flatMap(filesOf);
  requireOwnMedia(work.server, uploader.id, urls);
  await requireUnused(work.server, uploader, urls);

  if (home.shared) uploader.stats.photos += uploads.length;
  return uploads.map((upload, index) => {
    const ref = work.db.photos.doc();
    const photo: Photo = {
      ...upload,
      ...home,
      id: ref.id,
      uploaderId: uploader.id,
      files: filesOf(upload),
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
