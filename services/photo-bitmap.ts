import type { Size } from '@/domain/photos/sizes';

export interface Drawing {
  /** The part of the source to draw; all of it if not given. */
  crop?: Size & { originX: number; originY: number };
  /** Before turning. */
  size: Size;
  /** Clockwise. */
  quarterTurns?: number;
}

/** Upright pixels in memory, with no metadata. */
export interface Bitmap extends Size {
  redraw(drawing: Drawing): Promise<Bitmap>;
  /** Quality runs from 0 to 1. */
  toJpeg(quality: number): Promise<Uint8Array>;
  thumbhash(): Promise<string>;
  release(): void;
}
