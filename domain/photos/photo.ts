import type { Profile } from '../accounts/user';
import type { Hideable } from '../content-status';
import { DAY, type Millis } from '../time';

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
  /** Its three URLs again, so that one query tells whether a file is in use. */
  files: string[];
  helpfulCount: number;
  createdAt: Millis;
}

/** A photo as a gallery shows it to one member. */
export interface GalleryPhoto extends Picture {
  spotId: string;
  helpfulCount: number;
  /** This member found it helpful. */
  voted: boolean;
  /** Exact for its uploader; `blurToDay` for anyone else. */
  createdAt: Millis;
}

export interface CreditedPhoto extends GalleryPhoto {
  uploader: Profile;
}

/** A photo in its uploader's own grid. */
export interface MyPhoto extends GalleryPhoto, Pick<Photo, 'shared' | 'status'> {
  /** Null once the spot cannot be opened. */
  spotName: string | null;
}

export const GALLERY_ORDERS = ['top', 'newest', 'mine'] as const;
export type GalleryOrder = (typeof GALLERY_ORDERS)[number];

/** Noon UTC of the same day. The minute would tell strangers when someone stood at a spot. */
export function blurToDay(at: Millis): Millis {
  return Math.floor(at / DAY) * DAY + DAY / 2;
}

export function inGallery({ shared, status }: Pick<Photo, 'shared' | 'status'>): boolean {
  return shared && status === 'visible';
}

/** Those of the photos whose uploader is among `people`, each with their card. */
export function credited(photos: GalleryPhoto[], people: Profile[]): CreditedPhoto[] {
  return photos.flatMap((photo) => {
    const uploader = people.find(({ id }) => id === photo.uploaderId);
    return uploader ? [{ ...photo, uploader }] : [];
  });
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
