import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { PNG } from 'pngjs/browser';
import { rendered, whileSaved } from './photo-manipulator';

/** Colour without alpha, for which pngjs blends onto white. The file is read once, so it is not compressed. */
const FLATTENED = { colorType: 2, filterType: 0, deflateLevel: 0 };
const COLOUR_TYPE_AT = 25;

function parse(bytes: Uint8Array): Promise<PNG> {
  return new Promise((resolve, reject) =>
    new PNG().parse(bytes, (error, png) => (error ? reject(error) : resolve(png))),
  );
}

/** Android's JPEG encoder puts transparency on black, and the manipulator can paint no background there. */
export function onWhite(image: ImageRef): Promise<ImageRef> {
  return whileSaved(image, { format: SaveFormat.PNG }, async (file) => {
    const png = await file.bytes();
    if (png[COLOUR_TYPE_AT] === FLATTENED.colorType) return image;
    file.write(new Uint8Array(PNG.sync.write(await parse(png), { ...FLATTENED })));
    image.release();
    return rendered(ImageManipulator.manipulate(file.uri));
  });
}
