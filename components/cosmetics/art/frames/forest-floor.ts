import type { Drawing, Marks } from '../drawing';
import { down, globe, slant } from '../paint';
import { band, ring } from '../parts/band';
import { firefly, glow } from '../parts/light';
import { blossom, GREEN, leaf, toadstool, type Tones } from '../parts/plants';
import {
  around,
  circle,
  dot,
  flip,
  inked,
  line,
  mirrored,
  place,
  polar,
  repeat,
  shape,
  taper,
  through,
} from '../pen';

const DEEP: Tones = ['#4ADE80', '#15803D', '#0F4A26'];
const JADE: Tones = ['#99F6E4', '#0FA394', '#0F5A55'];
const SCARLET: Tones = ['#FF7A66', '#C81E1E', '#6B1A12'];
const AMBER: Tones = ['#FDC56B', '#E2620C', '#6B2A12'];
const DAISY: Tones = ['#FFFFFF', '#F1EEDD', '#9A9272'];
const CHERRY: Tones = ['#FFF1F6', '#F78FBE', '#B83470'];

function vine(phase: number, color: string): Marks {
  const course = `${through(repeat(90, (index) => polar(index * 4, 52 + 2.8 * Math.sin((index * Math.PI * 7) / 45 + phase))))}z`;
  return [line(course, '#33200D', 4.8), line(course, color, 3.2)];
}

function snail(): Marks {
  return [
    line('M8-7L7-13M10-7L12.5-12', '#6B4A22', 0.9),
    inked('M-12 0Q-4-4 5-4Q6-9 10-8Q14-6 10 0z', '#F6E3B8', '#6B4A22', 0.8),
    inked(circle(-2, -7, 6.5), globe('#FDC56B', '#B4530A'), '#5B2A0E', 0.9),
    line('M-2-7a1.5 1.5 0 0 1 2 2a3.4 3.4 0 1 1 1-5', '#5B2A0E', 0.9),
  ];
}

export const fairyRing: Drawing = () => [
  {
    marks: [
      ring(50.5, '#3F4D18', 5),
      repeat(20, (index) =>
        around(
          index * 18 + 6,
          52,
          leaf(index % 2 ? DEEP : GREEN),
          0.72 + (index % 3) * 0.1,
          index % 2 ? 48 : -20,
        ),
      ),
      vine(0, '#A8703A'),
      vine(Math.PI, '#6DAA2C'),
      [20, 78, 104, 282, 338].map((degrees) => around(degrees, 53, leaf(), 0.6, 104)),
      [
        [312, 0.95],
        [329, 0.62],
        [296, 0.55],
        [88, 0.62],
      ].map(([degrees = 0, scale]) => around(degrees, 54, blossom(DAISY), scale)),
      around(42, 55, snail(), 1.2),
      place(-52, 55, toadstool(AMBER), 0.66, -34),
      place(-43, 58, toadstool(SCARLET), 1.55, -9),
      place(-25, 62, toadstool(SCARLET), 0.85, 14),
      place(46, 56, toadstool(SCARLET), 1.08, 14),
      place(32, 61, toadstool(AMBER), 0.7, -10),
      mirrored(
        [
          [48, 58, 78],
          [44, 60, 118],
          [38, 61, -112],
          [27, 62, 96],
          [24, 62, -84],
        ].map(([x = 0, y = 0, degrees], index) => place(x, y, leaf(index % 2 ? DEEP : GREEN), 0.72, degrees)),
      ),
      place(-40, 61, blossom(DAISY), 0.55),
      place(41, 60, blossom(DAISY), 0.62),
    ],
  },
];

function antler(): Marks {
  const tines = [
    taper([22, -43], [62, -42], [64, -69], 9),
    taper([31, -45], [22, -56], [24, -68], 6.5),
    taper([41, -47], [35, -58], [39, -69], 6.5),
    taper([51, -52], [48, -60], [52, -69], 5.5),
    taper([49, -50], [62, -44], [69, -51], 5.5),
  ];
  return [line(tines.join(''), '#5B3A1A', 2), tines.map((tine) => shape(tine, down('#FFFDF4', '#E2BC84')))];
}

function deerEar(): Marks {
  return [
    inked('M44-26C50-38 62-39 69-36C68-24 59-15 48-17z', slant('#E3A665', '#9A5522'), '#5B3A1A'),
    shape('M49-23C53-32 60-34 65-33C63-26 57-20 49-21z', slant('#FFF1E6', '#F7A8B0')),
  ];
}

export const forestSpirit: Drawing = () => [
  { marks: deerEar(), motion: { kind: 'sway', seconds: 3.2, degrees: 9, pivot: [83, 35] } },
  { marks: flip(deerEar()), motion: { kind: 'sway', seconds: 4.1, degrees: -9, pivot: [17, 35] } },
  {
    marks: [
      mirrored([
        antler(),
        repeat(6, (index) =>
          around(166 - index * 13, 53, leaf(index % 2 ? DEEP : JADE), 0.95 - index * 0.05, -52),
        ),
      ]),
      band(down('#B9803F', '#2C8F63', '#14B8A6'), '#173F2A', 5.5),
      mirrored([
        repeat(4, (index) => around(166 - index * 15, 52, leaf(JADE), 0.62, -104)),
        around(36, 52, leaf(JADE), 0.75, 96),
        around(8, 52, leaf(DEEP), 0.7, 20),
        around(33, 52, blossom(CHERRY), 0.62),
        around(18, 52, blossom(CHERRY), 0.85, 20),
        place(58, -56, blossom(CHERRY), 0.42),
        dot(38, -58, 1.6, '#F78FBE'),
      ]),
      glow(0, -53, 17, '#5EEAD4'),
      inked('M0-66C8-56 8-46 0-43C-8-46-8-56 0-66z', globe('#F0FFFC', '#2DD4BF', '#0B6B66'), '#0F5A55'),
      place(0, 54, blossom(CHERRY), 0.95),
    ],
  },
  {
    marks: [firefly(-61, 6, 1.7), firefly(58, 50, 2), firefly(12, -63, 1.1)],
    motion: { kind: 'pass', seconds: 3.4, by: [2, -4] },
  },
  {
    marks: [firefly(62, -3, 1.5), firefly(-56, 54, 1.8), firefly(-63, 36, 1.1)],
    motion: { kind: 'pass', seconds: 4.6, by: [-2, -5] },
  },
];
