import { randomUUID } from 'node:crypto';
import { offsetBy } from '@/domain/geo/point';
import { button, expect, standAt, test } from '../support/journey';
import { leaveLocationUnasked, SEARCH } from '../support/map';

function untilOnMap(world, spot) {
  const leaf = world.db.mapTiles.doc(spot.geohash.slice(0, 5));
  return expect.poll(async () => (await leaf.get()).get('packed') ?? '').toContain(spot.id);
}

async function searchFor(page, query) {
  await button(page, SEARCH).click();
  await page.getByRole('textbox', { name: SEARCH }).fill(query);
}

async function expectAboveSheet(page, pinLabel) {
  await expect(button(page, 'Details')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const [pin, sheet] = await Promise.all([
      button(page, pinLabel).boundingBox(),
      page.getByRole('dialog').boundingBox(),
    ]);
    expect(pin.y).toBeGreaterThan(110);
    expect(pin.y + pin.height).toBeLessThan(sheet.y - 21);
  }).toPass({ timeout: 30_000 });
}

test('acceptance check 11: with location denied, the map opens on the capital or the last searched place', async ({
  open,
  world,
}) => {
  const member = await world.member();
  const tag = randomUUID().slice(0, 8);
  const aside = [(world.here.lat - 51) * 50, (world.here.lng - 29) * 30];
  const tejo = await world.spot({ name: `Tejo ${tag}`, ...offsetBy({ lat: 38.72, lng: -9.13 }, ...aside) });
  const leine = await world.spot({
    name: `Leine ${tag}`,
    ...offsetBy({ lat: 51.534, lng: 9.932 }, ...aside),
  });
  await Promise.all([tejo, leine].map((spot) => untilOnMap(world, spot)));
  const page = await open({ as: member, at: null, locale: 'en-PT' });

  await expect(page.getByText('The map starts in Lisbon.')).toBeVisible();
  await expect(button(page, `Tejo ${tag}, Bench`)).toBeInViewport();
  await button(page, 'Open settings').click();
  await expect(page.getByText('Allow location for Highground')).toBeVisible();
  await button(page, 'Near me').click();
  await expect(button(page, 'Allow location in Settings')).toBeVisible();
  await button(page, 'Close').click();

  await searchFor(page, ' GOETTINGEN ');
  await page.keyboard.press('Enter');
  await expect(button(page, `Leine ${tag}, Bench`)).toBeInViewport();
  await page.goto('/?panel=off&location=device');
  await expect(page.getByText('The map starts in Göttingen.')).toBeVisible();
  await expect(button(page, `Leine ${tag}, Bench`)).toBeInViewport();
});

