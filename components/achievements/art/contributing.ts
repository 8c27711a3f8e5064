import { box, disc, oval, rays, sparkle, star } from '../../rewards/outlines';
import {
  cloud,
  CREAM,
  fill,
  glow,
  gull,
  line,
  NIGHT,
  pine,
  type Scene,
  type Shape,
  specks,
  sun,
  turned,
  WHITE,
} from './scene';

function print(paper: string, picture: string): Shape[] {
  return [
    fill(NIGHT, box(30, 28.5, 37, 43, 2), 0.25),
    fill(paper, box(30, 27, 36, 42, 2)),
    fill(picture, box(33.5, 30.5, 29, 28, 0.5)),
  ];
}

export const CONTRIBUTING_SCENES = {
  'flag-planter': {
    sky: ['#7DD3FC', '#F0F9FF'],
    shapes: [
      fill(WHITE, rays(42, 62, 70, 12), 0.3),
      fill(WHITE, cloud(24, 46, 16) + cloud(72, 58, 18)),
      fill('#8FD0A3', 'M0 64c14-6 24-2 40 6s36-10 56-4V96H0z'),
      fill('#45A873', 'M0 88c16-8 24-26 42-26s30 18 54 24V96H0z'),
      fill('#2F8A5E', 'M42 62c18 0 30 18 54 24V96H50c8-12 4-26-8-34z'),
      fill('#6D28D9', 'M42 25c10-5 16 5 29 0l-6 10 6 9c-13 5-19-5-29 0z'),
      fill(CREAM, star(53, 34.5, 5)),
      line('#7A4524', 2.6, 'M42 23v42'),
      fill('#F5BD35', disc(42, 21, 2.8)),
    ],
  },
  'local-guide': {
    sky: ['#FBBF24', CREAM],
    shapes: [
      ...glow(WHITE, 48, 42, 34),
      fill('#8FBF7A', pine(18, 72, 26) + pine(30, 74, 16) + pine(78, 72, 28) + pine(66, 74, 15)),
      fill('#4D8F4A', 'M0 74c28-7 68-7 96 0V96H0z'),
      line('#7A4524', 4.5, 'M48 21v55'),
      fill('#6D28D9', 'M35 25h28l7 5.5-7 5.5H35z'),
      fill('#0F766E', 'M61 39H32l-7 5.5 7 5.5h29z'),
      fill('#EA7317', 'M38 53h21l6 5-6 5H38z'),
      line(WHITE, 1.8, 'M40 30.5h13M57 30.5h4M34 44.5h5M43 44.5h13M43 58h13'),
      line('#2F6B35', 1.3, 'M43 78l-2-5M53 78l2-5M56 78l3-3'),
    ],
  },
  mapmaker: {
    sky: ['#1E3A8A', '#3B82F6'],
    shapes: [
      line(WHITE, 0.6, 'M0 24H96M0 48H96M0 72H96M24 0V96M48 0V96M72 0V96', 0.2),
      fill(CREAM, 'M21 36l18-5 18 5 18-5v35l-18 5-18-5-18 5z'),
      fill('#9BD6A0', 'M21 36l18-5 6 1.7C43 44 32 48 21 48zM75 54v12l-18 5-4-1c3-9 12-15 22-16z'),
      line('#60B8F0', 3, 'M48 35.5c1 10-6 14-3 22s0 6-1 8'),
      fill('#7A4524', 'M39 31l18 5v35l-18-5z', 0.16),
      fill('#7A4524', specks([32, 60], [35.5, 57.5], [39.5, 56.5], [50, 58], [54, 57], [57.5, 55])),
      fill('#EA7317', disc(28, 62.5, 2.4)),
      fill('#6D28D9', 'M60 53c-5-6-10-11-10-18a10 10 0 0 1 20 0c0 7-5 12-10 18z'),
      line(WHITE, 1.2, 'M60 53c-5-6-10-11-10-18a10 10 0 0 1 20 0c0 7-5 12-10 18z'),
      fill('#FDE68A', disc(60, 35, 4.2)),
    ],
  },
  'first-light': {
    sky: ['#312E81', '#8B5CF6', '#FDBA74'],
    shapes: [
      ...glow(CREAM, 48, 42, 30),
      fill('#FCD34D', star(48, 43, 17)),
      line('#FCD34D', 3, star(48, 43, 17)),
      fill(CREAM, star(48, 43, 10)),
      fill(
        WHITE,
        sparkle(24, 36, 3.5) + sparkle(70, 29, 3) + sparkle(73, 53, 2.4) + specks([34, 23], [22, 54]),
      ),
      fill('#5B34B8', 'M0 70c18-10 30-6 46 1s32-10 50-5V96H0z'),
      fill(NIGHT, 'M0 82c28-10 56-8 96-2V96H0z'),
    ],
  },
  stargazer: {
    sky: ['#0B1238', '#1E4FA8', '#38BDF8'],
    shapes: [
      line(WHITE, 0.6, 'M20 42l8-13 13 1 8-12 18 8', 0.5),
      fill(
        '#FDE047',
        star(20, 42, 3) + star(28, 29, 3.5) + star(41, 30, 3) + star(49, 18, 3.5) + star(68, 27, 5.5),
      ),
      fill(WHITE, specks([76, 52], [68, 60], [18, 58], [78, 40])),
      fill('#0B1238', 'M0 82c26-11 70-11 96 0V96H0z'),
      line('#F6CBA0', 2.2, 'M47 56 37 77M47 56l10 21M47 56v22'),
      ...turned(-30, [
        fill('#F5BD35', box(24, 46, 8, 5, 1)),
        fill('#C7D2FE', box(30, 44.5, 14, 8, 1.2)),
        fill(WHITE, box(42, 43, 22, 11, 1.2)),
        fill('#F5BD35', box(62, 41.5, 5, 14, 1.5)),
      ]),
      fill('#F5BD35', disc(47, 56, 3.2)),
    ],
  },
  snapshot: {
    sky: ['#2DD4BF', '#0F766E'],
    shapes: [
      fill(WHITE, rays(48, 51, 70, 12), 0.13),
      fill('#FB923C', box(27, 31, 8, 6, 1.5)),
      fill(CREAM, box(22, 35, 52, 33, 6)),
      fill(CREAM, 'M37 36l4-8h14l4 8z'),
      fill('#7A4524', 'M22 44H74V61H22z'),
      fill(WHITE, disc(48, 52, 13.5)),
      fill(NIGHT, disc(48, 52, 11)),
      fill('#7C3AED', disc(48, 52, 7)),
      fill(WHITE, disc(45, 49, 2.4) + disc(51.5, 55, 1.1), 0.9),
      fill('#F5BD35', box(63, 38, 7, 4, 1)),
      fill(WHITE, sparkle(69, 29, 6)),
    ],
  },
  'full-album': {
    sky: ['#F0ABFC', '#9333EA'],
    shapes: [
      ...turned(-24, print('#EDE9FE', '#38BDF8')),
      ...turned(20, print(CREAM, '#45A873')),
      ...turned(-4, [
        ...print(WHITE, '#FDBA74'),
        fill(CREAM, disc(54, 40, 4.5)),
        fill('#8B5CF6', 'M44 58.5l11-12 7.5 7v5z'),
        fill('#4C1D95', 'M33.5 51l8-9 15 16.5h-23z'),
        line('#A8A29E', 1.3, 'M39 64h18'),
      ]),
      fill(WHITE, sparkle(48, 16.5, 3.5) + sparkle(78, 52, 3) + sparkle(18, 50, 2.5)),
    ],
  },
  'good-eye': {
    sky: ['#0B3440', '#1F8A70'],
    shapes: [
      ...glow(CREAM, 48, 44, 34),
      fill(
        '#9A5B2E',
        'M28 22l11 6c6-2 12-2 18 0l11-6c1 8 1 14 1 26 0 16-8 26-21 26S27 64 27 48c0-12 0-18 1-26z',
      ),
      fill('#F6CBA0', oval(48, 62, 12, 11.5)),
      fill('#6E3D1C', 'M27 50c7 3 9 12 8 20-5-4-8-11-8-20zM69 50c-7 3-9 12-8 20 5-4 8-11 8-20z'),
      line('#C07A43', 1.1, 'M42 60q2 2.5 4 0M50 60q2 2.5 4 0M46 65q2 2.5 4 0'),
      fill(CREAM, disc(39, 41, 10) + disc(57, 41, 10)),
      fill('#F5A623', disc(39, 41, 6.8) + disc(57, 41, 6.8)),
      fill(NIGHT, disc(39, 41, 4.4) + disc(57, 41, 4.4)),
      fill(WHITE, disc(37.3, 39.2, 1.6) + disc(55.3, 39.2, 1.6)),
      fill('#EA7317', 'M48 45l3.2 3.5L48 55l-3.2-6.5z'),
      line('#3F2412', 4, 'M14 76c22-3 46-2 68-4'),
      line('#F5A623', 1.8, 'M41 72v3M44 72v3M52 72v3M55 72v3'),
    ],
  },
  'golden-hour': {
    sky: ['#D9600F', '#FCC63D', CREAM],
    shapes: [
      fill(CREAM, rays(40, 58, 80, 16), 0.25),
      ...sun('#FFFBEB', 40, 57, 13),
      line('#5B2410', 1.2, gull(32, 30, 4) + gull(44, 23, 3)),
      fill('#8A3A6B', 'M0 59H96V96H0z'),
      line('#FDE68A', 2, 'M26 63h28M31 68h19M35 73h11M39 78h4'),
      fill(WHITE, 'M67 34 96 24v20z', 0.45),
      fill(WHITE, 'M63.5 38h7L73 62H61z'),
      fill('#4C1D95', 'M63 43h8l.5 5h-9zM62 53h10l.6 5H61.4z'),
      fill('#FFFBEB', box(64, 31, 6, 6, 0.5)),
      fill(NIGHT, 'M62 31.5l5-5.5 5 5.5z' + box(61.5, 36.5, 11, 2.2, 1)),
      fill(NIGHT, 'M52 72l7-11h16l21-3V96H58z'),
    ],
  },
} satisfies Record<string, Scene>;
