import { DAY } from '@/domain/time';
import { read } from '@/functions/core/reads';
import { choose } from '../support/choose';
import { button, expect, test } from '../support/journey';
import { pickPhotos, picture } from '../support/photos';

const strainRows = (page) => page.getByRole('group', { name: /first tried/ });

test('acceptance check 10: the strain log shows two strains, with counts 2 and 1', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const page = await open({ as: member, at: spot, path: `/spot/${spot.id}` });
  async function checkIn(strain) {
    await button(page, 'Check in').click();
    await page.getByLabel('Strain', { exact: true }).fill(strain);
    await button(page, 'Post check-in').click();
    await expect(button(page, 'Post check-in')).toBeHidden();
  }

  await Promise.all([
    checkIn('Blue Dream'),
    page.getByText('Checked in: +10 Buds, +20 XP').waitFor(),
    page.getByText('First Steps', { exact: true }).waitFor(),
  ]);
  await checkIn(' blue  dream');
  await checkIn('Aunt Edda’s Own');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await choose(page, 'Strains');
  await expect(strainRows(page)).toHaveText([/Blue DreamHybrid.*2×$/, /Aunt Edda’s OwnUnknown type.*1×$/]);

  await page.getByLabel('Search your strains').fill("edda's");
  await expect(strainRows(page)).toHaveText([/Aunt Edda’s Own/]);
  await button(page, 'Clear').click();
  await choose(page, 'A–Z');
  const topOf = async (name) => (await strainRows(page).filter({ hasText: name }).boundingBox()).y;
  await expect.poll(async () => (await topOf('Blue')) - (await topOf('Aunt'))).toBeGreaterThan(0);
});

test('deleting a check-in from the profile takes back its reward and its strain', async ({ open, world }) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await member.checkIn(spot, { strainText: 'Blue Dream' });
  const page = await open({ as: member, path: '/profile' });
  await choose(page, 'Strains');
  await expect(strainRows(page)).toHaveCount(1);

  await choose(page, 'Check-ins');
  await button(page, 'Check-in options').click();
  await button(page, 'Delete check-in').click();
  await expect(page.getByText(/10 Buds and 20 XP/)).toBeVisible();
  await button(page, 'Delete').click();

  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await expect(button(page, '0 Buds. See the history')).toBeVisible();
  await expect(button(page, 'First Steps, earned')).toBeVisible();
  await choose(page, 'Strains');
  await expect(page.getByText('No strains yet')).toBeVisible();
});

test('a member changes their name and avatar, and an empty name is refused in place', async ({
  open,
  world,
}) => {
  const member = await world.member();
  const page = await open({ as: member, path: '/profile' });
  await button(page, 'Edit profile').click();
  await pickPhotos(page, [await picture()], 'Choose a photo');
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Display name').fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This cannot be empty.');

  await page.getByLabel('Display name').fill(' Zoë  Berg');
  await button(page, 'Save').click();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(page.getByText('Zoë Berg').first()).toBeVisible();
  const card = await read(world.db.profiles.doc(member.id));
  expect([card.displayName, (await fetch(card.avatarUrl)).status]).toEqual(['Zoë Berg', 200]);
});

test('after a restart without the server, the profile comes from its copies and shows a suspension', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await member.checkIn(spot, { strainText: 'Blue Dream', note: 'Kept for later' });
  const suspendedUntil = (await world.server()).now + 3 * DAY;
  await world.db.users.doc(member.id).update({ suspended: true, suspendedUntil, status: 'suspended' });
  const page = await open({ as: member, path: '/profile' });
  await expect(page.getByText('Kept for later')).toBeVisible();
  await choose(page, 'Strains');
  await expect(strainRows(page)).toHaveCount(1);

  await page.route(/google\.firestore|\/api$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Kept for later')).toBeVisible();
  await expect(page.getByText(/^Suspended until/)).toBeVisible();
  await expect(button(page, '10 Buds. See the history')).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await choose(page, 'Strains');
  await expect(strainRows(page)).toHaveText([/Blue Dream/]);
});
