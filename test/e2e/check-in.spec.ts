import { offsetBy } from '@/domain/geo/point';
import { HOUR } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { button, expect, standAt, test } from '../support/journey';
import { expectUploaded, pickPhotos, picture } from '../support/photos';

const REWARD = 'Checked in: +10 Buds, +20 XP';

test('acceptance check 3: a spot 300 m away is refused, and the form keeps what was typed', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await world.db.users.doc(member.id).update({ goalItemId: 'sunflower' });
  const page = await open({ as: member, at: offsetBy(spot, 300, 0), path: `/spot/${spot.id}` });
  await button(page, 'Check in').click();
  await expect(page.getByText('300 m away · get within 200 m')).toBeVisible();
  await page.getByLabel('Strain').fill('blue dr');
  await button(page, 'Blue Dream').click();
  await page.getByLabel('Note').fill('<b>Nearly</b> there');
  await button(page, 'Post check-in').click();

  await expect(page.getByRole('alert')).toContainText("You're not close enough.");
  expect(await member.ledger()).toEqual([]);

  await standAt(page, offsetBy(spot, 150, 0));
  await expect(page.getByText('150 m away · in range')).toBeVisible();
  await button(page, 'Post check-in').click();
  await expect(page.getByRole('status').filter({ hasText: REWARD })).toContainText('Sunflower');
  expect(await find(world.db.checkIns.where('userId', '==', member.id))).toMatchObject([
    { note: '<b>Nearly</b> there', strainId: 'bluedream', visibility: 'friends', lat: spot.lat },
  ]);
});

test('acceptance check 5: of two check-ins an hour apart, only the first pays', async ({ open, world }) => {
  const [member, spot] = await Promise.all([world.member(), world.spot({ name: 'Heron Bench' })]);
  const page = await open({ as: member, at: offsetBy(spot, -60, 0) });

  await button(page, 'Heron Bench, Bench').click();
  await button(page, 'Check in').click();
  await button(page, 'Post check-in').click();
  await expect(page.getByText(REWARD)).toBeVisible();

  await world.advance(HOUR);
  await button(page, 'Check in').click();
  await button(page, 'Post check-in').click();
  await expect(page.getByText('No Buds this time: a spot pays once every 4 hours.')).toBeVisible();
  expect(await member.account()).toMatchObject({ buds: 10, xp: 20, stats: { checkIns: 2 } });
});

test('a retry after a lost reply posts once, for the audience chosen last, and a new rank is celebrated', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  for (const east of [30, 60, 90, 120]) await member.checkIn(await world.spot(offsetBy(spot, 0, east)));
  const page = await open({ as: member, at: spot, path: `/spot/${spot.id}/check-in` });
  await expect(page.getByText(/in range/)).toBeVisible();

  await page.route(
    '**/api',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Post check-in').click();
  await expect(page.getByRole('alert')).toContainText('try again');
  await page.getByRole('radio', { name: 'Only me' }).click();
  await button(page, 'Post check-in').click();

  await expect(page.getByText('You reached rank 2.')).toBeVisible();
  expect(await member.account()).toMatchObject({ buds: 50, xp: 100, rank: 2, stats: { checkIns: 5 } });
  expect(await find(world.db.checkIns.where('spotId', '==', spot.id))).toMatchObject([
    { visibility: 'private' },
  ]);
});

test('leaving the composer asks before typed text is lost', async ({ open, world }) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const page = await open({ as: member, at: spot, path: `/spot/${spot.id}/check-in` });
  await page.getByLabel('Note').fill('Half a thought');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Note')).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a draft with a photo outlasts a restart, and an edit takes the check-in and its photo off the spot', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const checkIns = () => find(world.db.checkIns.where('userId', '==', member.id));
  const page = await open({ as: member, at: spot, path: `/spot/${spot.id}/check-in` });
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByLabel('Note').fill('Golden hour');
  await pickPhotos(page, [await picture()]);
  await expectUploaded(page, 1);

  await page.goto(`/spot/${spot.id}`);
  await button(page, 'Check in').click();
  await expect(page.getByLabel('Note')).toHaveValue('Golden hour');
  expect(await checkIns()).toEqual([]);
  await button(page, 'Post check-in').click();
  await expect(page.getByRole('article')).toContainText('Golden hour');
  await expect(page.getByText('1 / 2')).toBeVisible();

  await button(page, 'Check-in options').click();
  await button(page, 'Edit check-in').click();
  await expect(page.getByText("Who's with you")).toBeVisible();
  await page.getByRole('radio', { name: 'Only me' }).click();
  await expect(page.getByText("Who's with you")).toBeHidden();
  await button(page, 'Save changes').click();
  await expect(page.getByText('No public check-ins yet')).toBeVisible();
  await expect(page.getByText('1 / 2')).toBeHidden();
  expect(await checkIns()).toMatchObject([
    { visibility: 'private', note: 'Golden hour', photo: { width: 1200 } },
  ]);

  await button(page, 'Check in').click();
  await expect(page.getByRole('radio', { name: 'Friends' })).toBeChecked();
  await expect(page.getByLabel('Note')).toHaveValue('');
});
