import type { Drawing, Marks } from '../drawing';
import { down, globe, slant } from '../paint';
import { band, ring } from '../parts/band';
import { firefly, glow, sparkle } from '../parts/light';
import { leaf } from '../parts/plants';
import { around, circle, dot, flip, inked, line, mirrored, place, polar, repeat, shape } from '../pen';

function bee(): Marks {
  return [
    inked('M0-4C-9-16 1-19 2-5C5-18 14-12 3-4z', '#EAF8FF', '#5B9BC4', 0.8),
    inked('M9-1l4 1.4L9 2z', '#3B2208', '#3B2208'),
    inked(circle(0, 0, 9.5, 6.8), down('#FEF08A', '#F5A50B'), '#3B2208', 1.1),
    line('M-1-5.6Q1 0-1 5.6M4.4-4.8Q6.2 0 4.4 4.8', '#3B2208', 2.5),
    dot(-5.6, -1.2, 1.2, '#3B2208'),
    dot(-4.4, 2, 1.3, '#FB7185', 0.8),
  ];
}

export const sunflower: Drawing = () => {
  const petal = (tip: string, base: string): Marks => [
    inked('M-4 0C-9-7-5-14 0-19C5-14 9-7 4 0z', down(tip, base), '#B45309', 0.7),
    line('M-1.4-1Q-2.2-7-1-11M1.6-1Q2.4-5 1.8-8', '#C2610A', 0.6, 0.55),
  ];
  const seeds = repeat(72, (index) => circle(...polar(index * 5, index % 2 ? 49 : 51.6), 0.85));
  return [
    {
      marks: [
        mirrored([around(128, 54, leaf(), 1.5, -8), around(143, 54, leaf(), 1.3, 10)]),
        repeat(22, (index) => around((index + 0.5) * (360 / 22), 50, petal('#FBAF1C', '#C2410C'))),
        repeat(22, (index) =>
          around(
            index * (360 / 22),
            50,
            petal('#FFF176', '#F9A90F'),
            0.9 + (index % 3) * 0.04,
            ((index % 4) - 1.5) * 3,
          ),
        ),
        ring(50.3, slant('#7C3F12', '#3B1A06'), 6.5),
        shape(seeds.join(''), '#E09A3A'),
        place(51, -51, bee(), 1.2, -18),
      ],
    },
  ];
};

const FIRE: [tip: string, base: string, scale: number][] = [
  ['#FF5A2B', '#9F1239', 1],
  ['#FFC53D', '#EA4A0C', 0.74],
  ['#FFFBD1', '#FBAA1C', 0.46],
];

/** A feather of flame, in three heats. */
function plume(): Marks {
  const outline = 'M0 2C-8-6-7-17-2-25C1-30 2-35 0-41C8-35 10-25 8-15C7-7 5-2 0 2z';
  return FIRE.map(([tip, base, scale]) =>
    place(
      0,
      0,
      scale === 1 ? inked(outline, down(tip, base), '#881337', 0.7) : shape(outline, down(tip, base)),
      scale,
    ),
  );
}

function wing(): Marks {
  const feathers: [degrees: number, scale: number, heading: number][] = [
    [52, 0.86, 8],
    [60, 1.1, 20],
    [70, 1.04, 26],
    [82, 0.84, 27],
    [95, 0.76, 30],
    [108, 0.72, 39],
    [121, 0.72, 52],
    [134, 0.68, 66],
    [147, 0.58, 78],
  ];
  return feathers.map(([degrees, scale, heading]) =>
    place(...polar(degrees, 51), flip(plume()), scale, heading),
  );
}

function phoenixHead(): Marks {
  return [
    [-104, -84, -64].map((degrees, index) => place(0, -57, plume(), 0.66 - index * 0.1, degrees)),
    inked(
      'M-12-46C-6-49-8-54-6-59C-3-66 7-66 10-59L9-54C5-53 6-49 12-46Q6-45 5-41Q2-43 0-37Q-2-43-5-41Q-6-45-12-46z',
      down('#FFF3A3', '#FB9A1C', '#E2361B'),
      '#881337',
      0.9,
    ),
    inked('M9-60Q17-60 17-52Q14-55 8.5-54.5z', '#FEF3C7', '#881337', 0.8),
    shape('M1-60.5Q5-61 6.5-57.5Q2.5-56.5 1-60.5z', '#4C0519'),
  ];
}

export const phoenix: Drawing = () => [
  { marks: mirrored(glow(48, -36, 22, '#FB923C', 0.6, 32)), motion: { kind: 'twinkle', seconds: 2.4 } },
  { marks: wing(), motion: { kind: 'sway', seconds: 2.4, degrees: -3, pivot: [66, 80] } },
  { marks: flip(wing()), motion: { kind: 'sway', seconds: 2.4, degrees: 3, pivot: [34, 80] } },
  {
    marks: [
      mirrored([place(3, 55, flip(plume()), 1.05, 100), place(1, 54, flip(plume()), 0.58, 124)]),
      band(down('#FFF3A3', '#F9A61C', '#E2531B'), '#881337', 5.5),
      place(0, 15, phoenixHead(), 1.22),
      inked('M0 41L10 53L0 68L-10 53z', down('#FEF3C7', '#E08A0B'), '#881337', 0.9),
      shape('M0 45.5L6.2 53L0 62.5L-6.2 53z', globe('#FF9AA8', '#E11D48', '#70102D')),
      sparkle(-1.5, 51, 3.5),
    ],
  },
  {
    marks: [
      firefly(-27, -58, 1.4, '#FB923C'),
      firefly(60, 42, 1.2, '#FB923C'),
      firefly(-62, 32, 1, '#F97316'),
    ],
    motion: { kind: 'pass', seconds: 2.2, by: [0, -6] },
  },
  {
    marks: [
      firefly(27, -59, 1.2, '#F97316'),
      firefly(-54, 50, 1.4, '#FB923C'),
      firefly(64, -56, 1, '#FB923C'),
    ],
    motion: { kind: 'pass', seconds: 3.1, by: [0, -6] },
  },
];
