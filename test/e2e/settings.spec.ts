import { readFile } from 'node:fs/promises';
import { button, expect, passAgeGate, submitCredentials, test } from '../support/journey';

test('settings are saved, the composer follows them, and the theme outlasts a restart', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const page = await open({ as: member, path: '/settings' });
  await page.getByRole('radio', { name: 'Only me' }).click();
  await page.getByRole('switch', { name: 'Appear on the leaderboard' }).click();
  await page.getByRole('switch', { name: 'Tags' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(member.account).toMatchObject({
    defaultVisibility: 'private',
    showOnLeaderboard: false,
    notify: { tagged: false, friendRequest: true },
  });
  await expect(button(page, 'Moderator console')).toHaveCount(0);

  await page.goto(`/spot/${spot.id}/check-in`);
  await expect(page.getByRole('radio', { name: 'Only me' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Check in' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a member downloads their data, and signing out wipes the device', async ({ open, world }) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await member.checkIn(spot, { note: 'For my records', visibility: 'private' });
  const page = await open({ as: member, path: '/settings' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download my data' }).click(),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: member.email },
    checkIns: [{ note: 'For my records' }],
  });

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('Find your spot.')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .not.toContain(member.id);
});

test("the next member does not inherit the map's filters", async ({ open, world }) => {
  const [first, next] = await Promise.all([world.member(), world.member()]);
  const page = await open({ as: first });
  const filter = page.getByRole('checkbox', { name: 'Viewpoint' });
  await filter.check();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await passAgeGate(page);
  await submitCredentials(page, 'Sign in', next);
  await expect(filter).not.toBeChecked();
});

test('deleting an account needs the password, and signing in again offers to restore it', async ({
  open,
  world,
}) => {
  const member = await world.member();
  const page = await open({ as: member, path: '/settings' });
  await button(page, 'Delete account').click();
  const tryWith = async (password) => {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Delete my account').click();
    await button(page, 'Delete').click();
  };
  await tryWith('a wrong guess');
  await expect(page.getByRole('alert')).toContainText("don't match");
  expect(await member.account()).toMatchObject({ status: 'active' });

  await tryWith(member.password);
  await passAgeGate(page);
  expect(await member.account()).toMatchObject({ status: 'deletionPending' });

  await submitCredentials(page, 'Sign in', member);
  await button(page, 'Restore my account').click();
  await expect(page.getByRole('tablist', { includeHidden: true })).toBeAttached();
  expect(await member.account()).toMatchObject({ status: 'active' });
});
