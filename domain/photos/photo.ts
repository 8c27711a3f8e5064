import type { Hideable } from '../content-status';
import type { Millis } from '../time';

/** What it takes to draw and credit a photo. Spots and check-ins embed it. */
export interface Picture {
  id: string;
  uploaderId: string;
  url: string;
  mediumUrl: string;
  thumbUrl: string;
  thumbhash: string;
  width: number;
  height: number;
  caption: string | null;
}

/** `photos/{id}`. */
export interface Photo extends Picture, Hideable {
  spotId: string;
  checkInId: string | null;
  /** Anyone may see it: it belongs to no check-in, or to a public and visible one. */
  shared: boolean;
  helpfulCount: number;
  createdAt: Millis;
}

/** A photo as a gallery shows it to one member. */
export interface GalleryPhoto extends Picture {
  spotId: string;
  helpfulCount: number;
  createdAt: Millis;
}

export function pictureOf({
  id,
  uploaderId,
  url,
  mediumUrl,
  thumbUrl,
  thumbhash,
  width,
  height,
  caption,
}: Picture): Picture {
  return { id, uploaderId, url, mediumUrl, thumbUrl, thumbhash, width, height, caption };
}
