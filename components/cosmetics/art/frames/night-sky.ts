import type { Drawing, Marks } from '../drawing';
import { across, down, globe, slant } from '../paint';
import { band } from '../parts/band';
import { CLOUD } from '../parts/land';
import { goldStar, sparkle } from '../parts/light';
import { ringedPlanet } from '../parts/planet';
import {
  arc,
  around,
  circle,
  inked,
  line,
  place,
  polar,
  repeat,
  scatter,
  shape,
  through,
  type XY,
} from '../pen';

export const crescent: Drawing = () => {
  const cloud = (shade: string): string => inked(CLOUD, down('#FFFFFF', shade), '#7C6BD0', 1.1);
  return [
    {
      marks: [
        band(down('#4338CA', '#8B5CF6'), '#26206B', 4.5),
        inked(
          'M22-62A64 64 0 1 0 52 36A53.5 53.5 0 0 1-42-16A53 53 0 0 1 22-62z',
          slant('#FFFBD6', '#FCD34D', '#F0940F'),
          '#B4690A',
          1.1,
        ),
        shape(
          circle(-55, -14, 3.6, 4.6) +
            circle(-42, -38, 2.8) +
            circle(-58, 4, 2) +
            circle(-50, 19, 3.8) +
            circle(-27, -51, 1.7) +
            circle(-50, -26, 1.4),
          '#D9860B',
          0.45,
        ),
        line('M-61-16A58 58 0 0 1-30-53', '#FFFFFF', 1.4, 0.75),
        line('M21-61V-50', '#C77706', 0.9),
        goldStar(21, -44, 7.5),
        goldStar(50, -46, 12, 14),
        goldStar(59, -18, 7, -12),
        sparkle(38, -63, 4.5, '#A78BFA'),
        sparkle(63, 4, 4, '#A78BFA'),
        sparkle(-58, -56, 5, '#FBBF24'),
        place(-38, 60, cloud('#C4B5FD'), 0.9),
        place(43, 56, cloud('#C4B5FD'), 0.85),
        place(8, 68, cloud('#DDD6FE'), 1.08),
      ],
    },
  ];
};

/** A world with the trail that it leaves as it goes round clockwise. */
function orbiting(degrees: number, radius: number, trail: string, world: Marks): Marks {
  return [
    repeat(5, (index) =>
      line(arc(degrees - 20 - index * 11, degrees, radius), trail, 2.8 - index * 0.4, 0.3),
    ),
    around(degrees, radius, world),
  ];
}

/** The ring of a planet, seen at a slant: widest where it passes in front, and gone behind the avatar. */
function sash(width: number): string {
  const edge = (side: number): XY[] =>
    repeat(61, (_, share) => {
      const [x, y] = polar(32 + share * 296, 1);
      const swell = (side * width * (0.45 + 0.55 * Math.sin(share * Math.PI))) / 2;
      return [x * (76 + swell * 1.5), y * (42 + swell)];
    });
  return `${through([...edge(1), ...edge(-1).reverse()])}z`;
}

function nebulaArm(color: string): string {
  return shape('M-30-42C-22-66 16-76 42-54C24-64 10-60 4-53z', across([color, 0, 0.95], [color, 1, 0.25]));
}

export const orbit: Drawing = () => [
  {
    marks: ['#7C3AED', '#EC4899', '#22B8F0'].map((color, turn) =>
      repeat(3, (index) => around(index * 120 + turn * 40, 0, nebulaArm(color))),
    ),
    motion: { kind: 'spin', seconds: 26, backwards: true },
  },
  {
    marks: [
      band(slant('#22D3EE', '#4F3BE0', '#2E1A87', '#C026D3', '#FB7185'), '#F3C752', 9),
      shape(
        scatter(3, 54, (between, index) =>
          circle(...polar(index * 6.7, between(50, 56.5)), between(0.3, 0.8)),
        ).join(''),
        '#FFFFFF',
      ),
      place(
        0,
        0,
        [
          inked(sash(6), across('#F0A21C', '#FFF6CF', '#F7C23E', '#FFF6CF', '#E08A0B'), '#8A4B08', 0.7),
          shape(sash(0.9), '#A65A0A', 0.6),
        ],
        1,
        -38,
      ),
    ],
  },
  {
    marks: [
      sparkle(56, 53, 12, '#FBBF24'),
      sparkle(56, 53, 5),
      sparkle(-59, -58, 7, '#F472B6'),
      sparkle(-48, -65, 3.5, '#A78BFA'),
      sparkle(45, 64, 4, '#22D3EE'),
    ],
    motion: { kind: 'twinkle', seconds: 2.6 },
  },
  {
    marks: orbiting(24, 61, '#F9A8D4', [
      inked(circle(0, 0, 8), globe('#FFE4F1', '#F472B6', '#86198F'), '#5B1466', 0.7),
      shape(circle(-2, -1.4, 1.9) + circle(3, 2.6, 1.3), '#86198F', 0.4),
    ]),
    motion: { kind: 'spin', seconds: 7 },
  },
  {
    marks: orbiting(
      166,
      57,
      '#A5F3FC',
      place(
        0,
        0,
        [
          inked(circle(0, 0, 10), globe('#BAF3FF', '#1D9BF0', '#1E3A8A'), '#172B6B', 0.8),
          shape('M-7-5q3-4 7-3q1 3-2 4q1 4-2 5q-4-1-3-6zM2 1q4-3 7 0q-1 6-5 7q0-4-2-7z', '#5BE08A'),
          line('M-6 4h5M2-4h4', '#FFFFFF', 1.2, 0.85),
        ],
        1.2,
      ),
    ),
    motion: { kind: 'spin', seconds: 12 },
  },
  {
    marks: orbiting(322, 54, '#FCD34D', place(0, 0, ringedPlanet(), 0.37, 8)),
    motion: { kind: 'spin', seconds: 20 },
  },
];
