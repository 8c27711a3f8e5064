import { randomUUID } from 'node:crypto';
import { assert, constantFrom, integer, property, record } from 'fast-check';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { DAY, utcDay } from '../time';
import { PHOTO_EDGES } from './fields';
import { withoutMetadata } from './jpeg';
import { isOwnMedia } from './media-store';
import { blurToDay } from './photo';
import { whyUndecodable, whyUnfit } from './picked';
import { shrunkTo, sizesToTry } from './sizes';
import { isWholeThumbhash } from './thumbhash';

const side = integer({ min: 1, max: 20_000 });

test('shrinking keeps the shape, meets the edge exactly, never enlarges and never reaches zero', () => {
  assert(
    property(
      record({ width: side, height: side }),
      constantFrom(...Object.values(PHOTO_EDGES)),
      (size, edge) => {
        const { width, height } = shrunkTo(size, edge);
        const long = Math.max(size.width, size.height);
        const scale = Math.min(1, edge / long);
        expect(Math.max(width, height)).toBe(Math.min(edge, long));
        expect(Math.min(width, height)).toBeGreaterThan(0);
        expect(Math.abs(width - size.width * scale) + Math.abs(height - size.height * scale)).toBeLessThan(1);
      },
    ),
  );
});

test.each([
  ['a list thumbnail', [2048, 1536], [192, 192], 'thumbUrl'],
  ['a carousel on a 3× phone', [2048, 1536], [1170, 960], 'mediumUrl'],
  ['a panorama cropped to a square', [2048, 422], [340, 340], 'url'],
  ['a portrait that fills a 3× phone', [1536, 2048], [1170, 1560], 'url'],
  ['a photo that was small to begin with', [300, 200], [1170, 780], 'thumbUrl'],
])('%s loads the smallest size that is sharp', (_what, photo, box, size) => {
  const sizes = sizesToTry(...[photo, box].map(([width, height]) => ({ width, height })));
  expect(sizes[0]).toBe(size);
  expect([...sizes].sort()).toEqual(Object.keys(PHOTO_EDGES).sort());
});

test('a blurred moment keeps its day and nothing finer', () => {
  const inDay = integer({ min: 0, max: DAY - 1 });
  assert(
    property(integer({ min: 0, max: 40_000 }), inDay, inDay, (day, one, other) => {
      expect(blurToDay(day * DAY + one)).toBe(blurToDay(day * DAY + other));
      expect(utcDay(blurToDay(day * DAY + one))).toBe(utcDay(day * DAY));
    }),
  );
});

test('a thumbhash of any shape is whole, and no longer once a byte is missing', () => {
  const pixels = integer({ min: 1, max: 24 });
  assert(
    property(pixels, pixels, constantFrom(90, 255), (width, height, level) => {
      const hash = Buffer.from(
        rgbaToThumbHash(width, height, new Uint8Array(width * height * 4).fill(level)),
      );
      expect(isWholeThumbhash(hash.toString('base64'))).toBe(true);
      expect(isWholeThumbhash(hash.subarray(0, -1).toString('base64'))).toBe(false);
    }),
  );
  expect(['AAAAAAAAA', 'A'.repeat(40)].filter(isWholeThumbhash)).toEqual([]);
});

test('stripping a JPEG removes EXIF and XMP, and leaves its pixels and colour profile', async () => {
  const tagged = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitude: '50/1 46/1 30/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const bare = withoutMetadata(tagged);
  const blocks = async (jpeg) => {
    const found = await sharp(jpeg).metadata();
    return ['exif', 'xmp', 'icc'].filter((block) => found[block]);
  };
  expect([await blocks(tagged), await blocks(bare)]).toEqual([['exif', 'xmp', 'icc'], ['icc']]);
  expect(await sharp(bare).raw().toBuffer()).toEqual(await sharp(tagged).raw().toBuffer());
});

test('a file that is turned down is named, with the cause', () => {
  const file = { name: 'IMG_7.JPG', bytes: 10 * 2 ** 20, mimeType: 'image/jpeg' };
  expect([whyUnfit(file), whyUnfit({ ...file, mimeType: '' })]).toEqual([null, null]);
  expect(whyUnfit({ ...file, bytes: file.bytes + 1 })).toBe(
    'IMG_7.JPG is 10.1 MB. A photo can be at most 10 MB.',
  );
  expect(whyUnfit({ ...file, name: 'clip.mov', mimeType: 'video/quicktime' })).toBe(
    "clip.mov isn't a picture.",
  );
  expect(whyUndecodable(file)).toMatch(/^IMG_7.JPG is damaged/);
  expect(whyUndecodable({ name: 'IMG_8.HEIC', mimeType: '' })).toMatch(/^IMG_8.HEIC is a HEIC photo/);
});

test("only a UUID directly in the member's own folder under an accepted prefix is theirs", () => {
  const name = randomUUID();
  const own = `https://media.test/users/ada/${name}.jpg`;
  const urls = [
    own,
    `https://media.test/users/bob/${name}.jpg`,
    `https://media.test/users/ada/../bob/${name}.jpg`,
    `https://media.test.example.test/users/ada/${name}.jpg`,
    `https://example.test/?${own}`,
    `${own}?seen=${name}.jpg`,
    'https://media.test/users/ada/1.jpg',
  ];
  expect(urls.filter((url) => isOwnMedia(url, 'ada', ['https://media.test/']))).toEqual([own]);
});
