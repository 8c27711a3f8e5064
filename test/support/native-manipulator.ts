import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import sharp from 'sharp';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** How each platform's JPEG encoder treats transparency and metadata. */
const asJpeg = Platform.select({
  ios: (image) =>
    image
      .flatten({ background: 'white' })
      .withExif({ IFD0: { Software: 'iOS' } })
      .jpeg(),
  android: (image) => image.flatten({ background: 'black' }).jpeg(),
});

function imageRef({ data, info: { width, height } }) {
  return {
    data,
    width,
    height,
    release: jest.fn(),
    async saveAsync({ format }) {
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      file.write(new Uint8Array(format === 'png' ? data : await asJpeg(sharp(data)).toBuffer()));
      return { uri: file.uri, width, height };
    },
  };
}

/** Stands in for expo-image-manipulator's native half. */
export const ImageManipulator = {
  manipulate(source) {
    const image = sharp(source.data ?? Buffer.from(new File(source).bytesSync()));
    return {
      crop: ({ originX, originY, ...size }) => image.extract({ left: originX, top: originY, ...size }),
      resize: (size) => image.resize({ ...size, fit: 'fill' }),
      rotate: (degrees) => image.rotate(degrees),
      renderAsync: async () => imageRef(await image.png().toBuffer({ resolveWithObject: true })),
      release: jest.fn(),
    };
  },
};
