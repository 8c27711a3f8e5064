import { randomUUID } from 'node:crypto';
import { mediaPath } from '@/domain/photos/media-store';

export const MEDIA_PREFIX = 'https://media.test/';

/** A photo as the app posts it, with no files behind its URLs. */
export function unsentPhoto(userId) {
  const url = () => MEDIA_PREFIX + mediaPath(userId, randomUUID());
  return {
    url: url(),
    mediumUrl: url(),
    thumbUrl: url(),
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    width: 2048,
    height: 1536,
  };
}
