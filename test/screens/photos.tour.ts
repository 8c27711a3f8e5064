import { samplePhotoFiles } from '@/dev/seed/sample-folder';
import { find } from '@/functions/core/reads';
import { capture } from '../support/capture';
import { button, expect, passAgeGate, sampleMember, submitCredentials, test } from '../support/journey';
import { expectUploaded, pickPhotos } from '../support/photos';

test('browsing photos', async ({ open, world }) => {
  const [favourite] = await find(world.db.photos.orderBy('helpfulCount', 'desc').limit(1));
  const page = await open({ as: sampleMember('lena'), path: `/spot/${favourite.spotId}` });
  await button(page, 'See all photos').click();
  const tile = page.getByRole('button', { name: favourite.caption ?? 'Photo by' }).first();
  await expect(page.getByRole('radio', { name: 'Top' })).toBeVisible();
  await expect(tile).toBeVisible();
  await capture(page, 'gallery');
  await tile.click();
  await capture(page, 'photo-viewer');

  await page.goto('/my-photos?panel=off');
  await expect(page.getByRole('button', { name: /^Open / }).first()).toBeVisible();
  await capture(page, 'my-photos');
  await page.getByRole('img').first().click();
  await capture(page, 'photo-viewer-own');
  await button(page, 'Photo options').click();
  await page.getByRole('button', { name: /caption$/ }).click();
  await expect(button(page, 'Save caption')).toBeVisible();
  await capture(page, 'photo-caption');
});

test('adding photos as a new member', async ({ open, world }) => {
  const [person, spot, files] = await Promise.all([
    world.newcomer(),
    world.spot({ name: 'Lookout over the old harbour', category: 'viewpoint' }),
    samplePhotoFiles('viewpoint'),
  ]);
  const page = await open({ at: spot, path: '/my-photos' });
  await passAgeGate(page);
  await submitCredentials(page, 'Sign in', person);
  await pickPhotos(page, files[0], 'Choose a photo');
  await page.getByLabel('Handle').fill(person.id);
  await page.getByLabel('Display name').fill('Robin');
  await expect(button(page, 'Remove photo')).toBeVisible();
  await capture(page, 'profile-setup-avatar');
  await button(page, 'Open the map').click();
  await expect(page.getByText('No photos yet')).toBeVisible();
  await capture(page, 'my-photos-empty');

  await page.goto(`/spot/${spot.id}/add-photos?panel=off&location=device`);
  await expect(button(page, 'From library')).toBeVisible();
  await capture(page, 'add-photos-empty');
  await pickPhotos(page, files.slice(0, 2));
  await expectUploaded(page, 2);
  await page.getByLabel('Caption for photo 1').fill('Ten minutes after sundown');
  await capture(page, 'add-photos');
  await page.route('**/media/**', (route) => route.abort());
  await pickPhotos(page, files[2]);
  await expect(button(page, 'Retry')).toBeVisible();
  await capture(page, 'add-photos-failed');
});
