import { offsetBy } from '@/domain/geo/point';
import { button, expect, test } from '../support/journey';
import { buy, equip, grant } from '../support/store';

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const balance = (page, buds) => button(page, `Balance: ${buds} Buds. See history`);

test('acceptance check 6: 40 Buds cannot buy an item of 50; ten more can, and leave 0', async ({
  open,
  world,
}) => {
  const [member, founder] = await Promise.all([world.member(), world.member()]);
  const spots = [];
  for (const east of [0, 30, 60, 90, 120]) spots.push(await founder.addSpot(offsetBy(world.here, 0, east)));
  for (const spot of spots.slice(1)) await member.checkIn(spot);

  const page = await open({ as: member, at: spots[0], path: '/store' });
  await page.getByRole('checkbox', { name: 'Golden Hour' }).click();
  await expect(card(page, 'Sunflower')).toContainText('10 more Buds');
  await card(page, 'Sunflower').click();
  await button(page, 'Save as your goal').click();
  await button(page, 'Buy for 50 Buds').click();
  await expect(page.getByRole('alert')).toContainText('You need 10 more Buds for Sunflower.');
  await expect(page.getByRole('alert')).toContainText('1 check-in');
  await expect.poll(member.account).toMatchObject({ buds: 40, goalItemId: 'sunflower' });

  await page.goto(`/spot/${spots[0].id}/check-in`);
  await expect(page.getByText(/in range/)).toBeVisible();
  // The composer reads the goal out of sight, and a test can post sooner than any person.
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('sunflower')));
  await button(page, 'Post check-in').click();
  await expect(page.getByText('You have enough for Sunflower')).toBeVisible();

  await page.getByRole('tab', { name: 'Store' }).click();
  await button(page, 'Your goal: You have enough for Sunflower').click();
  await button(page, 'Buy for 50 Buds').click();
  await expect(page.getByText("You'll have 0 Buds left.")).toBeVisible();
  await button(page, 'Buy').click();
  await button(page, 'Equip now').click();
  await expect(balance(page, 0)).toBeVisible();
  await expect.poll(member.account).toMatchObject({ buds: 0, frameItemId: 'sunflower', goalItemId: null });

  await balance(page, 0).click();
  await expect(page.getByText('Bought Sunflower')).toBeVisible();
  await expect(page.getByText('−50 Buds')).toBeVisible();
  await expect(page.getByText('+10 Buds', { exact: true })).toHaveCount(5);
});

test('nothing is charged by trying on, cancelling or a changed price, and a lost reply charges once', async ({
  open,
  world,
}) => {
  const member = await world.member();
  await grant(world, member, 200);
  const item = world.firestore.doc('storeItems/glacier');
  const page = await open({ as: member, path: '/store/phoenix' });
  await radio(page, 'Names').click();
  await radio(page, 'Glacier').click();
  await radio(page, 'Frames').click();
  await expect(radio(page, 'Phoenix, locked')).toBeChecked();
  await radio(page, 'Names').click();
  await button(page, 'Buy for 60 Buds').click();
  await button(page, 'Cancel').click();

  try {
    await item.update({ priceBuds: 75 });
    await button(page, 'Buy for 60 Buds').click();
    await button(page, 'Buy').click();
    await expect(page.getByText(/The price has changed/)).toBeVisible();
    expect(await member.account()).toMatchObject({ buds: 200, frameItemId: null });

    await page.route('**/api', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Buy for 75 Buds').click();
    await button(page, 'Buy').click();
    await expect(button(page, 'Equip')).toBeVisible();
    await expect(balance(page, 125)).toBeVisible();
  } finally {
    await item.update({ priceBuds: 60 });
  }
});

test('the wardrobe equips and unequips, and the Store and a long history follow', async ({ open, world }) => {
  const member = await world.member();
  const { now } = await world.server();
  const atOnce = { server: async () => ({ ...(await world.server()), now }) };
  for (let entry = 0; entry < 34; entry++) await grant(atOnce, member, 3);
  await grant({ server: async () => ({ ...(await world.server()), now: now - 1 }) }, member, 7);
  for (const id of ['sunflower', 'pond-pal']) await buy(member, id);

  const page = await open({ as: member, path: '/wardrobe' });
  await radio(page, 'Sunflower').click();
  await expect.poll(member.account).toMatchObject({ frameItemId: 'sunflower' });
  await radio(page.getByRole('radiogroup', { name: 'Frames' }), 'None').click();
  await expect.poll(member.account).toMatchObject({ frameItemId: null });
  await radio(page, 'Sunflower').click();
  await radio(page, 'Pond Pal').click();

  await button(page, 'Browse the Store').click();
  await page.getByRole('checkbox', { name: 'Owned' }).click();
  await expect(card(page, 'Pond Pal')).toContainText('Equipped');
  await expect(card(page, 'Sunflower')).toContainText('Owned');
  await expect(page.getByText('1 of 6')).toHaveCount(2);

  await balance(page, 9).click();
  await page.getByText('Bought Pond Pal').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('+7 Buds')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('suspended and offline members browse, and are told why they cannot buy', async ({ open, world }) => {
  const member = await world.member();
  await grant(world, member, 50);
  await world.db.users.doc(member.id).update({ suspended: true, status: 'suspended' });
  const page = await open({ as: member, path: '/store/sunflower' });
  await expect(button(page, 'Buy for 50 Buds')).toBeDisabled();
  await expect(
    page.getByText('Your account is suspended permanently').filter({ visible: true }),
  ).toBeVisible();

  await world.db.users.doc(member.id).update({ suspended: false, status: 'active' });
  await expect(button(page, 'Buy for 50 Buds')).toBeEnabled();
  await page.context().setOffline(true);
  await radio(page, 'Pond Pal').click();
  await expect(page.getByRole('heading', { name: 'Pond Pal' })).toBeVisible();
  await expect(page.getByText('Buying and equipping need a connection.')).toBeVisible();
  await expect(button(page, 'Buy for 50 Buds')).toBeDisabled();
});

test("another member's frame opens in the fitting room, and moves only while it is in view", async ({
  open,
  world,
}) => {
  const [member, other] = await Promise.all([world.member(), world.member()]);
  await grant(world, other, 300, 400);
  await buy(other, 'koi');
  await equip(other, 'koi');
  const page = await open({ as: member, path: `/member/${other.id}`, reducedMotion: 'no-preference' });
  const moving = () =>
    page.evaluate(() => document.getAnimations().filter(({ playState }) => playState === 'running').length);

  await button(page, 'Try on this frame').click();
  await expect(page.getByRole('heading', { name: 'Koi' })).toBeVisible();
  await expect.poll(moving).toBeGreaterThan(0);

  await page.goto('/store');
  await page.getByRole('button', { name: /^Featured this week/ }).hover();
  await expect.poll(moving).toBeGreaterThan(0);
  await page.mouse.wheel(0, 1500);
  await expect.poll(moving).toBe(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/store/koi');
  await expect(page.getByRole('heading', { name: 'Koi' })).toBeVisible();
  expect(await moving()).toBe(0);
});
