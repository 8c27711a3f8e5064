import { samplePhotoFiles } from '@/dev/seed/sample-folder';
import { offsetBy } from '@/domain/geo/point';
import { find } from '@/functions/core/reads';
import { capture } from '../support/capture';
import { button, expect, sampleMember, test } from '../support/journey';
import { expectUploaded, pickPhotos } from '../support/photos';

/** The sample spot with the most public check-ins, among those that `wanted` accepts. */
async function busiestSpot({ db }, wanted) {
  const [spots, checkIns] = await Promise.all([
    find(db.spots),
    find(db.checkIns.where('visibility', '==', 'public')),
  ]);
  const visits = ({ id }) => checkIns.filter(({ spotId }) => spotId === id).length;
  return spots
    .filter((spot) => spot.status === 'visible' && wanted(spot))
    .sort((a, b) => visits(b) - visits(a))[0];
}

test('a spot', async ({ open, world }) => {
  const spot = await busiestSpot(world, ({ creatorId }) => creatorId !== 'lena');
  const page = await open({ as: sampleMember('lena'), path: `/spot/${spot.id}` });
  await expect(button(page, 'Directions')).toBeVisible();
  await capture(page, 'spot');

  await page.getByRole('button', { name: /^Rate/ }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await capture(page, 'spot-rate');
  await button(page, 'Close').click();

  await page.getByText(/^Added by/).evaluate((credit) => credit.scrollIntoView());
  await capture(page, 'spot-check-ins');
});

test('adding a spot', async ({ open, world }) => {
  const spot = await busiestSpot(world, () => true);
  const page = await open({ as: sampleMember('lena'), at: offsetBy(spot, -12, -18), path: '/add-spot' });
  await expect(page.getByText(/in range/)).toBeVisible();
  await expect(page.getByText('Finding the address…')).toBeHidden();
  await capture(page, 'add-spot');

  await page.getByRole('textbox', { name: 'Name' }).fill(spot.name);
  await page.getByRole('radio', { name: 'Viewpoint' }).click();
  await pickPhotos(page, (await samplePhotoFiles('viewpoint')).slice(0, 2));
  await expectUploaded(page, 2);
  await page.getByText(/^Every member will see/).scrollIntoViewIfNeeded();
  await capture(page, 'add-spot-photos');
});

test('editing', async ({ open, world }) => {
  const spot = await busiestSpot(world, ({ creatorId }) => creatorId === 'lena');
  const page = await open({ as: sampleMember('lena'), path: `/spot/${spot.id}/edit` });
  await expect(button(page, 'Save changes')).toBeVisible();
  await capture(page, 'edit-spot');

  const checkIns = await find(world.db.checkIns.where('userId', '==', 'lena'));
  const { id } = checkIns.find(
    ({ note, status, visibility }) => note && status === 'visible' && visibility !== 'private',
  );
  await page.goto(`/check-in/${id}/edit`);
  await expect(button(page, 'Save changes')).toBeVisible();
  await capture(page, 'edit-check-in');
});

test('in a zone and offline', async ({ open, world }) => {
  const creator = await world.member();
  const spot = await creator.addSpot({
    name: 'The long bench under the copper beeches by the old mill race',
  });
  await world.zone(offsetBy(spot, 20, 30), 45);
  const page = await open({
    as: creator,
    at: offsetBy(spot, -40, -40),
    path: `/add-spot?lat=${spot.lat}&lng=${spot.lng}`,
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'add-spot-zone');

  await page.goto(`/spot/${spot.id}`);
  await expect(page.getByText('Added by you')).toBeVisible();
  await page.context().setOffline(true);
  await capture(page, 'spot-own-zone-offline');
});
