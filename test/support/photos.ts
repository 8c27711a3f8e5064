import sharp from 'sharp';
import { button, expect } from './journey';

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT = ['red', 'lime', 'blue', 'yellow'];

const COLOURS = {
  '100': 'red',
  '010': 'lime',
  '001': 'blue',
  '110': 'yellow',
  '111': 'white',
  '000': 'black',
};

/** For each EXIF orientation: which upright quarter a camera stores in each corner. From 5 on it lies on its side. */
const STORED_AS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

/** Written into the EXIF and the XMP of every picture. */
export const TELLTALE = 'Telltale Camera';

let made = 0;

/** A file to pick: four coloured quarters, as a camera with GPS would store them. No two are the same. */
export async function picture({
  name = `photo-${made + 1}.jpg`,
  width = 1200,
  height = 900,
  orientation = 1,
} = {}) {
  const [across, down] = orientation > 4 ? [height, width] : [width, height];
  const quarters = STORED_AS[orientation].map(
    (quarter, corner) =>
      `<rect x="${(corner % 2) * 50}%" y="${Math.floor(corner / 2) * 50}%" width="50%" height="50%" fill="${UPRIGHT[quarter]}"/>`,
  );
  const buffer = await sharp(
    Buffer.from(`<svg width="${across}" height="${down}">${quarters.join('')}</svg>`),
  )
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: TELLTALE, Model: String(made++) },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '50/1 46/1 30/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '6/1 5/1 2/1',
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${TELLTALE}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** The colour in the middle of each quarter of an image's stored pixels. */
export async function quartersOf(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return [0, 1, 2, 3].map((corner) => {
    const x = Math.floor(info.width * (0.25 + (corner % 2) / 2));
    const y = Math.floor(info.height * (0.25 + Math.floor(corner / 2) / 2));
    const at = (y * info.width + x) * 3;
    return COLOURS[[...data.subarray(at, at + 3)].map((level) => Number(level > 127)).join('')];
  });
}

export async function storedBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

export async function pickPhotos(page, files, from = 'From library') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, from).click()]);
  await chooser.setFiles(files);
}

/** A tray for one photo shows no thumbnails. */
export function expectUploaded(page, count) {
  return count === 1
    ? expect(page.getByText('Ready', { exact: true })).toBeVisible()
    : expect(page.getByRole('radio', { name: /^Photo \d: .*, uploaded$/ })).toHaveCount(count);
}
