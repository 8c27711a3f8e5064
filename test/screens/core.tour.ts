import { capture } from '../support/capture';
import { button, expect, passAgeGate, sampleMember, submitCredentials, test } from '../support/journey';

test('the way in', async ({ open, world }) => {
  const page = await open();
  await expect(page.getByText('Find your spot.')).toBeVisible();
  await capture(page, 'welcome');
  await passAgeGate(page, '2020-01-01');
  await capture(page, 'turned-away');

  await page.reload();
  await passAgeGate(page);
  await capture(page, 'sign-up');
  const person = await world.newcomer();
  await submitCredentials(page, 'Sign in', { ...person, password: 'not this one' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-refused');
  await button(page, 'Forgot your password?').click();
  await capture(page, 'reset-password');

  await button(page, 'Back').click();
  await submitCredentials(page, 'Sign in', person);
  await page.getByLabel('Handle').fill('robin_outside');
  await page.getByLabel('Display name').fill('Robin');
  await expect(page.getByText('That handle is free.')).toBeVisible();
  await capture(page, 'profile-setup');
});

test('from the map to a check-in', async ({ open }) => {
  const page = await open({ as: sampleMember('lena') });
  const position = await page.getByRole('img', { name: 'Your position' }).boundingBox();
  await expect(page.getByRole('button', { name: /, Bench$/ }).first()).toBeVisible();
  await capture(page, 'map');

  // The sample position starts just south-west of a spot.
  await page.mouse.click(position.x + 34, position.y - 16);
  await expect(button(page, 'Details')).toBeVisible();
  await capture(page, 'spot-sheet');
  await button(page, 'Check in').click();
  await expect(page.getByText(/in range/)).toBeVisible();
  await capture(page, 'check-in');
});
