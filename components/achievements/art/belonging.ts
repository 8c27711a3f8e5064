import { disc, oval, rays, sparkle } from '../../rewards/outlines';
import { CREAM, fill, glow, line, NIGHT, pine, type Scene, type Shape, specks, sun, WHITE } from './scene';

/** Perched on the branch. It looks right when `facing` is 1, and left when it is -1. */
function songbird(x: number, facing: 1 | -1, coat: string, wing: string): Shape[] {
  const at = (ahead: number): number => x + ahead * facing;
  return [
    line('#5B3420', 1.2, `M${at(-1)} 60v6M${at(3)} 60v6`),
    fill(wing, `M${at(-6)} 52 ${at(-19)} 62 ${at(-15)} 65 ${at(-2)} 60z`),
    fill('#F59E0B', `M${at(9)} 39 ${at(14)} 41.5 ${at(9)} 44z`),
    fill(coat, disc(x, 52, 10.5) + disc(at(3), 42, 7.5)),
    fill(CREAM, oval(at(4), 54, 5.5, 6.5)),
    fill(wing, `M${at(1)} 49Q${at(2)} 60 ${at(-11)} 58Q${at(-9)} 46 ${at(1)} 49z`),
    fill(WHITE, disc(at(5.5), 40.5, 2.2)),
    fill(NIGHT, disc(at(6), 40.5, 1.3)),
  ];
}

export const BELONGING_SCENES = {
  'good-company': {
    sky: ['#F9A8D4', '#FED7AA'],
    shapes: [
      ...sun('#FFF7ED', 48, 44, 21),
      line('#7A4524', 3.2, 'M6 69c26-4 56-4 84 0'),
      fill('#45A873', 'M48 68c6 1 9 5 9 11-6-1-9-5-9-11zM44 68c0 5-3 9-9 9 0-5 3-9 9-9z'),
      ...songbird(33, 1, '#8B5CF6', '#5B21B6'),
      ...songbird(63, -1, '#14B8A6', '#0F766E'),
      line('#9D3C8C', 1.2, 'M46 29v-8l6-1.5v8'),
      fill('#9D3C8C', disc(44.4, 29, 2.1) + disc(50.4, 27.5, 2.1)),
    ],
  },
  campfire: {
    sky: ['#0F0A2E', '#5B21B6'],
    shapes: [
      fill(WHITE, specks([28, 26], [66, 22], [42, 16], [74, 34])),
      ...glow('#FB923C', 48, 54, 31),
      fill(NIGHT, pine(17, 70, 32) + pine(79, 70, 30)),
      fill(NIGHT, 'M0 70c28-4 68-4 96 0V96H0z'),
      fill('#FB923C', oval(48, 74, 26, 6), 0.25),
      fill(
        '#F97316',
        'M47 24c9 6 11 14 10 20 2-1 3-3 4-6 8 14 3 30-13 30S29 54 36 43c1 2 2 4 4 4-2-9 7-13 7-23z',
      ),
      fill('#FCD34D', 'M49 41c1 7 9 11 9 18 0 6-5 9-10 9s-10-4-9-11l4 2c-1-8 3-12 6-18z'),
      fill('#FFFBEB', 'M48 55c3 4 5 6 5 9a5 4.5 0 0 1-10 0c0-3 3-5 5-9z'),
      line('#7A4524', 5.5, 'M33 67l30 8'),
      line('#A9652F', 5.5, 'M63 67l-30 8'),
      fill('#F6CBA0', disc(33, 75, 2) + disc(63, 75, 2)),
      fill('#FDE047', specks([38, 33], [58, 29], [54, 22])),
    ],
  },
  'matching-set': {
    sky: ['#4C1D95', NIGHT],
    shapes: [
      fill('#A78BFA', rays(48, 48, 70, 12), 0.2),
      ...glow('#67E8F9', 48, 48, 32),
      fill('#67E8F9', 'M35 30h26l12 14-25 29-25-29z'),
      fill('#CFFAFE', 'M35 30l3 14H23zM48 30l10 14H38z'),
      fill('#22C3E0', 'M61 30l12 14H58zM38 44h20L48 73z'),
      fill('#0E8FB5', 'M58 44h15L48 73z'),
      line(WHITE, 1, 'M35 30h26l12 14-25 29-25-29zM23 44h50', 0.8),
      fill(WHITE, sparkle(63, 30, 7)),
      fill('#FDE047', sparkle(27, 63, 4.5) + sparkle(69, 64, 3.5) + sparkle(43, 20, 3.5)),
    ],
  },
} satisfies Record<string, Scene>;
