import { DAY } from '@/domain/time';
import { button, expect, passAgeGate, submitCredentials, test } from '../support/journey';

test('in a wide browser the panel travels to the open spot without a jump, and moves the clock', async ({
  open,
  world,
}) => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const page = await open({ path: `/spot/${spot.id}/check-in`, viewport: { width: 1100, height: 900 } });
  const phone = page.frameLocator('iframe');
  await passAgeGate(phone);
  await submitCredentials(phone, 'Sign in', member);
  await expect(phone.getByText(/km away/)).toBeVisible();

  await button(page, 'Move to the open spot').click();
  await expect(phone.getByText('10 m away · in range')).toBeVisible();
  await button(phone, 'Post check-in').click();
  await expect(phone.getByText(/\+10 Buds/)).toBeVisible();
  await page.screenshot({ path: '.local/screenshots/dev-panel.png' });

  const before = (await world.server()).now;
  await button(page, '+1 day').click();
  await expect.poll(async () => (await world.server()).now - before).toBeGreaterThanOrEqual(DAY);
});
