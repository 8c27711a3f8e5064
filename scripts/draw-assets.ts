import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { CATEGORY_ART } from '@/constants/category-art';
import { MARK } from '@/constants/mark';
import { PIN_SIZES } from '@/constants/pin-sizes';
import { COLORS } from '@/constants/theme';
import { runScript } from './run-script';

type Size = { width: number; height: number };

const VIOLET = COLORS.light.primary;
const SHADOW =
  '<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"><feDropShadow dx="0" dy="1" stdDeviation="1.3" flood-opacity="0.35"/></filter>';
const DUSK =
  '<linearGradient id="dusk" x2="0" y2="1"><stop stop-color="#7C3AED"/><stop offset="1" stop-color="#4C1D95"/></linearGradient><rect width="64" height="64" fill="url(#dusk)"/>';

function mark(color: string, scale = 1): string {
  const scene = MARK.scene.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  return `<g transform="translate(32 32) scale(${scale}) translate(-32 -32)"><path d="${MARK.pin}" fill="${color}"/>${scene}</g>`;
}

function pin(color: string, glyph: string): string {
  return `<path d="M22 44c-1.5-3-3.5-6-6.5-7.8a16 16 0 1 1 13 0C25.5 38 23.5 41 22 44z" fill="${color}" stroke="#fff" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>
    <path d="${glyph}" transform="translate(12 11.3) scale(0.833)" fill="none" stroke="#fff" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function picture(body: string, box: string, { width, height }: Size, scale = 1): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}" width="${width * scale}" height="${height * scale}">${SHADOW}${body}</svg>`,
    ),
  );
}

async function drawMarker(name: string, body: string, box: string, size: Size): Promise<void> {
  for (const scale of [1, 2, 3]) {
    await picture(body, box, size, scale).toFile(
      `assets/pins/${name.toLowerCase()}${scale > 1 ? `@${scale}x` : ''}.png`,
    );
  }
}

runScript(async () => {
  await mkdir('assets/pins', { recursive: true });
  const square = (body: string, edge = 1024): ReturnType<typeof sharp> =>
    picture(body, '0 0 64 64', { width: edge, height: edge });
  await square(DUSK + mark('#fff', 0.72))
    .removeAlpha()
    .toFile('assets/icon.png');
  await square(mark('#fff', 0.5)).toFile('assets/adaptive-icon.png');
  await square(mark(VIOLET), 512).toFile('assets/splash.png');
  await square(mark(COLORS.dark.primary), 512).toFile('assets/splash-dark.png');

  for (const [category, { light, glyph }] of Object.entries(CATEGORY_ART)) {
    await drawMarker(category, pin(light, glyph), '0 0 44 46', PIN_SIZES.plain);
    await drawMarker(`${category}-selected`, pin(light, glyph), '0 0 44 46', PIN_SIZES.selected);
  }
  const dot = (fill: string, stroke: string): string =>
    `<circle cx="22" cy="22" r="8" fill="${fill}" stroke="${stroke}" stroke-width="3" filter="url(#shadow)"/>`;
  await drawMarker(
    'new',
    `<path d="${MARK.pin}" stroke="#fff" stroke-width="4" filter="url(#shadow)"/>${mark(VIOLET)}`,
    '0 -0.5 64 64',
    PIN_SIZES.pin,
  );
  await drawMarker('corner', dot('#fff', COLORS.light.danger), '0 0 44 44', PIN_SIZES.corner);
  await drawMarker(
    'position',
    `<circle cx="22" cy="22" r="21" fill="#2563EB" opacity="0.2"/>${dot('#2563EB', '#fff')}`,
    '0 0 44 44',
    PIN_SIZES.position,
  );
});
