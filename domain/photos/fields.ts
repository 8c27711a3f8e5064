import { z } from 'zod/v3';
import { line } from '../fields';

export const CAPTION_MAX = 140;
export const MOST_PHOTOS_A_POST = 5;
/** The long edge of each stored size, in pixels. */
export const PHOTO_EDGES = { url: 2048, mediumUrl: 1080, thumbUrl: 400 } as const;

export type PhotoSize = keyof typeof PHOTO_EDGES;
/** Largest first. */
export const PHOTO_SIZES = Object.keys(PHOTO_EDGES) as PhotoSize[];

export function filesOf(photo: Record<PhotoSize, string>): string[] {
  return PHOTO_SIZES.map((size) => photo[size]);
}

export const captionForm = z.object({ caption: line(0, CAPTION_MAX).nullish() });

export const mediaUrl = z.string().min(1).max(1000);

const edge = z.number().int().min(1).max(PHOTO_EDGES.url);

/** A photo whose three sizes are in the media store, ready to be posted. */
export const uploadedPhoto = z.object({
  url: mediaUrl,
  mediumUrl: mediaUrl,
  thumbUrl: mediaUrl,
  thumbhash: z.string().regex(/^[A-Za-z0-9+/]{7,64}={0,2}$/),
  width: edge,
  height: edge,
  ...captionForm.shape,
});

export type UploadedPhoto = z.output<typeof uploadedPhoto>;

export const uploadedPhotos = z
  .array(uploadedPhoto)
  .min(1, 'Add at least one photo.')
  .max(MOST_PHOTOS_A_POST);
