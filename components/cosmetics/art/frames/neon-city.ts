import type { Drawing, Marks } from '../drawing';
import { across, down, globe } from '../paint';
import { band, ring } from '../parts/band';
import { neon, sparkle } from '../parts/light';
import { arc, circle, flip, inked, line, mirrored, place, polar, repeat, shape, through } from '../pen';

const NIGHT = '#1A1038';
const PINK = '#FF3DA6';
const CYAN = '#19D3F5';
const SPECTRUM = [CYAN, '#38A8F8', '#7C7CFA', '#B45CF7', '#E845D8', PINK];
const LEVELS = [3, 6, 10, 6, 12, 8, 4, 9, 11, 6, 10, 4, 8, 12, 7, 10, 5, 3];

function earCup(light: string): Marks {
  return [
    line('M55-26L58-14', '#C9CCE0', 4),
    inked('M53-18h5q11 2 11 13v14q0 11-11 13h-5z', across('#5B4AA8', '#241653'), '#8E7BE8', 0.9),
    inked('M49-23q7 0 7 8v34q0 8-7 8q-8 0-8-10v-30q0-10 8-10z', across('#1A1038', '#4A3A94'), '#8E7BE8', 0.9),
    line('M46-16v12', '#FFFFFF', 1.4, 0.35),
    neon('M62-8v20', light, 2.8),
  ];
}

export const nightMix: Drawing = () => [
  {
    marks: [
      LEVELS.map((level, index) =>
        line(
          through([polar(235 - index * 6.47, 56), polar(235 - index * 6.47, 56 + level)]),
          SPECTRUM[Math.floor(index / 3)] ?? PINK,
          3.8,
        ),
      ),
      band(across(...SPECTRUM), NIGHT, 4),
      line(arc(-66, 66, 59.5), '#8E7BE8', 10.6),
      line(arc(-66, 66, 59.5), down('#54429F', '#241653'), 9),
      line(arc(-32, 32, 53), '#8E7BE8', 9.4),
      line(arc(-32, 32, 53), NIGHT, 8),
      neon(arc(-54, 54, 60.5), across(...SPECTRUM), 2.4),
      earCup(PINK),
      flip(earCup(CYAN)),
      place(
        57,
        -53,
        [
          shape(circle(-5, 6, 3.4, 2.7) + circle(5.5, 4, 3.4, 2.7), PINK),
          inked('M-2.4 6V-8L8-10V4V-7L-2.4-5', PINK, PINK, 1.6),
        ],
        1,
        10,
      ),
      place(-58, -54, [shape(circle(-2.6, 6, 3.4, 2.7), CYAN), line('M0 6V-8Q2-4 6-3', CYAN, 1.8)], 1, -12),
    ],
  },
];

const EAR = 'M14-51Q30-65 52-65Q57-46 47-25';

export const alleyCat: Drawing = () => [
  {
    marks: neon('M34 42C46 62 66 60 63 45C62 38 56 38 56 43', '#B45CF7', 3.6),
    motion: { kind: 'sway', seconds: 2.2, degrees: 12, pivot: [74, 80] },
  },
  {
    marks: [
      mirrored(inked(`${EAR}A53 53 0 0 0 14-51z`, down('#3B1670', NIGHT), NIGHT, 6)),
      ring(52, NIGHT, 8.5),
      neon(circle(0, 0, 52), down(PINK, '#B45CF7', CYAN), 3.4),
      mirrored(neon(EAR, PINK, 2.8)),
      mirrored(inked('M0 53L15 45Q19 53 15 61z', across('#B0126B', PINK), '#6B0A42')),
      inked(circle(0, 57, 7.5), globe('#FFFBD1', '#FBBF24', '#B45309'), '#7A3A08'),
      line('M-7 55H7M0 60V64', '#7A3A08', 1.3),
    ],
  },
  {
    marks: mirrored([
      neon('M31-50Q38-56 45-57Q47-49 44-41', CYAN, 2.2),
      neon(
        repeat(3, (index) => `M42 ${10 + index * 7}L${66 - index * 1.5} ${2 + index * 13}`).join(''),
        CYAN,
        2,
      ),
    ]),
    motion: { kind: 'flicker', seconds: 3.6 },
  },
  {
    marks: [sparkle(-57, 52, 7, PINK), sparkle(-45, 62, 3.5, CYAN), sparkle(0, -64, 5, '#FBBF24')],
    motion: { kind: 'twinkle', seconds: 2 },
  },
];
