import sharp from 'sharp';
import { distanceM, offsetBy } from '@/domain/geo/point';
import { DAY } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { button, expect, test } from '../support/journey';
import { expectUploaded, pickPhotos, picture } from '../support/photos';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const nameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });
const spotsBy = (world, { id }) => find(world.db.spots.where('creatorId', '==', id));

async function describeSpot(page, name) {
  await nameField(page).fill(name);
  await page.getByRole('radio', { name: 'Park' }).click();
  await pickPhotos(page, [await picture()]);
}

/** Where the pin's tip is on the screen. */
async function pinTip(page) {
  const pin = page.getByRole('img', { name: 'Pin of the new spot' });
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  return { x: x + width / 2, y: y + height };
}

async function isRedAt(page, x, y) {
  const [red, green, blue] = await sharp(await page.screenshot({ clip: { x, y, width: 2, height: 2 } }))
    .raw()
    .toBuffer();
  return red > Math.max(green, blue) + 15;
}

test('acceptance check 2: a new spot with a photo appears on the map, and pays a day later', async ({
  open,
  world,
}) => {
  const member = await world.member();
  const page = await open({ as: member, at: world.here });
  await button(page, 'Add spot').first().click();
  await button(page, 'Save spot').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 3 characters.',
    'Choose a category.',
    'Add at least one photo.',
  ]);
  await describeSpot(page, 'Linden Meadow');
  await button(page, 'Save spot').click();

  await expect(button(page, 'Linden Meadow, Park')).toBeVisible();
  await button(page, 'Details').click();
  await expect(page.getByText(/25 Buds and 50 XP are due/)).toBeVisible();
  expect(await spotsBy(world, member)).toMatchObject([
    { photoCount: 1, address: expect.stringMatching(/^Near /) },
  ]);
  expect(await member.ledger()).toEqual([]);

  await world.advance(DAY);
  await page.goto('/buds');
  for (const text of ['Added a spot: Linden Meadow', '+25 Buds', '+50 XP'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
});

test('acceptance check 4: a pin inside a zone blocks the save and shows the zone', async ({
  open,
  world,
}) => {
  const [member] = await Promise.all([world.member(), world.zone(offsetBy(world.here, 0, 70), 40)]);
  const page = await open({ as: member, at: world.here, path: '/add-spot' });
  await describeSpot(page, 'School Lawn');
  const { x, y } = await pinTip(page);
  await page.mouse.click(x + 95, y);

  await expect(page.getByRole('alert')).toHaveText(/Smoking isn't allowed here\..*Elm Street School/);
  await expect(button(page, 'Save spot')).toBeDisabled();
  await expect.poll(() => isRedAt(page, x + 25, y + 25)).toBe(true);

  await button(page, 'Move the pin to my position').click();
  await expect(button(page, 'Save spot')).toBeEnabled();
  await world.zone(world.here, 25, { name: 'New Playground' });
  await button(page, 'Save spot').click();
  await expect(page.getByRole('alert')).toContainText('New Playground');
  const tip = await pinTip(page);
  await expect.poll(() => isRedAt(page, tip.x - 24, tip.y + 24)).toBe(true);
  expect(await spotsBy(world, member)).toEqual([]);
});

test('a draft outlasts a restart, and a spot that is already there is offered instead', async ({
  open,
  world,
}) => {
  const [member] = await Promise.all([world.member(), world.spot({ name: 'Heron Bench' })]);
  const page = await open({ as: member, at: offsetBy(world.here, -10, 0), path: '/add-spot' });
  await describeSpot(page, 'bench, herron');
  await expectUploaded(page, 1);
  await page.reload();
  await expectUploaded(page, 1);
  await button(page, 'Save spot').click();

  await expect(page.getByRole('alert')).toContainText('Heron Bench is already here');
  await button(page, 'Open it').click();
  await expect(heading(page, 'Heron Bench')).toBeVisible();
  await button(page, 'Back').click();

  const { x, y } = await pinTip(page);
  await page.mouse.down();
  await page.mouse.move(x - 80, y, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save spot').click();
  await expect(page.getByText('Spot added')).toBeVisible();
  const [added] = await spotsBy(world, member);
  expect([added.name, distanceM(added, world.here) > 40]).toEqual(['bench, herron', true]);
});

test('a visitor rates, shares and reads check-ins, and a block takes its author off the page', async ({
  open,
  world,
}) => {
  const [creator, visitor] = await Promise.all([world.member({ displayName: 'Robin' }), world.member()]);
  const spot = await creator.addSpot({ address: 'Mill Lane, Lindenau' });
  await creator.checkIn(spot, { visibility: 'public', note: 'A heron landed.' });
  await creator.call('rateSpot', { spotId: spot.id, stars: 5 });
  const permissions = ['geolocation', 'clipboard-read', 'clipboard-write'];
  const page = await open({
    as: visitor,
    at: offsetBy(spot, -450, 0),
    path: `/spot/${spot.id}`,
    permissions,
  });
  for (const text of ['Mill Lane, Lindenau', /^450 m north · /, 'Added by Robin', 'A heron landed.'])
    await expect(page.getByText(text)).toBeVisible();

  for (const [tile, stars, average] of [
    ['Rate', '2 stars', '3.5'],
    ['Rated 2', '4 stars', '4.5'],
  ]) {
    await button(page, tile).click();
    await page.getByRole('radio', { name: stars }).click();
    await button(page, 'Save rating').click();
    await expect(page.getByRole('img', { name: `Rated ${average} from 2 ratings` })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(new URL(await page.evaluate(() => navigator.clipboard.readText())).pathname).toBe(
    `/spot/${spot.id}`,
  );

  await creator.call('blockUser', { userId: visitor.id });
  await expect(page.getByText('No public check-ins yet')).toBeVisible();
  await expect(page.getByText('Robin')).toHaveCount(0);
});

test('its creator edits a spot, and is told what deleting it costs', async ({ open, world }) => {
  const creator = await world.member();
  const spot = await creator.addSpot({ name: 'Heron Bnech' });
  const page = await open({ as: creator, at: spot, path: `/spot/${spot.id}` });
  await button(page, 'Edit').click();
  await nameField(page).fill('Heron Bench');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Spot updated')).toBeVisible();
  await expect(heading(page, 'Heron Bench')).toBeVisible();

  await button(page, 'Spot options').click();
  await button(page, 'Delete spot').click();
  await expect(page.getByText("You won't get its 25 Buds and 50 XP.")).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  expect(await spotsBy(world, creator)).toEqual([]);
});
