import { offsetBy } from '@/domain/geo/point';
import { sizeOf } from '@/domain/zones/outline';
import { find, read } from '@/functions/core/reads';
import { planImport, runImport } from '@/functions/zones/import-zones';
import { outlineSites } from '@/scripts/zones/outline-sites';
import { button, expect, test } from '../support/journey';

const THANKS = "Thanks, we'll review it.";
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const row = (page, text) => page.getByRole('button', { name: text });
const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance check 9: three reports hide a photo and queue it, and dismissing brings it back', async ({
  open,
  world,
}) => {
  const [uploader, moderator, ...reporters] = await Promise.all([
    world.member(),
    world.moderator(),
    world.member(),
    world.member(),
  ]);
  const caption = `Deals from ${uploader.id}`;
  const spot = await uploader.addSpot({ photos: [{ ...(await uploader.photo()), caption }] });
  const status = async () => (await read(world.db.photos.doc(spot.cover.id))).status;

  let page;
  for (const reporter of [...reporters, moderator]) {
    await page?.close();
    expect(await status()).toBe('visible');
    page = await open({ as: reporter, path: `/spot/${spot.id}/photos` });
    await button(page, caption).click();
    await button(page, 'Report photo').click();
    await radio(page, 'Spam').click();
    await textbox(page, 'Comment').fill('<b>Advert</b>');
    await button(page, 'Send report').click();
    await expect(page.getByText(THANKS)).toBeVisible();
    await expect(button(page, `Block ${uploader.displayName}`)).toBeVisible();
  }
  expect(await status()).toBe('hidden');

  await page.goto('/settings?panel=off');
  await button(page, 'Moderator console').click();
  await button(page, 'Type: All types').click();
  await radio(page, 'Photo').click();
  await expect(row(page, caption)).toContainText(/Spam × 3.*Auto-hidden/);
  await row(page, caption).click();
  await expect(page.getByText('<b>Advert</b>')).toHaveCount(3);

  await button(page, 'Dismiss').click();
  await button(page, 'Dismiss reports').click();
  await expect(page.getByRole('alert')).toHaveText('This cannot be empty.');
  await button(page, 'No rule is broken.').click();
  await button(page, 'Dismiss reports').click();
  await expect(button(page, 'Type: Photo')).toBeVisible();
  await expect(row(page, caption)).toBeHidden();
  expect(await status()).toBe('visible');
});

test("an open gallery drops a photo at its third report, and its owner's list learns the verdict", async ({
  open,
  world,
}) => {
  const [uploader, moderator, third, ...earlier] = await Promise.all([
    world.member(),
    world.moderator(),
    ...[1, 2, 3].map(() => world.member()),
  ]);
  const caption = `Deals from ${uploader.id}`;
  const spot = await uploader.addSpot({ photos: [{ ...(await uploader.photo()), caption }] });
  const target = { targetType: 'photo', targetId: spot.cover.id };
  for (const reporter of earlier) await reporter.call('report', { ...target, reason: 'spam' });
  const own = await open({ as: uploader, path: '/my-photos' });
  await expect(row(own, caption)).toBeVisible();

  const page = await open({ as: third, path: `/spot/${spot.id}/photos` });
  await button(page, caption).click();
  await button(page, 'Report photo').click();
  await radio(page, 'Spam').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('No photos yet')).toBeAttached();

  await expect(own.getByText('Hidden')).toHaveCount(0);
  await moderator.call('decideCase', { ...target, verdict: 'hide', reason: 'No adverts.' });
  await expect(own.getByText('Hidden')).toBeVisible();
});

