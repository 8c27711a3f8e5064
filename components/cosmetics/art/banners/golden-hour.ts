import type { Drawing, Marks } from '../drawing';
import { across, down } from '../paint';
import { flock, hills, sky, wisp, woods } from '../parts/land';
import { glow, rays } from '../parts/light';
import { palm } from '../parts/plants';
import { circle, dot, line, place, repeat, shape, stretch } from '../pen';

function camel(color: string): Marks {
  return [
    shape(
      'M-11-13C-12-19-8-20-6-23Q-2-28 2-23C4-20 7-18 10-19C13-20 11-27 15-27L20-25.5V-23.5L16-23.5C16-16 12-13 6-12.5Q-2-10-11-13z',
      color,
    ),
    line('M-10-14L-12-7L-14 0M-7-13L-8-6L-5 0M3-13L2-6L0 0M5-14L8-7L8 0', color, 1.6),
    shape(`M-5-24L-3.5-32H-0.5L2-23z${circle(-2, -33.5, 2)}`, color),
  ];
}

export const amberDunes: Drawing = () => [
  {
    marks: [
      sky(['#7A2E7E', 0], ['#E8566B', 0.26], ['#FD9B4A', 0.48], ['#FFE08A', 0.66]),
      glow(252, 88, 150, '#FFE9A8', 0.85, 100),
      dot(252, 84, 45, down('#FFFDEB', '#FFD873')),
      wisp(110, 52, 1.3, '#FFC08A', 0.5),
      wisp(352, 40, 1, '#FFB090', 0.45),
      wisp(178, 76, 0.7, '#FFE3B0', 0.6),
      shape('M52 114L88 78L124 114zM108 114L132 91L156 114z', '#F2935A'),
      shape('M52 114L88 78L80 114zM108 114L132 91L127 114z', '#D66A5A'),
      hills(4, 114, 5, down('#F9A957', '#E8744A')),
      shape('M0 142C80 138 150 110 236 108S350 122 400 116V180H0z', down('#F58A3C', '#A8352F')),
      shape(
        'M0 142C80 138 150 110 226 108C186 118 232 130 190 146S150 170 160 180H0z',
        down('#B8433F', '#7A2444'),
      ),
      [
        [216, 109, 0.86],
        [252, 108.5, 0.92],
        [288, 112, 0.82],
      ].map(([x = 0, y = 0, scale]) => place(x, y, camel('#4A1633'), scale)),
      shape('M120 180C220 170 280 138 344 136Q376 136 400 146V180z', down('#FFC266', '#E0642E')),
      shape('M120 180C220 170 280 138 340 136C310 148 340 160 296 180z', down('#9C3340', '#5A1A3D')),
      line(
        repeat(5, (index) => `M${346 - index * 5} ${146 + index * 7}q12-3 22 1t24 2`).join(''),
        '#A83A2C',
        0.7,
        0.5,
      ),
      shape('M0 150C60 146 120 168 210 180H0z', '#4A1633'),
      place(18, 156, palm('#3B1130'), 0.92),
      place(46, 158, palm('#3B1130'), 0.6, 10),
      flock(2, 312, 66, 4, '#7A2444'),
    ],
  },
];

const ENVELOPE = 'M-5 26C-10 17-23 9-23-5C-23-33 23-33 23-5C23 9 10 17 5 26z';

function balloon(x: number, y: number, scale: number, gores: string[]): string {
  return place(
    x,
    y,
    [
      line('M-5 26L-3 35M5 26L3 35', '#5A2A1E', 0.6),
      shape('M-4 34.5H4L3.2 40.5H-3.2z', across('#5A2A1E', '#B86B35')),
      gores.map((color, index) =>
        stretch(Math.cos((index / gores.length) * 1.5) - index * 0.06, 1, shape(ENVELOPE, color)),
      ),
      shape(
        ENVELOPE,
        across(['#3B1060', 0, 0.5], ['#3B1060', 0.5, 0], ['#FFF3C4', 0.62, 0], ['#FFF3C4', 1, 0.6]),
      ),
      shape('M-6.4 23.6H6.4L4.4 28H-4.4z', '#5A1F3D'),
      glow(0, 29, 9, '#FFE066', 1),
      shape('M0 27Q3 32 0 33Q-3 32 0 27z', '#FFFBE0'),
    ],
    scale,
  );
}

export const balloonRise: Drawing = () => [
  {
    marks: [
      sky(['#5B7FD6', 0], ['#C79AD6', 0.24], ['#FDB08F', 0.46], ['#FFE9A6', 0.68]),
      rays(196, 116, [100, 124, 146, 168, 192, 214, 238, 260], '#FFF6D6', 0.42),
      glow(196, 114, 130, '#FFF3C4', 1, 80),
      dot(196, 112, 19, '#FFFDF0'),
      hills(7, 122, 10, down('#EE9C94', '#FFD3A0')),
      hills(12, 136, 12, down('#CF7590', '#F7B394')),
      woods(3, 153, 11, 11, '#96507F', '#D9858C'),
      woods(9, 178, 9, 21, '#4E2A63'),
    ],
  },
  {
    marks: [
      wisp(80, 44, 1.2, '#FFE6DA', 0.6),
      wisp(330, 104, 1, '#FFF3D6', 0.7),
      wisp(230, 30, 0.8, '#FBD9E6', 0.5),
    ],
    motion: { kind: 'drift', seconds: 22, by: [6, 0] },
  },
  {
    marks: [
      balloon(134, 68, 0.82, ['#0E9F9A', '#FFF3D6', '#0E9F9A']),
      balloon(362, 52, 0.56, ['#7C3AED', '#F9A8D4', '#7C3AED']),
      balloon(168, 104, 0.2, ['#E8788A', '#FFD9B0']),
    ],
    motion: { kind: 'drift', seconds: 9, by: [-1, -6] },
  },
  {
    marks: [
      balloon(58, 76, 0.42, ['#F59E0B', '#FFF3D6', '#EA580C']),
      balloon(214, 56, 0.36, ['#2563EB', '#FFFFFF', '#E11D48']),
      balloon(340, 112, 0.24, ['#D9668F', '#FFD9B0']),
    ],
    motion: { kind: 'drift', seconds: 11, by: [2, 4] },
  },
  {
    marks: balloon(284, 72, 1.45, ['#E11D48', '#FB7A24', '#FFD04A', '#FFF6DC']),
    motion: { kind: 'drift', seconds: 7, by: [0.5, -5] },
  },
];
