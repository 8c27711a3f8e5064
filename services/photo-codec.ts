import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { withoutMetadata } from '@/domain/photos/jpeg';
import type { Bitmap } from './photo-bitmap';
import { rendered, whileSaved } from './photo-manipulator';
import { onWhite } from './photo-matte';

const OPAQUE = /^image\/(jpe?g|hei[cf])$/;

function bitmapOf(image: ImageRef, opaque: boolean): Bitmap {
  return {
    width: image.width,
    height: image.height,
    async redraw({ crop, size, quarterTurns }) {
      const context = ImageManipulator.manipulate(image);
      if (crop) context.crop(crop);
      context.resize(size);
      if (quarterTurns) context.rotate(quarterTurns * 90);
      const drawn = await rendered(context);
      return bitmapOf(opaque ? drawn : await onWhite(drawn), true);
    },
    toJpeg: (compress) =>
      whileSaved(image, { format: SaveFormat.JPEG, compress }, async (file) =>
        withoutMetadata(await file.bytes()),
      ),
    thumbhash: () =>
      whileSaved(image, { format: SaveFormat.JPEG }, ({ uri }) => Image.generateThumbhashAsync(uri)),
    release: () => image.release(),
  };
}

export async function decode(uri: string, mimeType: string): Promise<Bitmap> {
  return bitmapOf(await rendered(ImageManipulator.manipulate(uri)), OPAQUE.test(mimeType));
}
