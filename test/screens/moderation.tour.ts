import { capture } from '../support/capture';
import { button, expect, sampleMember, test } from '../support/journey';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('reporting', async ({ open, world }) => {
  const [reporter, author] = await Promise.all([world.member(), world.member({ displayName: 'Robin' })]);
  const page = await open({ as: reporter, path: `/member/${author.id}` });
  await button(page, 'Options for Robin').click();
  await button(page, 'Report member').click();
  await radio(page, 'Harassment').click();
  await capture(page, 'report-sheet');
  await button(page, 'Send report').click();
  await expect(button(page, 'Block Robin')).toBeVisible();
  await capture(page, 'report-thanks');

  await page.goto('/report-member?panel=off');
  await page.getByLabel('Their handle').fill('robin_outside');
  await capture(page, 'report-member');
});

test('the moderator console', async ({ open }) => {
  const page = await open({ as: sampleMember('mira'), path: '/moderation' });
  const autoHidden = page.getByRole('button', { name: /Auto-hidden/ }).first();
  await expect(autoHidden).toBeVisible();
  await capture(page, 'moderation-queue');

  await autoHidden.click();
  await expect(button(page, 'Take action')).toBeEnabled();
  await capture(page, 'moderation-photo');
  await button(page, 'Take action').click();
  await expect(page.getByRole('button', { name: /^Suspend/ })).toBeInViewport();
  await capture(page, 'moderation-verdicts');
  await page.getByRole('button', { name: /^Suspend/ }).click();
  await button(page, "Advertising isn't allowed.").click();
  await capture(page, 'moderation-suspend');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await page
    .getByRole('button', { name: /Illegal or unsafe location/ })
    .first()
    .click();
  await expect(page.getByText('This is private land.')).toBeVisible();
  await capture(page, 'moderation-spot');
  await button(page, 'Back').click();

  await radio(page, 'People').click();
  await capture(page, 'moderation-people');
  await radio(page, 'Log').click();
  await capture(page, 'moderation-log');
});

test('restricted zones', async ({ open }) => {
  const page = await open({ as: sampleMember('mira'), path: '/zones' });
  const imported = page.getByRole('button', { name: /Imported/ }).first();
  await expect(imported).toBeVisible();
  await capture(page, 'zones-list');
  await imported.click();
  await expect(page.getByRole('img', { name: 'Corner 1', exact: true })).toBeVisible();
  await capture(page, 'zone-editor');
  await button(page, 'Back').click();

  await radio(page, 'Imports').click();
  await capture(page, 'zones-imports');
  await radio(page, 'Map').click();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();
  await capture(page, 'zones-map');

  await button(page, 'Draw a zone').click();
  await radio(page, 'Circle').click();
  await page.locator('canvas:visible').click();
  await expect(page.getByRole('img', { name: 'Centre', exact: true })).toBeVisible();
  await capture(page, 'zone-circle');
  await button(page, 'Continue').click();
  await page.getByLabel('Name').fill('Riverside playground');
  await expect(page.getByText(/will be hidden/)).toBeVisible();
  await capture(page, 'zone-details');
});
