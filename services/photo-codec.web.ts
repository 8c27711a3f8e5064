import { rgbaToThumbHash } from 'thumbhash';
import { shrunkTo } from '@/domain/photos/sizes';
import type { Bitmap, Drawing } from './photo-bitmap';

const THUMBHASH_EDGE = 64;

function draw(
  image: ImageBitmap,
  { crop, size, quarterTurns = 0 }: Drawing,
): OffscreenCanvasRenderingContext2D {
  const [width, height] = quarterTurns % 2 ? [size.height, size.width] : [size.width, size.height];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas');

  const part = crop ?? { originX: 0, originY: 0, width: image.width, height: image.height };
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.translate(-size.width / 2, -size.height / 2);
  context.drawImage(
    image,
    part.originX,
    part.originY,
    part.width,
    part.height,
    0,
    0,
    size.width,
    size.height,
  );
  return context;
}

function bitmapOf(image: ImageBitmap): Bitmap {
  const size = { width: image.width, height: image.height };
  return {
    ...size,
    redraw: async (drawing) => bitmapOf(draw(image, drawing).canvas.transferToImageBitmap()),
    async toJpeg(quality) {
      const jpeg = await draw(image, { size }).canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    async thumbhash() {
      const { width, height } = shrunkTo(size, THUMBHASH_EDGE);
      const { data } = draw(image, { size: { width, height } }).getImageData(0, 0, width, height);
      return btoa(String.fromCharCode(...rgbaToThumbHash(width, height, data)));
    },
    release: () => image.close(),
  };
}

export async function decode(uri: string): Promise<Bitmap> {
  return bitmapOf(await createImageBitmap(await (await fetch(uri)).blob()));
}
