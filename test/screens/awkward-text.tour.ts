import { HOUR } from '@/domain/time';
import { capture } from '../support/capture';
import { button, expect, test } from '../support/journey';

const NAME = '<img src=x onerror=alert(1)> نور الهدى 🌲';
const SPOT = `<b>${'W'.repeat(34)}</b> מקום שקט ליד הנהר`;
const NOTE = `<script>alert(1)</script> مساء جميل على ضفة النهر ${'long'.repeat(30)}`;

/** Text that runs off the side of the screen, leaving out strips that scroll that way. */
function overflowing() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]') && !scrollsSideways(element),
    )
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

test('markup, right-to-left and unbroken text stay text and stay on the screen', async ({ open, world }) => {
  const [member, friend] = await Promise.all([
    world.member({ displayName: NAME }),
    world.member({ displayName: 'W'.repeat(40) }),
  ]);
  await world.befriend(member, friend);
  const spot = await member.addSpot({ name: SPOT, description: NOTE });
  await friend.checkIn(spot, {
    note: NOTE,
    strainText: NAME,
    visibility: 'public',
    taggedUserIds: [member.id],
  });
  await member.checkIn(spot, { note: NOTE, strainText: 'W'.repeat(60), taggedUserIds: [friend.id] });
  await world.advance(HOUR);

  const page = await open({ as: member, at: spot, path: `/spot/${spot.id}` });
  const look = async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capture(page, `awkward-${name}`);
    expect(await page.evaluate(overflowing)).toEqual([]);
    await expect(page.locator('#root :is(script, b, img[src=x])')).toHaveCount(0);
  };
  await look('spot', SPOT);
  await button(page, 'Back').click();
  for (const [tab, text] of [
    ['Feed', NOTE],
    ['Leaderboard', NAME],
    ['Profile', NAME],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await look(tab.toLowerCase(), text);
  }
});
