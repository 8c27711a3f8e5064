import sharp from 'sharp';
import { LOOPBACK } from '@/dev/ports';
import { offsetBy } from '@/domain/geo/point';
import { filesOf } from '@/domain/photos/fields';
import { MINUTE } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { button, expect, passAgeGate, standAt, submitCredentials, test } from '../support/journey';
import {
  expectUploaded,
  pickPhotos,
  picture,
  quartersOf,
  storedBytes,
  TELLTALE,
  UPRIGHT,
} from '../support/photos';

async function openTray({ open, world }, metresAway = 0) {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const page = await open({ as: member, at: offsetBy(spot, metresAway, 0), path: `/spot/${spot.id}/photos` });
  await button(page, 'Add photos').click();
  const sent = new Set();
  page.on(
    'request',
    (request) => request.method() === 'PUT' && sent.add(request.url().replace('localhost', LOOPBACK)),
  );
  return {
    page,
    member,
    spot,
    posted: async () =>
      (await find(world.db.photos.where('uploaderId', '==', member.id))).sort(
        (a, b) => a.createdAt - b.createdAt,
      ),
    /** Which of the files that the page has sent are in the media store. */
    stored: async () =>
      (
        await Promise.all(
          [...sent].map(async (url) => ((await fetch(url, { method: 'HEAD' })).ok ? [url] : [])),
        )
      )
        .flat()
        .sort(),
  };
}

async function post(page, count) {
  const photos = count === 1 ? '1 photo' : `${count} photos`;
  await button(page, `Post ${photos}`).click();
  await expect(page.getByText(`${photos} added`)).toBeVisible();
}

async function described(url) {
  const bytes = await storedBytes(url);
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
  expect([format, exif, xmp, iptc, bytes.includes(TELLTALE)]).toEqual([
    'jpeg',
    undefined,
    undefined,
    undefined,
    false,
  ]);
  return `${width}×${height} ${await quartersOf(bytes)}`;
}

const sizesOf = (photo) => Promise.all(filesOf(photo).map(described));
const thumb = (page, place) => page.getByRole('radio', { name: `Photo ${place}:` });
const draftFolders = (page) => page.evaluate(() => caches.keys());

test('all eight EXIF orientations are stored upright, in three sizes, with no metadata', async ({
  open,
  world,
}) => {
  const { page, posted } = await openTray({ open, world });
  const turned = (orientations) =>
    Promise.all(orientations.map((orientation) => picture({ orientation, width: 2400, height: 1800 })));
  const first = await turned([1, 2, 3, 4, 5]);
  expect(await sharp(first[4].buffer).metadata()).toMatchObject({
    orientation: 5,
    exif: expect.any(Buffer),
    xmp: expect.any(Buffer),
  });
  await pickPhotos(page, first);
  await post(page, 5);

  const cutOut = await sharp(
    Buffer.from('<svg width="300" height="200"><rect width="150" height="100" fill="red"/></svg>'),
  )
    .png()
    .toBuffer();
  await button(page, 'Add photos').click();
  await pickPhotos(page, [
    ...(await turned([6, 7, 8])),
    { name: 'cut-out.png', mimeType: 'image/png', buffer: cutOut },
  ]);
  await post(page, 4);

  expect(await Promise.all((await posted()).map(sizesOf))).toEqual([
    ...Array(8).fill(['2048×1536', '1080×810', '400×300'].map((size) => `${size} ${UPRIGHT}`)),
    Array(3).fill('300×200 red,white,white,white'),
  ]);
});

test('photos are reordered, rotated, captioned and removed, and a second account sees them', async ({
  open,
  world,
}) => {
  const { page, member, spot, posted, stored } = await openTray({ open, world });
  await pickPhotos(page, [await picture(), await picture()]);
  await pickPhotos(page, [await picture()], 'Take a photo');
  await expectUploaded(page, 3);
  await page.getByLabel('Caption for photo 1').fill('Picked first');
  await thumb(page, 2).click();
  await button(page, 'Remove photo').click();
  await thumb(page, 2).click();
  await page.getByLabel('Caption for photo 2').fill('x'.repeat(141));
  await button(page, 'Rotate').click();
  await button(page, 'Move earlier').click();
  await button(page, 'Post 2 photos').click();
  await expect(page.getByText('A caption can have at most 140 characters.')).toBeVisible();
  await page.getByLabel('Caption for photo 1').fill(' <i>On its side</i> ');
  await post(page, 2);

  const photos = await posted();
  expect(photos).toMatchObject([
    { caption: '<i>On its side</i>', width: 900, height: 1200 },
    { caption: 'Picked first' },
  ]);
  expect(await described(photos[0].url)).toBe('900×1200 blue,red,yellow,lime');
  await expect.poll(stored).toEqual(photos.flatMap(filesOf).sort());
  await expect.poll(() => draftFolders(page)).toEqual([]);

  const other = await open({ as: await world.member(), path: `/spot/${spot.id}/photos` });
  await button(other, '<i>On its side</i>').click();
  const viewer = other.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByText('<i>On its side</i>')).toBeVisible();
  await expect(viewer.getByText(member.displayName)).toBeVisible();
  await expect(viewer.locator(`img[src$="${photos[0].mediumUrl.slice(-40)}"]`)).toHaveJSProperty(
    'naturalHeight',
    1080,
  );
});

