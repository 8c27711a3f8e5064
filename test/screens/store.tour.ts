import sharp from 'sharp';
import { capture } from '../support/capture';
import { button, expect, sampleMember, test } from '../support/journey';
import { grant } from '../support/store';

const radio = (page, name) => page.getByRole('radio', { name });

test('the sheet of all items', async ({ open }) => {
  const page = await open({ path: '/?cosmetics', viewport: { width: 1130, height: 1200 } });
  const sheet = page.getByTestId('item-sheet');
  await expect(sheet).toBeVisible();
  await page.waitForLoadState('networkidle');
  const shots = [];
  for (const [colorScheme, caption] of [
    ['light', 'rgb(102, 102, 102)'],
    ['dark', 'rgb(163, 163, 163)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect(sheet.getByText(/^Sunflower/)).toHaveCSS('color', caption);
    shots.push(await sheet.screenshot({ path: `.local/screenshots/${colorScheme}/cosmetics.png` }));
  }
  await sharp(shots, { join: { across: 1 } })
    .webp({ quality: 82, smartSubsample: true })
    .toFile('.local/screenshots/cosmetics.webp');
});

test('the Store, as a regular', async ({ open }) => {
  const page = await open({ as: sampleMember('lena'), path: '/store' });
  const goal = page.getByRole('button', { name: /^Your goal/ });
  await goal.hover();
  await capture(page, 'store');
  await page.mouse.wheel(0, 432);
  await capture(page, 'store-shelf');

  await goal.click();
  await radio(page, 'Names').click();
  await radio(page, 'Stardust').click();
  await radio(page, 'Frames').click();
  await radio(page, 'Phoenix').click();
  await capture(page, 'fitting-room');
  await button(page, 'Back').click();

  await button(page, 'Wardrobe').click();
  await capture(page, 'wardrobe');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Balance/ }).click();
  await expect(page.getByText(/^Bought/).first()).toBeVisible();
  await capture(page, 'buds-history');
});

test('a first purchase', async ({ open, world }) => {
  const member = await world.member({ displayName: 'Maximiliane 🌙 نور Жукова' });
  const page = await open({ as: member, path: '/wardrobe' });
  await expect(page.getByText('Your wardrobe is empty')).toBeVisible();
  await capture(page, 'wardrobe-empty');

  await page.goto('/store/afterglow');
  await button(page, 'Buy for 50 Buds').click();
  await capture(page, 'purchase-refused');
  await button(page, 'Close').click();

  await grant(world, member, 80);
  await expect(page.getByRole('button', { name: /^Balance: 80/ })).toBeVisible();
  await button(page, 'Buy for 50 Buds').click();
  await button(page, 'Buy').click();
  await expect(button(page, 'Equip now')).toBeVisible();
  await capture(page, 'purchase-done');
});
