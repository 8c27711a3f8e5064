import { cardOf } from '@/domain/accounts/user';
import { HOUR } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { rowsOn } from '@/functions/leaderboard/rows';
import { choose } from '../support/choose';
import { button, expect, test } from '../support/journey';

const pinned = (page, position, xp) =>
  page.getByRole('group', { name: `Your position: ${position}, ${xp} XP` });

test("one's own XP is live, a friend's comes with the hour, and opting out shows at once", async ({
  open,
  world,
}) => {
  const [ada, bo, spot] = await Promise.all([
    world.member({ displayName: 'Ada' }),
    world.member({ displayName: 'Bo' }),
    world.spot(),
  ]);
  await world.befriend(ada, bo);
  const page = await open({ as: ada, path: '/leaderboard' });
  await choose(page, 'Friends');
  await expect(page.getByText('You have no XP this week')).toBeVisible();
  await choose(page, 'All-time');

  await bo.checkIn(spot, { visibility: 'private' });
  await bo.checkIn(await world.spot());
  await ada.checkIn(spot);
  await expect(button(page, 'Position 1: Ada, 20 XP')).toBeVisible();

  await world.advance(HOUR);
  await expect(button(page, 'Position 1: Bo, 40 XP')).toBeVisible();
  await expect(pinned(page, 2, 20)).toBeVisible();

  await world.db.users.doc(bo.id).update({ showOnLeaderboard: false });
  await expect(pinned(page, 1, 20)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Position/ })).toHaveCount(1);
});

test('below the top 100, the pinned position is the true one among ties', async ({ open, world }) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await member.checkIn(spot);
  await world.advance(HOUR);
  const board = rowsOn(world, 'allTime');
  const card = cardOf(await member.account());
  // Half of those who tie sort before the member's id, and half after.
  const rivals = Array.from({ length: 130 }, (_, index) => ({
    ...card,
    id: `${index % 2 ? 'a' : 'z'}${card.id}${index}`,
    xp: Math.max(20, 130 - index),
    week: null,
  }));
  await Promise.all(rivals.map((rival) => board.doc(rival.id).set(rival)));

  try {
    const position = (await find(board.orderBy('xp', 'desc'))).findIndex(({ id }) => id === member.id) + 1;
    expect(position).toBeGreaterThan(120);
    const page = await open({ as: member, path: '/leaderboard' });
    await choose(page, 'All-time');
    await expect(pinned(page, position, 20)).toBeInViewport();

    await page.getByRole('button', { name: /^Position 4:/ }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(page.getByRole('button', { name: /^Position 100:/ })).toBeInViewport({ timeout: 500 });
    }).toPass();
    await expect(page.getByRole('button', { name: /^Position 101:/ })).toHaveCount(0);
  } finally {
    await Promise.all(rivals.map(({ id }) => board.doc(id).delete()));
  }
});