test('the primer comes before the prompt, and a fix that never comes offers a retry', async ({
  open,
  world,
}) => {
  const page = await open({ as: await world.member(), at: world.here });
  await page.context().setGeolocation(null);
  await leaveLocationUnasked(page);
  await expect(page.getByText("See what's around you")).toBeVisible();
  expect(await page.evaluate(() => window.prompts)).toBe(0);

  await button(page, 'Continue').click();
  await expect(page.getByText('Check that location is on, or move into the open.')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await standAt(page, world.here);
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();
  await expect(button(page, 'Try again')).toBeHidden();
});

test('Near me lists by distance or rating, follows the filter, and leads to a check-in', async ({
  open,
  world,
}) => {
  const [member, , lookout, meadow] = await Promise.all([
    world.member(),
    world.spot({ name: 'Heron Bench', ...offsetBy(world.here, 80, 0) }),
    world.spot({ name: 'Kite Lookout', category: 'viewpoint', ...offsetBy(world.here, -640, 0) }),
    world.spot({ name: 'Far Meadow', category: 'park', ...offsetBy(world.here, 0, 3500) }),
  ]);
  await member.call('rateSpot', { spotId: lookout.id, stars: 5 });
  await untilOnMap(world, meadow);
  const page = await open({ as: member, at: world.here });
  const list = page.getByRole('dialog', { name: 'Near me' });
  const rows = list.getByRole('button', { name: /walk$/ });

  await button(page, 'Near me').click();
  await expect(rows).toHaveText([
    /Heron Bench.*80 m · 1 min walk/,
    /Kite Lookout.*5\.0.*640 m · 10 min walk/,
  ]);
  await expect(list.getByRole('img', { name: 'Photo' }).first()).toBeVisible();
  await expect(list.getByRole('button', { name: /^Check in at/ })).toHaveCount(1);
  await page.getByRole('radio', { name: 'Best rated' }).click();
  await expect(rows).toHaveText([/Kite Lookout/, /Heron Bench/]);

  await rows.first().click();
  await expectAboveSheet(page, 'Kite Lookout, Viewpoint');
  await button(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Park' }).click();
  await expect(rows).toHaveText([/Far Meadow.*3\.5 km/]);
  await expect(button(list, 'Add spot')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Park' }).click();
  await button(list, 'Check in at Heron Bench').click();
  await expect(page.getByText('80 m away · in range')).toBeVisible();
});

test('a spot is found by name from afar, and the search is remembered until it is cleared', async ({
  open,
  world,
}) => {
  const tag = randomUUID().slice(0, 6);
  const [member, spot] = await Promise.all([world.member(), world.spot({ name: `Alte Mühle ${tag}` })]);
  const page = await open({ as: member });
  await searchFor(page, `muehle ${tag}`);
  await page.getByRole('button', { name: spot.name }).click();
  await expectAboveSheet(page, `${spot.name}, Bench`);

  await page.goto('/search?panel=off');
  await expect(page.getByRole('button', { name: spot.name })).toBeVisible();
  await button(page, 'Clear recent searches').click();
  await expect(page.getByText('Where to?')).toBeVisible();
  await page.getByRole('textbox', { name: SEARCH }).fill('<b>qqxzq</b>');
  await expect(page.getByText('Nothing by that name')).toBeVisible();
});

test('spots come and go while the map is open, and offline it keeps what it has', async ({ open, world }) => {
  const member = await world.member();
  const page = await open({ as: member, at: world.here });
  await expect(button(page, 'No known restriction')).toBeVisible();

  const [low] = await Promise.all([
    world.spot({ name: 'Low Bench', ...offsetBy(world.here, -400, 0) }),
    world.spot({ name: 'Heron Bench', ...offsetBy(world.here, -200, 100) }),
  ]);
  await button(page, 'Low Bench, Bench').click();
  await expectAboveSheet(page, 'Low Bench, Bench');
  await button(page, 'Close').click();
  await world.db.spots.doc(low.id).update({ status: 'hidden', hiddenBy: ['moderator'] });
  await expect(button(page, 'Low Bench, Bench')).toBeHidden();
  await expect(button(page, 'Heron Bench, Bench')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await button(page, 'Add spot').click();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await searchFor(page, 'heron');
  await page.getByRole('button', { name: 'Heron Bench, Bench, not rated yet' }).click();
  await expectAboveSheet(page, 'Heron Bench, Bench');

  await button(page, 'Close').click();
  await page.locator('canvas').focus();
  for (let step = 0; step < 7; step++) await page.keyboard.press('-');
  await expect(button(page, 'Zoom in to see restricted zones')).toBeVisible();

  await standAt(page, offsetBy(world.here, 500_000, 0));
  await expect(button(page, "Zones couldn't be loaded")).toBeVisible();
  await expect(button(page, 'Heron Bench, Bench')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, "No known restriction Where you're standing")).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('a tap names a zone, the pill follows the position, and a long press adds a spot', async ({
  open,
  world,
}) => {
  const [member] = await Promise.all([world.member(), world.zone(world.here, 150)]);
  const { lat, lng } = world.here;
  const page = await open({
    as: member,
    at: offsetBy(world.here, 400, 0),
    path: `/?lat=${lat}&lng=${lng}&zoom=11`,
  });
  await expect(button(page, 'No known restriction')).toBeVisible();
  await button(page, 'Zoom in to see restricted zones').click();

  await expect(async () => {
    await page.locator('canvas').click();
    await expect(page.getByRole('dialog', { name: 'Elm Street School' })).toBeVisible({ timeout: 3000 });
  }).toPass();
  await button(page, 'Close').click();
  await standAt(page, world.here);
  await expect(button(page, 'In a restricted zone Elm Street School')).toBeVisible();

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await expect(page).toHaveURL(/spot.*lat=/);
});
