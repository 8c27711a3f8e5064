import { read } from '@/functions/core/reads';
import { button, expect, test } from '../support/journey';

test('a form keeps what was typed when the connection drops before and after the server commits', async ({
  open,
  world,
}) => {
  const member = await world.member();
  const spot = await member.addSpot();
  const { checkInId } = await member.checkIn(spot);
  const { checkIns, spots } = world.db;
  const typed = 'Typed with care';
  const forms = [
    [
      'editProfile',
      '/profile/edit',
      'Display name',
      'Save',
      async () => (await member.account()).displayName,
    ],
    [
      'editSpot',
      `/spot/${spot.id}/edit`,
      'Name',
      'Save changes',
      async () => (await read(spots.doc(spot.id))).name,
    ],
    [
      'editCheckIn',
      `/check-in/${checkInId}/edit`,
      'Note',
      'Save changes',
      async () => (await read(checkIns.doc(checkInId))).note,
    ],
  ];
  const page = await open({ as: member, at: spot });

  for (const [action, path, label, save, stored] of forms) {
    await page.goto(path);
    const field = page.getByLabel(label, { exact: true });
    await field.fill(typed);
    let tries = 0;
    await page.route('**/api', async (route) => {
      if (route.request().postDataJSON()?.data.action !== action) return route.fallback();
      if (tries === 1) await route.fetch();
      await (tries++ < 2 ? route.abort() : route.fallback());
    });

    for (const committed of [false, true]) {
      await button(page, save).click();
      await expect.poll(() => tries).toBe(committed ? 2 : 1);
      await expect(page.getByRole('alert')).toContainText('try again');
      await expect(field).toHaveValue(typed);
      expect((await stored()) === typed).toBe(committed);
    }
    await button(page, save).click();
    await expect(field).toHaveCount(0);
  }
});
