import { offsetBy } from '@/domain/geo/point';
import { capture } from '../support/capture';
import { button, expect, sampleMember, standAt, test } from '../support/journey';
import { leaveLocationUnasked, SEARCH } from '../support/map';

test('Near me and search', async ({ open }) => {
  const page = await open({ as: sampleMember('lena') });
  await button(page, 'Near me').click();
  const rows = page.getByRole('button', { name: /min walk$/ });
  await expect(rows.first()).toBeVisible();
  await capture(page, 'near-me');
  const [name] = (await rows.first().getAttribute('aria-label')).split(',');

  await button(page, SEARCH).click();
  await expect(page.getByText('Where to?')).toBeVisible();
  await capture(page, 'search-empty');
  await page.getByRole('textbox', { name: SEARCH }).fill(name.slice(0, 4));
  await expect(page.getByRole('heading', { name: /^(Spots|Places)$/ })).toHaveCount(2);
  await capture(page, 'search');
  await page
    .getByRole('button', { name: /\d k?m$/ })
    .first()
    .click();
  await expect(button(page, SEARCH)).not.toContainText(SEARCH);
  await capture(page, 'map-place');
  await button(page, SEARCH).click();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await capture(page, 'search-recent');
});

test('the map of a new member, far from any spot', async ({ open, world }) => {
  const [member] = await Promise.all([world.member(), world.zone(world.here, 120)]);
  const page = await open({ as: member, at: null });
  await expect(page.getByText('Location is off')).toBeVisible();
  await capture(page, 'map-location-off');

  await leaveLocationUnasked(page);
  await expect(page.getByText("See what's around you")).toBeVisible();
  await capture(page, 'location-primer');
  await page.context().grantPermissions(['geolocation']);
  await standAt(page, offsetBy(world.here, -30, 20));
  await button(page, 'Continue').click();
  await page.getByRole('button', { name: /^In a restricted zone/ }).click();
  await capture(page, 'map-zone');

  await button(page, 'Close').click();
  await button(page, 'Near me').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Add spot' })).toBeVisible();
  await capture(page, 'near-me-empty');
});
