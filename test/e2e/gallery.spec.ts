import { standingAt } from '@/dev/seed/stage';
import { times } from '@/dev/world/dice';
import { filesOf } from '@/domain/photos/fields';
import { find, read } from '@/functions/core/reads';
import { button, expect, test } from '../support/journey';

async function addCaptioned(member, spot, captions) {
  const photos = await Promise.all(captions.map(async (caption) => ({ ...(await member.photo()), caption })));
  const { photoIds } = await member.call('addPhotos', { spotId: spot.id, fix: standingAt(spot), photos });
  return photos.map((photo, index) => ({ ...photo, id: photoIds[index] }));
}

async function drag(page, [fromX, fromY], [toX, toY]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 30 });
  await page.mouse.up();
}

/** Moves fingers through ten frames, and returns a function that lifts them. Stamped, so load changes no speed. */
async function touch(page, fingersAt) {
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const send = (type, frame, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + frame / 60 });
  for (let frame = 0; frame <= 10; frame++) {
    const touchPoints = fingersAt(frame).map(([x, y], id) => ({ id, x, y }));
    await send(frame === 0 ? 'touchStart' : 'touchMove', frame, touchPoints);
  }
  return () => send('touchEnd', 11, []);
}

const viewerOf = (page) => page.getByRole('dialog', { name: 'Photo viewer' });
const filesDrawn = (scope) => scope.locator('img[src*="/media/"]');

test('a Helpful vote changes the cover, and taking it back changes it again', async ({ open, world }) => {
  const [voter, uploader, creator] = await Promise.all(
    ['Vera', 'Uma', 'Cleo'].map((displayName) => world.member({ displayName })),
  );
  const spot = await creator.addSpot();
  const [photo] = await addCaptioned(uploader, spot, ['The way in']);
  const coverId = async () => (await read(world.db.spots.doc(spot.id))).cover.id;
  const page = await open({ as: voter, at: spot, path: `/spot/${spot.id}` });
  await expect(page.getByText('1 / 2')).toBeVisible();
  await expect(page.getByText('Uma', { exact: true })).toBeHidden();

  await button(page, 'The way in').scrollIntoViewIfNeeded();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await button(page, 'The way in').click();
  await page.getByRole('checkbox', { name: 'Helpful, 0 votes' }).click();
  await expect.poll(coverId).toBe(photo.id);
  await button(page, 'Close the photo').click();
  await expect(page.getByText('1 / 2')).toBeVisible();
  await expect(page.getByText('Uma', { exact: true })).toBeVisible();

  await button(page, 'The way in').click();
  await page.getByRole('checkbox', { name: 'Helpful, 1 vote', checked: true }).click();
  await expect.poll(coverId).toBe(spot.cover.id);
});

test('without Reduce Motion, the photo follows a finger down, and the viewer closes on release', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const page = await open({ as: member, path: `/spot/${spot.id}/photos`, reducedMotion: 'no-preference' });
  await page.getByRole('button', { name: /^Photo by/ }).click();
  const top = async () => Math.round((await filesDrawn(viewerOf(page)).boundingBox()).y);
  const resting = await top();
  const lift = await touch(page, (frame) => [[195, 320 + 2.5 * frame ** 2]]);
  await expect.poll(top).toBeGreaterThan(resting + 150);
  await lift();
  await expect(viewerOf(page)).toBeHidden();
});

