import type { Drawing, Marks } from '../drawing';
import { down, globe, slant } from '../paint';
import { band, ring } from '../parts/band';
import { cattail, lilyPad, lotus } from '../parts/plants';
import { bubble } from '../parts/water';
import {
  arc,
  around,
  circle,
  dot,
  inked,
  line,
  mirrored,
  oval,
  place,
  polar,
  repeat,
  shape,
  taper,
  through,
  type XY,
} from '../pen';

const FROG_INK = '#1B5E20';

function frog(): Marks {
  const skin = down('#B5F05A', '#4CB838');
  return [
    inked(
      'M-26-44C-29-50-26-55-23-57C-26-72-5-73-5-61H5C5-73 26-72 23-57C26-55 29-50 26-44C20-35-20-35-26-44z',
      skin,
      FROG_INK,
      1.2,
    ),
    shape('M-19-41.5Q0-47 19-41.5C10-36.8-10-36.8-19-41.5z', '#F1FCC8'),
    mirrored([
      dot(14, -60.5, 6.2, '#FFFFFF'),
      dot(13.4, -60, 4, '#16240F'),
      oval(20, -49, 3.6, 2.3, '#FB7185', 0.8),
      inked(
        'M26-43C30-49 39-45 39-39Q41-33 36.5-33.5Q35-29 31.5-33Q26-31 27-36Q23-38 26-43z',
        skin,
        FROG_INK,
        1.1,
      ),
    ]),
    shape(circle(12, -61.8, 1.5) + circle(-14.8, -61.8, 1.5), '#FFFFFF'),
    line('M-9-51Q0-43.5 9-51', FROG_INK, 1.5),
  ];
}

export const pondPal: Drawing = () => [
  {
    marks: [
      inked(
        taper([-48, 52], [-66, 30], [-68, 12], 6) +
          taper([46, 52], [62, 38], [66, 18], 6) +
          taper([48, 50], [58, 26], [58, 4], 5),
        '#5CBF3A',
        FROG_INK,
        0.7,
      ),
      place(-52, 46, cattail('#3F8F2A', '#96531F'), 1.3, -9),
      band(down('#8CEBF7', '#1FA5E0', '#1673C9'), '#0C4F86'),
      frog(),
      place(-40, 54, lilyPad(), 1.45, 10),
      place(2, 59, lilyPad(), 1, -4),
      place(41, 57, lilyPad(), 1.55, -8),
      place(41, 56, lotus(), 1.25, -4),
      bubble(58, -38, 4.5),
      bubble(63, -52, 2.8),
      bubble(-56, -42, 3.2),
    ],
  },
];

/** A koi swimming clockwise, with its nose at the top of the ring. */
function carp(body: string, patch: string, fin: string, edge: string): Marks {
  const girth = (along: number): number => 1.6 * along + 10.5 * Math.sin(Math.PI * along ** 0.52) ** 0.85;
  // `along` runs from nose to tail, and `side` from the inner flank (-1) to the outer (1).
  const on = (along: number, side: number): XY =>
    polar(-along * 84, 55 + side * girth(Math.min(along, 0.999)));
  const outline = repeat(61, (_, share) => on((1 - Math.cos(share * 2 * Math.PI)) / 2, share < 0.5 ? 1 : -1));
  const blotch = (along: number, length: number, side: number): string =>
    `${through(
      repeat(24, (index) => {
        const [x, y] = polar(index * 15, 1 + 0.16 * Math.sin(index * 1.05 + along * 20));
        return on(along + x * length, Math.max(-0.96, Math.min(0.96, side + y * 0.85)));
      }),
    )}z`;
  const flipper = [
    inked('M2 0C2-7-4-13-13-12C-11-9-12-4-5 1z', slant('#FFFFFF', fin), edge, 0.7),
    line('M-1-1L-9-9M-3 0L-9-5', edge, 0.4, 0.6),
  ];
  const tail = [
    inked(
      'M3-2C-6-4-12-14-27-12C-22-8-21-3-16 0C-22 4-23 10-27 15C-12 15-6 4 3 2z',
      slant('#FFFFFF', fin),
      edge,
      0.8,
    ),
    line('M0-1Q-10-4-20-9M0 1Q-10 5-20 11M0 0H-12', edge, 0.5, 0.55),
  ];
  return [
    around(-24, 62, flipper, 0.66),
    around(-28, 47, flipper, 0.8, -92),
    around(-56, 60, flipper, 0.55),
    around(-82, 55, tail, 1, -8),
    inked(`${through(outline)}z`, body, edge, 1),
    shape(blotch(0.15, 0.06, 0) + blotch(0.42, 0.12, 0.35) + blotch(0.72, 0.08, -0.3), patch),
    line(arc(-54, -27, 55), edge, 1, 0.45),
    line(arc(-40, -16, 61.5), '#FFFFFF', 1.2, 0.6),
    [-0.68, 0.68].map((side) => dot(...on(0.075, side), 1.4, '#1C1917')),
  ];
}

export const koi: Drawing = () => [
  { marks: [ring(56, '#22D3EE', 18, 0.16), band(slant('#3DDBD9', '#0E8FC9', '#1E4FB8'), '#123F80', 11)] },
  {
    marks: [
      line(
        repeat(9, (index) => arc(index * 40, index * 40 + 17, 51.5 + (index % 3) * 2.6)).join(''),
        '#E0FBFF',
        1,
        0.7,
      ),
      bubble(...polar(88, 65), 3),
      bubble(...polar(97, 64), 1.8),
      bubble(...polar(272, 65), 2.6),
    ],
    motion: { kind: 'spin', seconds: 30 },
  },
  {
    marks: [
      place(0, 0, carp('#FFFDF8', '#F0411F', '#FFB59B', '#8A2A12'), 1, 62),
      place(0, 0, carp(globe('#FFE27A', '#F9930F'), '#2B2330', '#FCC549', '#7A3A08'), 1, 242),
    ],
    motion: { kind: 'spin', seconds: 14 },
  },
  {
    marks: [
      place(51, 58, lilyPad(), 1.1, -10),
      place(51, 57, lotus(), 0.9, -6),
      place(-54, -55, lilyPad(), 0.85, -30),
    ],
  },
];
