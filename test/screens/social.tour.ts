import { capture } from '../support/capture';
import { button, expect, sampleMember, test } from '../support/journey';

test('friends and their check-ins', async ({ open }) => {
  const page = await open({ as: sampleMember('lena'), path: '/feed' });
  const back = () => button(page, 'Back').click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(button(page, 'Friends, 2 requests')).toBeVisible();
  await capture(page, 'feed');

  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(button(page, 'Accept Noor')).toBeVisible();
  await capture(page, 'inbox');
  await back();

  await button(page, 'Friends, 2 requests').click();
  await expect(button(page, 'Accept Noor')).toBeVisible();
  await capture(page, 'friends');
  await page.getByRole('button', { name: /@noor/ }).click();
  await expect(page.getByRole('heading', { name: 'Check-ins', exact: true })).toBeVisible();
  await capture(page, 'member-asking');
  await back();
  await page.getByRole('button', { name: /@kofi_walks/ }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture(page, 'member');
  await back();
  await page.getByLabel('Search by handle').fill('pa');
  await expect(button(page, 'Add friend Pavel')).toBeVisible();
  await capture(page, 'friend-search');
});

test('a new member tags and blocks', async ({ open, world }) => {
  const names = ['Robin', 'Maximiliane von Hohenberg-Lichtenstein', 'Jo', 'Sam', 'Alex'];
  const [robin, ...others] = await Promise.all(names.map((displayName) => world.member({ displayName })));
  const spot = await world.spot({ name: 'The long bench behind the old observatory' });
  const page = await open({ as: robin, at: spot, path: '/feed' });
  await expect(page.getByText('Add friends to see their check-ins')).toBeVisible();
  await capture(page, 'feed-empty');
  await button(page, 'Find friends').click();
  await expect(page.getByText('No friends yet')).toBeVisible();
  await capture(page, 'friends-empty');

  for (const other of others) await world.befriend(other, robin);
  await robin.call('blockUser', { userId: others[3].id });
  await button(page, 'Blocked').click();
  await expect(button(page, 'Unblock Alex')).toBeVisible();
  await capture(page, 'blocked');

  const { checkInId } = await robin.checkIn(spot, {
    strainText: 'Northern Lights',
    note: 'We stayed until the first stars came out.',
    photo: await robin.photo(),
    taggedUserIds: others.slice(0, 2).map(({ id }) => id),
  });
  await page.goto(`/check-in/${checkInId}?panel=off`);
  await expect(page.getByText(/^With .* and Jo/)).toBeVisible();
  await capture(page, 'post');
  await button(page, 'Check-in options').click();
  await button(page, 'Edit check-in').click();
  await button(page, 'Tag friends').click();
  await expect(page.getByRole('checkbox', { name: /^Jo,/ })).toBeChecked();
  await capture(page, 'tag-picker');
});
