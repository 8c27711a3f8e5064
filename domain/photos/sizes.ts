import { PHOTO_EDGES, PHOTO_SIZES, type PhotoSize } from './fields';

export interface Size {
  width: number;
  height: number;
}

/** Stretching a photo by this much is not visible at a phone's pixel density. */
const UNSEEN_STRETCH = 1.2;

/** As large as fits inside `box`, in the same shape. */
export function contained({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Shrunk to a long edge, and never enlarged. */
export function shrunkTo(size: Size, edge: number): Size {
  const side = Math.min(edge, Math.max(size.width, size.height));
  return contained(size, { width: side, height: side });
}

/** The smallest stored size that is sharp over a box of pixels, then the others, which may be in the cache. */
export function sizesToTry(photo: Size, pixels: Size): PhotoSize[] {
  const scale = Math.max(pixels.width / photo.width, pixels.height / photo.height);
  const neededEdge = Math.max(photo.width, photo.height) * Math.min(1, scale / UNSEEN_STRETCH);
  const best = PHOTO_SIZES.filter((size) => PHOTO_EDGES[size] >= neededEdge).pop() ?? 'url';
  return [best, ...PHOTO_SIZES.filter((size) => size !== best)];
}