test('a member is reported across a block, suspended by a newly appointed moderator, and let back', async ({
  open,
  world,
}) => {
  const [member, troll, witness, moderator] = await Promise.all([
    world.member(),
    world.member(),
    world.member(),
    world.moderator(),
  ]);
  await troll.call('blockUser', { userId: member.id });
  const page = await open({ as: member, path: '/report-member' });
  await page.getByLabel('Their handle').fill('nobody_at_all');
  await radio(page, 'Harassment').click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText('Nobody has that handle.');
  await page.getByLabel('Their handle').fill(`@${troll.handle.toUpperCase()} `);
  await button(page, 'Send report').click();
  await expect(page.getByText(THANKS)).toBeVisible();

  await page.goto(`/moderation/user_${troll.id}?panel=off`);
  await expect(page.getByText('For moderators only')).toBeVisible();
  await moderator.call('setRole', { handle: member.handle, role: 'moderator' });
  const chooseSuspension = async () => {
    await button(page, 'Take action').click();
    await row(page, /^Suspend member./).click();
  };
  await chooseSuspension();
  await textbox(page, 'Reason').fill('Threats.');
  await witness.call('report', { targetType: 'user', targetId: troll.id, reason: 'spam' });
  await button(page, 'Suspend member').click();
  await expect(page.getByText(/Have another look/).first()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await chooseSuspension();
  await expect(textbox(page, 'Reason')).toHaveValue('Threats.');
  await textbox(page, 'Days').fill('91');
  await expect(page.getByText('Enter a number of days from 1 to 90.')).toBeVisible();
  await textbox(page, 'Days').fill('3');
  await button(page, 'Suspend member').click();
  await expect(page.getByText(`Suspended @${troll.handle} for 3 days`)).toBeVisible();
  expect((await troll.account()).status).toBe('suspended');

  await page.goto('/moderation?panel=off');
  await radio(page, 'People').click();
  await button(page, `Lift the suspension of ${troll.displayName}`).click();
  await button(page, 'We had another look.').click();
  await button(page, 'Lift suspension').click();
  await expect(page.getByText('Suspension lifted')).toBeVisible();
  expect((await troll.account()).status).toBe('active');

  await button(page, 'Add a moderator').click();
  await page.getByLabel('Their handle').fill(witness.handle);
  await button(page, 'Make moderator').click();
  await button(page, `Demote ${witness.displayName}`).click();
  await button(page, 'Take the role').click();
  await expect.poll(async () => (await witness.account()).role).toBe('member');

  await moderator.call('setRole', { handle: member.handle, role: 'member' });
  await expect(page.getByText('For moderators only')).toBeVisible();
});

test('acceptance check 4: a zone drawn in the editor hides a spot and blocks a new one, until it is lifted', async ({
  open,
  world,
}) => {
  const [moderator, member, spot] = await Promise.all([
    world.moderator(),
    world.member(),
    world.spot(offsetBy(world.here, 40, 0)),
  ]);
  const name = `School ${moderator.id}`;
  const page = await open({
    as: moderator,
    at: world.here,
    path: `/zones/new?lat=${world.here.lat}&lng=${world.here.lng}&zoom=16`,
  });
  await expect(page.getByRole('img', { name: `${spot.name}, Bench` })).toBeVisible();
  const map = await page.locator('canvas:visible').boundingBox();
  const fromCentre = (right, down) => [map.x + map.width / 2 + right, map.y + map.height / 2 + down];
  const corner = (number) => page.getByRole('img', { name: `Corner ${number}`, exact: true });

  for (const [right, down] of [
    [-90, -90],
    [90, -90],
    [90, 90],
    [-90, -40],
  ])
    await page.mouse.click(...fromCentre(right, down));
  await corner(4).hover();
  await page.mouse.down();
  await page.mouse.move(...fromCentre(-90, 90), { steps: 4 });
  await page.mouse.up();
  await page.mouse.click(...fromCentre(150, 0));
  await expect(page.getByRole('alert')).toContainText('The outline crosses itself.');
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'Undo').click();

  await button(page, 'Continue').click();
  await expect(page.getByText('1 spot will be hidden')).toBeVisible();
  await textbox(page, 'Name').fill(name);
  await button(page, 'Save zone').click();
  await expect(page.getByText('1 spot hidden.')).toBeVisible();

  // Only the dragged corner brings this point inside.
  const inside = offsetBy(world.here, -80, -80);
  const adding = await open({ as: member, at: inside, path: '/add-spot' });
  await expect(adding.getByRole('alert')).toContainText(new RegExp(`Smoking isn't allowed here.*${name}`));
  await expect(button(adding, 'Save spot')).toBeDisabled();
  await adding.close();

  await page.goto('/zones?panel=off');
  await page.getByLabel('Search zones').fill(moderator.id.toUpperCase());
  await expect(row(page, /Imported/)).toHaveCount(0);
  await row(page, name).click();
  await radio(page, 'Circle').click();
  await textbox(page, 'Radius in metres').fill('100');
  await page.locator('canvas:visible').click();
  await button(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await expect(page.getByText('1 spot will return to the map.')).toBeVisible();
  await button(page, 'Save zone').click();
  await expect(row(page, name)).toContainText('Off');

  const [{ bounds }] = await find(world.db.restrictedZones.where('name', '==', name));
  expect(sizeOf(bounds).widthM).toBeCloseTo(200, -1);
  expect((await read(world.db.spots.doc(spot.id))).status).toBe('visible');
});

test('an imported zone is found on the map, and its whole import switched off', async ({ open, world }) => {
  const [moderator, , server] = await Promise.all([world.moderator(), world.spot(), world.server()]);
  const site = {
    properties: { leisure: 'playground' },
    geometry: { type: 'Point', coordinates: [world.here.lng, world.here.lat] },
  };
  const name = `Town ${moderator.id}`;
  await runImport(server, await planImport(server, { name, bufferM: 100 }, outlineSites([site], 100).zones));

  const page = await open({ as: moderator, at: world.here, path: '/zones' });
  await radio(page, 'Map').click();
  // The map gives no sign of when its zones have come.
  await expect(async () => {
    if (await page.getByText('Tap a zone to edit it').isVisible())
      await page.locator('canvas:visible').click();
    await expect(page.getByRole('heading', { name: 'Playground' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await button(page, 'Back').click();

  await radio(page, 'Imports').click();
  await page.getByRole('switch', { name }).click();
  await button(page, 'Switch off').click();
  await expect(page.getByText('1 spot restored.')).toBeVisible();
  await expect(page.getByRole('switch', { name })).not.toBeChecked();
});
