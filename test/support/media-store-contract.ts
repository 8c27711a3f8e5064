import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { isOwnMedia, mediaPath } from '@/domain/photos/media-store';

/**
 * What the app expects of any `MediaStore`. `setUp` runs before each test and returns:
 * - `store`, signed in as `userId`, and the `prefix` that the server accepts for it;
 * - `deviceFile(bytes)`: the URI of a file on the device with those bytes;
 * - `read(uri)`: the bytes that a device would draw from there, or null if there are none.
 */
export function describeMediaStore(name, setUp) {
  describe(`${name} keeps the MediaStore contract`, () => {
    let rig;
    beforeEach(async () => {
      rig = await setUp();
    });

    const SIZE = { width: 640, height: 480 };
    const newPath = () => mediaPath(rig.userId, randomUUID());
    const drawn = async (url) => {
      const bytes = await rig.read(rig.store.uriFor?.(url) ?? url);
      return bytes && Buffer.from(bytes).toString('base64');
    };

    async function upload(background, path = newPath(), onProgress = () => undefined) {
      const jpeg = await sharp({ create: { ...SIZE, channels: 3, background } })
        .jpeg()
        .toBuffer();
      const uri = await rig.deviceFile(jpeg);
      return {
        ...(await rig.store.upload({ uri, ...SIZE }, path, onProgress)),
        uri,
        sent: jpeg.toString('base64'),
      };
    }

    test('a file comes back byte for byte, from a URL that the server accepts', async () => {
      const path = newPath();
      const stored = await upload('red', path);
      expect(stored).toMatchObject({ ...SIZE, url: rig.prefix + path });
      expect(isOwnMedia(stored.url, rig.userId, [rig.prefix])).toBe(true);
      expect(await drawn(stored.url)).toBe(stored.sent);
    });

    test('progress never goes back, and ends at 1', async () => {
      const steps = [0];
      await upload('red', newPath(), (fraction) => steps.push(fraction));
      expect(steps).toEqual([...steps].sort((a, b) => a - b));
      expect(steps.at(-1)).toBe(1);
    });

    test('an upload can be repeated from the same file', async () => {
      const path = newPath();
      const { url, uri, sent } = await upload('red', path);
      expect(await rig.store.upload({ uri, ...SIZE }, path, () => undefined)).toMatchObject({ url });
      expect(await drawn(url)).toBe(sent);
    });

    test('removing takes that file alone, and can be repeated', async () => {
      const [gone, kept] = [await upload('red'), await upload('blue')];
      await rig.store.remove(gone.url);
      await rig.store.remove(gone.url);
      expect([await drawn(gone.url), await drawn(kept.url)]).toEqual([null, kept.sent]);
    });

    test('a file that cannot be read is a failure, and stores nothing', async () => {
      const path = newPath();
      const uri = `${await rig.deviceFile(Buffer.alloc(1))}-missing`;
      await expect(rig.store.upload({ uri, ...SIZE }, path, () => undefined)).rejects.toBeDefined();
      expect(await drawn(rig.prefix + path)).toBeNull();
    });
  });
}
