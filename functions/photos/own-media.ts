import { isOwnMedia } from '@/domain/photos/media-store';
import type { Photo } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import { find } from '../core/reads';
import type { Server } from '../core/server';

/** Any other URL could plant a tracking image, or have someone else's file deleted later. */
export function requireOwnMedia({ mediaPrefixes }: Server, userId: string, urls: string[]): void {
  if (!urls.every((url) => isOwnMedia(url, userId, mediaPrefixes))) throw new Refusal('foreign-media');
}

export function photosUsing({ db }: Server, urls: string[]): Promise<Photo[]> {
  return find(db.photos.where('files', 'array-contains-any', urls));
}
