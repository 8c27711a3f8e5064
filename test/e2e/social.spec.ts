import { times } from '@/dev/world/dice';
import { MINUTE } from '@/domain/time';
import { read } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { addToFeeds } from '@/functions/feed/entries';
import { button, expect, test } from '../support/journey';

const card = (page, text) => page.getByRole('article').filter({ hasText: text });
const pair = (world) =>
  Promise.all([
    world.member({ displayName: 'Ada' }),
    world.member({ displayName: 'Bo' }),
    world.spot({ name: 'Heron Bench' }),
  ]);

async function choose(page, menu, item, confirmation) {
  await menu.click();
  await button(page, item).click();
  await button(page.getByRole('dialog', { name: /\?$/ }), confirmation).click();
}

test("acceptance check 7: a friends-only check-in is withheld from a stranger, and reaches a new friend's feed", async ({
  open,
  world,
}) => {
  const [ada, bo, spot] = await pair(world);
  const [adas, bos] = await Promise.all([
    open({ as: ada, at: spot, path: `/spot/${spot.id}/check-in` }),
    open({ as: bo, path: '/feed' }),
  ]);
  await expect(adas.getByRole('radio', { name: 'Friends' })).toBeChecked();
  await adas.getByLabel('Note').fill('Just for <b>friends</b>');
  await button(adas, 'Post check-in').click();
  await adas.getByRole('tab', { name: 'Feed' }).click();
  await expect(card(adas, 'Just for <b>friends</b>')).toBeVisible();
  await expect(adas.getByText('Add friends to see their check-ins')).toBeVisible();

  await button(bos, 'Find friends').click();
  await bos.getByLabel('Search by handle').fill(`@${ada.handle.slice(0, -1).toUpperCase()}`);
  await bos.getByText(`@${ada.handle}`).click();
  await expect(bos.getByText('No public check-ins')).toBeVisible();
  await button(bos, 'Add friend Ada').click();
  await expect(button(bos, 'Cancel request to Ada')).toBeVisible();
  await expect(bos.getByRole('article')).toHaveCount(0);

  await button(adas, 'Friends, 1 request').click();
  await button(adas, 'Accept Bo').click();
  await expect(card(bos, 'Just for')).toBeVisible();
  await button(bos, 'Back').click();
  await button(bos, 'Back').click();
  await expect(bos.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(card(bos, 'Just for')).toContainText('Heron Bench');
  await expect(bos.getByText('Add friends to see their check-ins')).toBeHidden();

  await choose(adas, button(adas, 'Options for Bo'), 'Unfriend', 'Unfriend');
  await expect(bos.getByRole('article')).toHaveCount(0);
});

test('acceptance check 8: a tagged friend gets a push, which opens the check-in with the tag', async ({
  open,
  world,
}) => {
  const [ada, bo, spot] = await pair(world);
  await world.befriend(ada, bo);
  const [adas, bos] = await Promise.all([
    open({ as: ada, at: spot, path: `/spot/${spot.id}/check-in` }),
    open({ as: bo, path: '/feed' }),
  ]);
  // A headless browser has no tray to look at or click in.
  await bos.evaluate(() => {
    window.tray = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.tray.push(this);
      }
    };
  });

  await button(adas, 'Tag friends').click();
  await adas.getByLabel('Search your friends').fill('BO');
  await adas.getByRole('checkbox', { name: /^Bo,/ }).click();
  await button(adas, 'Done').click();
  await expect(button(adas, 'Untag Bo')).toBeVisible();
  await button(adas, 'Post check-in').click();
  await adas.getByRole('tab', { name: 'Feed' }).click();
  await expect(card(adas, 'Heron Bench')).toContainText('With Bo');

  const push = await bos.waitForFunction(() => window.tray.find(({ title }) => title === 'You were tagged'));
  expect(await push.evaluate(({ body }) => body)).toBe('A friend tagged you in a check-in.');
  await push.evaluate((shown) => shown.dispatchEvent(new Event('click')));
  await expect(bos.getByRole('heading', { name: 'Check-in', exact: true })).toBeVisible();
  await expect(card(bos, 'Heron Bench')).toContainText('With you');

  await button(bos, 'Back').click();
  await bos.getByRole('button', { name: /^Inbox, \d unread/ }).click();
  await bos.getByRole('button', { name: /^Ada tagged you/ }).click();
  await choose(bos, button(bos, 'Check-in options'), 'Remove my tag', 'Remove tag');
  await expect(card(bos, 'Heron Bench')).not.toContainText('With');
  await expect(card(adas, 'Heron Bench')).not.toContainText('With');
  await button(bos, 'Back').click();
  await button(bos, 'Back').click();
  await expect(button(bos, 'Inbox')).toBeVisible();
});

test("a block clears the other member's open screen and offline copies, until it is lifted", async ({
  open,
  world,
}) => {
  const [ada, bo, spot] = await pair(world);
  await world.befriend(ada, bo);
  await ada.checkIn(spot, { visibility: 'public', note: 'Ada was here' });
  const [adas, bos] = await Promise.all([
    open({ as: ada, path: '/friends' }),
    open({ as: bo, at: spot, path: `/spot/${spot.id}` }),
  ]);
  const stored = () => bos.evaluate(() => JSON.stringify(localStorage).includes('Ada was here'));
  await expect(bos.getByText('Ada was here')).toBeVisible();
  await expect.poll(stored).toBe(true);

  await choose(adas, button(adas, 'Options for Bo'), 'Block member', 'Block');
  await expect(adas.getByText('No friends yet')).toBeVisible();
  await expect(bos.getByText('Ada was here')).toBeHidden();
  await expect(button(bos, 'Check in')).toBeVisible();
  await expect.poll(stored).toBe(false);

  await choose(adas, button(adas, 'Blocked'), 'Unblock Bo', 'Unblock');
  await expect(adas.getByText("You haven't blocked anyone")).toBeVisible();
  await expect(bos.getByText('Ada was here')).toBeVisible();
});

test('the feed scrolls on past its first page, and a new check-in waits behind a pill', async ({
  open,
  world,
}) => {
  const [ada, bo, spot] = await pair(world);
  await world.befriend(ada, bo);
  const model = await read(
    world.db.checkIns.doc((await ada.checkIn(spot, { note: 'The latest' })).checkInId),
  );
  await Work.run(await world.server(), async (work) =>
    times(22, (index) => {
      const older = {
        ...model,
        id: model.id + index,
        note: `Outing ${index}.`,
        createdAt: model.createdAt - (index + 1) * MINUTE,
      };
      work.set(world.db.checkIns.doc(older.id), older);
      addToFeeds(work, older, [bo.id]);
    }),
  );
  const page = await open({ as: bo, path: '/feed' });
  await card(page, 'The latest').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'Outing 21.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await ada.checkIn(spot, { note: 'Just arrived' });
  await expect(button(page, '1 new check-in')).toBeVisible();
  await expect(card(page, 'Outing 21.')).toBeInViewport();
  await button(page, '1 new check-in').click();
  await expect(card(page, 'Just arrived')).toBeInViewport();

  const unlistened = page.waitForRequest((request) => request.postData()?.includes('removeTarget'));
  await page.getByRole('button', { name: /^Friends/ }).click();
  await unlistened;
});
