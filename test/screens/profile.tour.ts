import { capture } from '../support/capture';
import { choose } from '../support/choose';
import { button, expect, sampleMember, test } from '../support/journey';

test("a regular's profile, achievements and leaderboard", async ({ open }) => {
  const page = await open({ as: sampleMember('lena'), path: '/profile' });
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture(page, 'profile');
  await page.getByRole('button', { name: /See the ranks$/ }).click();
  await capture(page, 'ranks');
  await button(page, 'Close').click();

  await choose(page, 'Strains');
  await capture(page, 'strain-log');
  await choose(page, 'Spots');
  await capture(page, 'profile-spots');
  await choose(page, 'Photos');
  await capture(page, 'profile-photos');

  await button(page, 'Edit profile').click();
  await capture(page, 'edit-profile');
  await button(page, 'Back').click();
  await button(page, 'See all achievements').click();
  await capture(page, 'achievements');
  await button(page, 'Settled In, earned').click();
  await expect(page.getByText(/^Yours since/)).toBeVisible();
  await capture(page, 'achievement');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect(page.getByText(/Your XP is live/)).toBeVisible();
  await capture(page, 'leaderboard');
});

test("a newcomer's, with the longest names", async ({ open, world }) => {
  const member = await world.member({ displayName: 'Wilhelmina Maximiliane von Hohenzollern' });
  const page = await open({ as: member, path: '/profile' });
  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await capture(page, 'profile-new');

  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await choose(page, 'Friends');
  await expect(page.getByText('Better with friends')).toBeVisible();
  await capture(page, 'leaderboard-empty');

  await member.checkIn(await world.spot());
  await page.getByText('Achievement earned').waitFor();
  await page.getByText('Achievement earned').waitFor({ state: 'hidden' });
  await capture(page, 'leaderboard-alone');
});
