import type { Marks } from '../drawing';
import { across, down, globe } from '../paint';
import {
  around,
  circle,
  dot,
  inked,
  line,
  place,
  repeat,
  scatter,
  shape,
  taper,
  through,
  type XY,
} from '../pen';

// A plant stands on the origin, unless it is given a place.

export type Tones = [light: string, dark: string, edge: string];

export const GREEN: Tones = ['#A3E635', '#22A045', '#14602E'];

export function leaf([light, dark, edge]: Tones = GREEN): Marks {
  return [
    inked('M0 0C-9-3-8-13 0-20C8-13 9-3 0 0z', down(light, dark), edge, 0.9),
    shape('M0 0V-20C8-13 9-3 0 0z', edge, 0.16),
    line('M0 0V-15M0-5l-3.4-3M0-5l3.4-3M0-9.5l-2.4-2.5M0-9.5l2.4-2.5', edge, 0.6, 0.7),
  ];
}

export function blossom([light, dark, edge]: Tones, heart = '#FBBF24'): Marks {
  const petal = inked('M0 0C-6-4-5-10 0-10C5-10 6-4 0 0z', down(light, dark), edge, 0.8);
  return [
    repeat(5, (index) => around(index * 72, 0, petal)),
    dot(0, 0, 2.6, heart),
    dot(-0.7, -0.7, 0.9, '#FFFFFF', 0.8),
  ];
}

export function toadstool(
  [light, dark, edge]: Tones,
  stem: [string, string] = ['#FFFBEB', '#DDBE94'],
): Marks {
  return [
    inked('M-3-15C-3-9-5.5-4-4.5-1Q0 2 4.5-1C5.5-5 3-9 3-15z', across(...stem), edge, 0.7),
    inked(circle(0, -14, 12, 2.8), stem[1], edge, 0.7),
    inked(
      'M-13.5-15C-13-30 13-30 13.5-15Q13-13 10-14.2Q0-16.5-10-14.2Q-13-13-13.5-15z',
      globe(light, dark),
      edge,
      0.8,
    ),
    shape(
      circle(-6, -21, 2.3, 1.9) +
        circle(2, -23, 2, 1.4) +
        circle(8, -18.5, 1.9) +
        circle(0, -18.3, 1.3) +
        circle(-10.3, -16.8, 1),
      '#FFFFFF',
      0.92,
    ),
  ];
}

export function lilyPad(): Marks {
  return [
    inked(
      'M0 0L11 4.5C2 9-16 7-16 0C-16-8 16-8 16 0Q16 1.4 15 2.2z',
      down('#86E063', '#1F9D4D'),
      '#14602E',
      0.9,
    ),
    line('M0 0L-12-1M0 0L-7 4.5M0 0L-4-4.5M0 0L7-4M0 0L2 5', '#14602E', 0.5, 0.55),
  ];
}

export function lotus(): Marks {
  const petal = (tip: string): string =>
    inked('M0 0C-7-4-6-12 0-18C6-12 7-4 0 0z', down(tip, '#FFF1F6'), '#BE2A6B', 0.8);
  return [
    [-78, 78, -24, 24].map((degrees) => place(0, 0, petal('#F0569B'), 1, degrees)),
    [-50, 50, 0].map((degrees) => place(0, 1, petal('#F98CBD'), 0.94, degrees)),
  ];
}

export function cattail(stalk: string, head: string): Marks {
  return [line('M0 0V-47', stalk, 1.3), line('M0-29V-40', head, 4.6)];
}

export function fern(color: string): string {
  const fronds = repeat(9, (_, share) => {
    const [x, y, reach] = [share * share * 14, -6 - share * 34, 12 - share * 9];
    return [-1, 1]
      .map((side) =>
        taper([x, y], [x + side * reach * 0.6, y - 4], [x + side * reach, y - 3 + side * share * 3], 3.4),
      )
      .join('');
  });
  return shape(taper([0, 0], [-1, -26], [17, -44], 1.8) + fronds.join(''), color);
}

export function grass(seed: number, [from, to]: XY, y: number, height: number, color: string): string {
  const blades = scatter(seed, Math.round((to - from) / 3), (between) => {
    const [x, tall, lean] = [between(from, to), between(0.4, 1) * height, between(-0.35, 0.35) * height];
    return taper([x, y], [x, y - tall * 0.7], [x + lean, y - tall], 2);
  });
  return shape(blades.join(''), color);
}

/** Path data for a fir. Small ones get fewer boughs. */
export function fir(x: number, y: number, height: number): string {
  const boughs = Math.min(10, 2 + Math.round(height / 11));
  const side = (sign: number): XY[] =>
    repeat(boughs, (index): XY[] => {
      const depth = (index + 1) / boughs;
      const reach = sign * height * (0.03 + 0.2 * depth) * (1 + 0.14 * Math.sin(x + index * 2.3 + sign));
      const level = y - height * (1 - depth * 0.92);
      return [
        [x + reach, level],
        [x + reach * (depth < 1 ? 0.42 : 0.1), level - height * 0.018],
      ];
    }).flat();
  return `${through([[x, y - height], ...side(1), [x + height * 0.02, y + 3], [x - height * 0.02, y + 3], ...side(-1).reverse()])}z`;
}

export function palm(color: string): Marks {
  const fronds: [XY, XY][] = [
    [
      [-18, -14],
      [-34, 4],
    ],
    [
      [-16, -2],
      [-25, 19],
    ],
    [
      [-10, -20],
      [-26, -17],
    ],
    [
      [2, -20],
      [15, -24],
    ],
    [
      [18, -17],
      [35, -4],
    ],
    [
      [19, -4],
      [29, 16],
    ],
    [
      [8, 4],
      [10, 22],
    ],
  ];
  return [
    shape(taper([0, 0], [-2, -56], [13, -96], 7), color),
    place(11, -88, shape(fronds.map(([bend, tip]) => taper([0, 0], bend, tip, 7)).join(''), color)),
  ];
}