test('the viewer swipes, zooms, turns past the first page and closes with a drag', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  for (let post = 0; post < 5; post++)
    await addCaptioned(
      member,
      spot,
      times(5, (index) => `View ${post * 5 + index + 2}`),
    );
  const page = await open({
    as: member,
    path: `/spot/${spot.id}/photos`,
    viewport: { width: 390, height: 600 },
  });
  const viewer = viewerOf(page);
  await button(page, 'View 2').click();
  await expect(viewer.getByText(/^2 of /)).toBeVisible();
  await expect(filesDrawn(viewer)).toHaveCount(3);

  await drag(page, [195, 200], [195, 440]);
  await expect(viewer).toBeHidden();

  await button(page, 'View 2').click();
  await expect(filesDrawn(viewer)).toHaveCount(3);
  await drag(page, [340, 300], [40, 300]);
  await expect(viewer.getByText('View 3')).toBeVisible();
  for (let place = 4; place <= 26; place++) {
    await button(page, 'Next photo').click();
    await expect(viewer.getByText(`View ${place}`)).toBeVisible();
  }

  const width = async () =>
    Math.round((await viewer.getByRole('img', { name: 'View 26' }).last().boundingBox()).width);
  await page.mouse.dblclick(195, 300);
  await expect.poll(width).toBe(4 * 390);
  await expect
    .poll(() =>
      filesDrawn(viewer)
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(1080);
  expect(await width()).toBe(4 * 390);
  await button(page, 'Previous photo').click();
  await expect.poll(width).toBe(390);
  await button(page, 'Next photo').click();
  const lift = await touch(page, (frame) => [-1, 1].map((side) => [195 + side * (30 + 10 * frame), 300]));
  await lift();
  await expect.poll(width).toBeGreaterThan(1.5 * 390);
});

test('My photos leads to the spot, and a photo there is captioned and deleted with its files', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot({ name: 'Heron Bench' })]);
  const [older, newer] = await addCaptioned(member, spot, ['Older', 'Newer']);
  const page = await open({ as: member, path: '/my-photos' });
  await button(page, 'Newer').click();
  await button(page, 'Photo options').click();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(viewerOf(page).getByText('Older')).toBeVisible();
  for (const url of filesOf(newer)) expect((await fetch(url)).status).toBe(404);

  await button(page, 'Photo options').click();
  await button(page, 'Edit caption').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('  Low   tide ');
  await button(page, 'Save caption').click();
  await expect(viewerOf(page).getByText('Low tide')).toBeVisible();
  expect(await read(world.db.photos.doc(older.id))).toMatchObject({ caption: 'Low tide' });

  await button(page, 'Close the photo').click();
  await expect(button(page, 'Low tide')).toBeVisible();
  await button(page, 'Open Heron Bench').click();
  await expect(page.getByRole('heading', { name: 'Heron Bench' })).toBeVisible();
});

test("a photo is reported from the viewer, and a block takes its uploader's photos off an open screen", async ({
  open,
  world,
}) => {
  const [member, uploader, spot] = await Promise.all([world.member(), world.member(), world.spot()]);
  const [photo] = await addCaptioned(uploader, spot, ['Buy my stuff']);
  const page = await open({ as: member, path: `/spot/${spot.id}/photos` });
  await button(page, 'Buy my stuff').click();
  await button(page, 'Report photo').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText("Thanks, we'll review it.")).toBeVisible();
  expect(await find(world.firestore.collection('reports').where('targetId', '==', photo.id))).toMatchObject([
    { targetType: 'photo' },
  ]);

  await page.route('**/api', (route) => route.abort());
  await uploader.call('blockUser', { userId: member.id });
  await expect(page.getByText('Buy my stuff').or(page.getByLabel('Buy my stuff'))).toHaveCount(0);
});

test('a broken photo keeps its place and its blur, and loads on a retry; photos seen show offline', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await addCaptioned(member, spot, ['Fragile']);
  const page = await open({ as: member, path: '/leaderboard' });
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.setBlockedURLs', { urls: ['*/media/*'] });
  await page.goto(`/spot/${spot.id}/photos?panel=off`);

  const tile = button(page, 'Fragile');
  await expect(tile.getByText('Tap to retry')).toBeVisible();
  await expect(tile.locator('img[src^="data:"]')).toBeVisible();
  const place = await tile.boundingBox();
  await network.send('Network.setBlockedURLs', { urls: [] });
  await tile.click();
  await expect(filesDrawn(tile)).toHaveJSProperty('naturalWidth', 400);
  await expect(viewerOf(page)).toBeHidden();
  expect(await tile.boundingBox()).toEqual(place);

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await tile.click();
  await expect(filesDrawn(viewerOf(page)).and(page.getByAltText('Fragile'))).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});
