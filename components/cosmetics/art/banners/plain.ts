import type { Drawing } from '../drawing';
import { down } from '../paint';
import { hills, sky } from '../parts/land';
import { glow } from '../parts/light';
import { dot } from '../pen';

/** Bare hills in the app's own violet: the banner that everyone starts with. */
function highGround(heavens: string[], ridges: [top: string, foot: string][]): Drawing {
  return () => [
    {
      marks: [
        sky(...heavens),
        glow(292, 100, 150, '#FDA474', 0.7, 90),
        [58, 42].map((radius) => dot(292, 94, radius, '#FFEBD1', 0.16)),
        dot(292, 94, 27, down('#FFFCF2', '#FFD9A8')),
        ridges.map((tones, index) => hills(index * 3 + 2, 106 + index * 18, 15 - index, down(...tones))),
      ],
    },
  ];
}

export const plainByDay = highGround(
  ['#C9BCFD', '#E6D9FE', '#FDE1DC', '#FDE1DC'],
  [
    ['#C7AEF7', '#E4D2FA'],
    ['#A98BF5', '#C8B2FA'],
    ['#8B63F0', '#A585F6'],
    ['#6D35DC', '#5B21B6'],
  ],
);

export const plainByNight = highGround(
  ['#1A1240', '#3B2280', '#A8578F', '#A8578F'],
  [
    ['#6440B0', '#8450B0'],
    ['#4A2A98', '#5E36A4'],
    ['#341B76', '#422388'],
    ['#21104F', '#170B38'],
  ],
);
