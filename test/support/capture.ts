import { AxeBuilder } from '@axe-core/playwright';
import sharp from 'sharp';
import { expect } from './journey';

const FOLDER = '.local/screenshots';
const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { variant: 'light', colorScheme: 'light', size: PHONE, left: 10 },
  { variant: 'dark', colorScheme: 'dark', size: PHONE, left: 410 },
  { variant: 'narrow', colorScheme: 'light', size: { width: 320, height: 640 }, left: 810 },
  { variant: 'large-text', colorScheme: 'light', size: PHONE, left: 1140, textScale: 1.35 },
];

/** Runs in the page. Like a phone's text size setting, it leaves icons and drawings alone. */
function scaleText(scale) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    `:is(input, textarea, [dir=auto]):not([aria-hidden=true], [aria-hidden=true] *, [dir=auto] *, .maplibregl-map *) { zoom: ${scale} }`,
  );
  document.adoptedStyleSheets = scale ? [sheet] : [];
}

async function show(page, { colorScheme, size, textScale }) {
  await page.evaluate(scaleText, textScale);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  // The map and sheets redraw over a few frames and give no signal when they are done.
  await page.waitForTimeout((await page.locator('canvas:visible').count()) > 0 ? 1200 : 350);
}

function isCutOff(element) {
  return new Promise((resolve) =>
    new IntersectionObserver(([{ intersectionRatio }]) =>
      resolve(intersectionRatio > 0 && intersectionRatio < 0.9),
    ).observe(element),
  );
}

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = [];
  for (const { id, nodes } of violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  )) {
    for (const { target, any, html } of nodes) {
      // For text that the edge of a list cuts through, axe takes the colour beyond that edge as its background.
      if (id === 'color-contrast' && (await page.locator(target[0]).first().evaluate(isCutOff))) continue;
      found.push(`${id}: ${any[0]?.message ?? ''} ${html.slice(0, 240)}`);
    }
  }
  return found;
}

/** Checks the screen with axe, and saves it light, dark, 320 wide and in large text, singly and side by side. */
export async function capture(page, name) {
  await expect(page.locator('[data-testid=skeleton]:visible')).toHaveCount(0);
  const shots = [];
  for (const view of VARIANTS) {
    await show(page, view);
    shots.push({
      input: await page.screenshot({ path: `${FOLDER}/${view.variant}/${name}.png`, scale: 'css' }),
      left: view.left,
      top: 10,
    });
    if (view.size !== PHONE || view.textScale) continue;
    expect.soft(await seriousFindings(page), `axe on ${name}, ${view.variant}`).toEqual([]);
  }
  await sharp({ create: { width: 1540, height: 864, channels: 3, background: '#888888' } })
    .composite(shots)
    .toFile(`${FOLDER}/${name}.png`);
  await show(page, VARIANTS[0]);
}
