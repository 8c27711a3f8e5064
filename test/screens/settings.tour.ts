import { ARTICLES } from '@/constants/articles';
import { capture } from '../support/capture';
import { button, expect, test } from '../support/journey';

test('settings, the reading pages and leaving', async ({ open, world }) => {
  const member = await world.member();
  const page = await open({ as: member, path: '/settings' });
  await capture(page, 'settings');
  for (const [name, { title }] of Object.entries(ARTICLES)) {
    await button(page, title).click();
    await capture(page, `about-${name}`);
    await button(page, 'Back').click();
  }
  await page.getByText(/^Signed in as/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-account');
  await button(page, 'Delete account').click();
  await capture(page, 'delete-account');

  await member.call('deleteAccount');
  await expect(button(page, 'Restore my account')).toBeVisible();
  await capture(page, 'account-leaving');
  await world.db.users.doc(member.id).update({ closed: true, status: 'deleted' });
  await expect(page.getByText('This account has been closed.')).toBeVisible();
  await capture(page, 'account-closed');
});