test('each bad file is named with its cause, a repeat is added once, and the rest go on', async ({
  open,
  world,
}) => {
  const { page } = await openTray({ open, world });
  const good = await picture();
  await pickPhotos(page, [
    { ...good, name: 'huge.jpg', buffer: Buffer.alloc(11 * 2 ** 20) },
    good,
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Bring tea') },
    { ...good, name: 'cut-off.jpg', buffer: good.buffer.subarray(0, good.buffer.length / 2) },
    { ...good, name: 'copy.jpg' },
    await picture(),
  ]);
  await expectUploaded(page, 2);
  await expect(page.getByRole('alert')).toContainText([
    'huge.jpg is 11 MB. A photo can be at most 10 MB.',
    "notes.txt isn't a picture.",
    "cut-off.jpg is damaged or isn't a picture.",
    'copy.jpg is already added.',
  ]);

  await pickPhotos(page, await Promise.all(['3', '4', '5', 'sixth.jpg'].map((name) => picture({ name }))));
  await expect(page.getByRole('alert')).toContainText("sixth.jpg wasn't added: there is room for 5 photos.");
  await expectUploaded(page, 5);
});

test('a post is held for its uploads, and a failed one loses nothing and can be retried', async ({
  open,
  world,
}) => {
  const { page, posted } = await openTray({ open, world });
  const held = [];
  await page.route('**/media/**', (route) =>
    route.request().method() === 'PUT' && held.length < 3 ? held.push(route) : route.fallback(),
  );
  await pickPhotos(
    page,
    await Promise.all(['cancelled.jpg', 'fine.jpg', 'unlucky.jpg'].map((name) => picture({ name }))),
  );
  await expect.poll(() => held.length).toBe(3);
  await expect(page.getByRole('progressbar', { name: 'Uploading cancelled.jpg' })).toBeVisible();
  await button(page, 'Cancel upload').click();
  await page.getByLabel('Caption for photo 1').fill('Still here');
  await button(page, 'Post 2 photos').click();
  await expect(button(page, 'Waiting for uploads')).toBeVisible();

  await held[1].fallback();
  await held[2].abort();
  await expect(page.getByRole('alert')).toContainText([
    "unlucky.jpg didn't upload.",
    'Retry it or remove it.',
  ]);
  expect(await posted()).toEqual([]);
  await button(page, 'Retry').click();
  await post(page, 2);
  expect(await posted()).toMatchObject([{ caption: 'Still here' }, { caption: null }]);
});

test('a draft survives a reload without posting, and discarding it removes its uploads', async ({
  open,
  world,
}) => {
  const { page, posted, stored } = await openTray({ open, world });
  await pickPhotos(page, [await picture()]);
  await expectUploaded(page, 1);
  await page.getByLabel('Caption').fill('Half done');
  await page.route('**/media/**', (route) => route.abort());
  await pickPhotos(page, [await picture()]);
  await expect(button(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expectUploaded(page, 2);
  await expect(page.getByLabel('Caption for photo 1')).toHaveValue('Half done');
  await expect(page.getByRole('img', { name: 'Half done' })).toHaveJSProperty('naturalWidth', 1080);
  expect([await posted(), (await stored()).length]).toEqual([[], 6]);

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect.poll(stored).toEqual([]);
  await expect.poll(() => draftFolders(page)).toEqual([]);
});

test('a stranger to the spot must come within range, and a post whose reply was lost keeps its files', async ({
  open,
  world,
}) => {
  const { page, member, spot, posted, stored } = await openTray({ open, world }, 900);
  await expect(page.getByText('You are 900 m away.')).toBeVisible();
  await pickPhotos(page, [await picture()]);
  await button(page, 'Post 1 photo').click();
  await expect(page.getByRole('alert')).toContainText('Only visitors can add photos.');

  await standAt(page, spot);
  await page.route('**/api', async (route) => {
    if (!route.request().postData()?.includes('"fix"')) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Post 1 photo').click();
  await expect(page.getByRole('alert')).toContainText('try again');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  const trash = async () =>
    (await find(world.firestore.collection('mediaTrash').where('userId', '==', member.id))).length;
  await expect.poll(trash).toBe(1);
  await world.advance(3 * MINUTE);
  expect([await trash(), await stored()]).toEqual([0, filesOf((await posted())[0]).sort()]);
});

test('the files of a draft leave the device and the store at sign-out', async ({ open, world }) => {
  const { page, stored } = await openTray({ open, world });
  await pickPhotos(page, [await picture()]);
  await expectUploaded(page, 1);
  await page.goto('/settings?panel=off');
  expect(await draftFolders(page)).toHaveLength(1);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Date of birth')).toBeVisible();
  await expect.poll(() => draftFolders(page)).toEqual([]);
  await expect.poll(stored).toEqual([]);
});

test('an avatar chosen at Profile setup is stored upright and square', async ({ open, world }) => {
  const [person, page] = await Promise.all([world.newcomer(), open()]);
  await passAgeGate(page);
  await submitCredentials(page, 'Sign in', person);
  await pickPhotos(page, [await picture({ orientation: 6 })], 'Choose a photo');
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Handle').fill(person.id);
  await page.getByLabel('Display name').fill('Robin');
  await button(page, 'Open the map').click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect
    .poll(() => find(world.firestore.collection('mediaTrash').where('userId', '==', person.id)))
    .toHaveLength(1);
  await world.advance(3 * MINUTE);
  expect(await described((await person.account()).avatarUrl)).toBe(`400×400 ${UPRIGHT}`);
});
