import { PORTS } from '@/dev/server/environment';
import { offsetBy } from '@/domain/geo/point';
import { find } from '@/functions/core/reads';
import { button, expect, test } from '../support/journey';

const PIN = 'Heron Bench, Bench';
const DESCRIPTION = 'Faces west, so come for the sunset.';

const badge = (page) => page.getByText('Offline', { exact: true }).filter({ visible: true });
const isServer = (url) => url.port !== String(PORTS.app);
const keptKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('member/')));

async function openSpotFromMap(page) {
  await button(page, PIN).click();
  await button(page, 'Details').click();
  await expect(page.getByText(DESCRIPTION)).toBeVisible();
}

/** A member who has seen the map and one spot, and has that spot open. */
async function afterBrowsing({ open, world }) {
  const [member, spot] = await Promise.all([
    world.member({ displayName: 'Robin' }),
    world.spot({ name: 'Heron Bench', description: DESCRIPTION }),
  ]);
  await expect.poll(async () => JSON.stringify(await find(world.db.mapTiles))).toContain(spot.id);
  const page = await open({ as: member, at: offsetBy(spot, -60, 0) });
  await openSpotFromMap(page);
  await expect.poll(async () => (await keptKeys(page)).join()).toContain(spot.id);
  return { page, member, spot };
}

test('acceptance check 12: in airplane mode a cached spot opens, nothing is queued, and the app recovers', async ({
  open,
  world,
}) => {
  const { page, member, spot } = await afterBrowsing({ open, world });
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, 'Details').click();
  await expect(page.getByText(DESCRIPTION)).toBeVisible();
  await expect(badge(page)).toBeVisible();

  await button(page, 'Check in').click();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(button(page, 'Post check-in')).toBeDisabled();
  await button(page, 'Back').click();

  await member.call('rateSpot', { spotId: spot.id, stars: 4 });
  await page.context().setOffline(false);
  await expect(button(page, 'Rated 4')).toBeVisible();
  await expect(badge(page)).toHaveCount(0);
  expect(await member.ledger()).toEqual([]);
});

test('a cold start with no network shows pins, zones, the spot and the profile', async ({ open, world }) => {
  await world.zone(offsetBy(world.here, -60, 0), 20);
  const { page } = await afterBrowsing({ open, world });
  // The app's own code still has to load, which on a phone is installed.
  await page.route(isServer, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/');

  await expect(badge(page)).toBeVisible();
  await expect(page.getByText('Elm Street School')).toBeVisible();
  await button(page, 'Add spot').click();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Robin', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await openSpotFromMap(page);
  await expect(badge(page)).toBeVisible();
});

test('a cold start on a dead signal shows the copies, and recovers with no event to say so', async ({
  open,
  world,
}) => {
  const { page, member, spot } = await afterBrowsing({ open, world });
  await member.call('rateSpot', { spotId: spot.id, stars: 4 });
  const unanswered = [];
  let signal = 'silent';
  await page.route(isServer, (route) => {
    if (signal === 'silent') return void unanswered.push(route);
    return signal === 'failing' ? route.abort('timedout') : route.continue();
  });
  await page.reload();
  await expect(page.getByText(DESCRIPTION)).toBeVisible({ timeout: 25_000 });

  signal = 'failing';
  await Promise.all(unanswered.map((route) => route.abort('timedout')));
  await expect(badge(page)).toBeVisible();
  signal = 'back';
  await expect(button(page, 'Rated 4')).toBeVisible();
  await expect(badge(page)).toHaveCount(0);
});

test('a damaged cache is read again from the server', async ({ open, world }) => {
  const { page } = await afterBrowsing({ open, world });
  await page.addInitScript(() => {
    const damages = [
      (stored) => stored.replace(/"\w+":/g, '"x":'),
      (stored) => stored.slice(0, stored.length / 2),
      (stored) => stored.replace(/:.*/s, ':[42]'),
      () => '\u0000{',
    ];
    Object.keys(localStorage)
      .filter((key) => key.startsWith('member/'))
      .forEach((key, index) =>
        localStorage.setItem(key, damages[index % damages.length](localStorage.getItem(key))),
      );
  });
  await page.goto('/');
  await openSpotFromMap(page);
  await expect(badge(page)).toHaveCount(0);
});
