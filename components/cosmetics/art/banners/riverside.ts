import type { Drawing, Marks } from '../drawing';
import { down } from '../paint';
import { cloudBank, flock, glitter, hills, sitter, sky, wisp } from '../parts/land';
import { glow, starfield } from '../parts/light';
import { cattail, grass, lilyPad, lotus } from '../parts/plants';
import { ripples } from '../parts/water';
import { box, circle, dot, fade, line, oval, place, repeat, scatter, shape, stretch } from '../pen';

function reflected(waterline: number, marks: Marks, opacity: number): string {
  return fade(opacity, place(0, waterline * 1.7, stretch(1, -0.7, marks)));
}

function heron(): Marks {
  return [
    line('M2-28L3-14L2 0M6-28L12-17L4-11', '#3A3358', 1.2),
    line('M-8-42C-19-48-4-56-7-64Q-8-68-12-67', '#F6F1FA', 4.2),
    shape('M-11-43C-4-52 12-44 24-24C12-26-8-24-11-43z', down('#F6F1FA', '#9FA3CF')),
    shape('M-5-44C4-49 16-38 26-22C12-25-3-30-5-44z', down('#7C86BD', '#3F4478')),
    line('M2-38L17-28M0-34L10-28M-11-41L-13-32M-9-38L-10-30', '#E4E2F5', 0.6, 0.8),
    shape('M-14-69L-28-65L-13-65z', '#F5A524'),
    line('M-12-69Q-5-71 3-65', '#2B2850', 1.3),
    dot(-11.5, -67.2, 0.7, '#1C1917'),
  ];
}

export const heronDawn: Drawing = () => {
  const bird = place(282, 142, heron(), 1.42);
  return [
    {
      marks: [
        sky(['#7FA8E0', 0], ['#D9B5DD', 0.26], ['#FFC9B0', 0.44], ['#FFEDBF', 0.58]),
        glow(186, 88, 130, '#FFF6D6', 1, 70),
        dot(186, 84, 21, down('#FFFFFA', '#FFEBB0')),
        wisp(96, 46, 1.2, '#FFE9E6', 0.65),
        wisp(330, 34, 1, '#F9DDEB', 0.55),
        hills(3, 94, 10, down(['#B5A3D6', 0], ['#F7CFC9', 0.3])),
        cloudBank(5, 105, 7, down(['#7F8FBF', 0], ['#C9B5D1', 0.2])),
        box(0, 110, 400, 70, down('#FFE0C2', '#D3B0D4', '#5E93C4', '#2F6E9E')),
        wisp(70, 111, 1.6, '#FFFFFF', 0.35),
        wisp(330, 110, 1.5, '#FFFFFF', 0.3),
        glitter(3, 186, [113, 164], 34, '#FFFBE6', 0.85),
        glitter(7, 200, [120, 178], 190, '#FFFFFF', 0.1),
        reflected(142, bird, 0.25),
        ripples(285, 142, 36, '#FFFFFF'),
        bird,
        place(150, 164, lilyPad(), 0.95),
        place(222, 158, lilyPad(), 0.8),
        place(222, 158, lotus(), 0.55),
        [
          [14, 2.3, 3],
          [34, 1.8, 9],
          [366, 1.9, -7],
          [386, 2.5, -3],
        ].map(([x = 0, scale, lean]) => place(x, 184, cattail('#1F4F55', '#4A2F3D'), scale, lean)),
        grass(3, [-4, 70], 184, 72, '#1F4F55'),
        grass(8, [344, 404], 184, 76, '#1F4F55'),
        flock(4, 104, 68, 5, '#6F68A3'),
      ],
    },
  ];
};

function lantern(x: number, y: number, scale: number, lean = 0): string {
  return place(
    x,
    y,
    [
      glow(0, 1, 22, '#FF9F3D', 0.6),
      shape('M-4.5 8C-6 3-8-2-7-6Q0-12 7-6C8-2 6 3 4.5 8z', down('#F0622B', '#FFB347', '#FFF3B8')),
      oval(0, 8, 4.5, 1.4, '#FFFDEB'),
    ],
    scale,
    lean,
  );
}

function bridge(color: string): Marks {
  const deckAt = (share: number): number => 116 - 72 * share * (1 - share);
  return [
    shape(
      'M150 128V116Q260 80 370 116V128H346A17 17 0 0 0 312 128H288A28 23 0 0 0 232 128H208A17 17 0 0 0 174 128z',
      color,
    ),
    line(
      `M150 109Q260 73 370 109${repeat(23, (_, share) => `M${150 + share * 220} ${deckAt(share)}v-8`).join('')}`,
      color,
      1.2,
    ),
    shape(
      'M356 128V100Q348 100 344 94Q358 94 366 84V78Q358 78 355 72Q372 72 381 54Q390 72 407 72V128zM0 128V112Q40 104 80 114T150 116V128z',
      color,
    ),
    shape('M364 104h7v12h-7zM377 104h7v12h-7zM390 104h7v12h-7zM373 80h6v8h-6zM383 80h6v8h-6z', '#FFC45C'),
    [0.14, 0.32, 0.5, 0.68, 0.86].map((share) => [
      glow(150 + share * 220, deckAt(share) - 10, 9, '#FF9F3D', 0.9),
      dot(150 + share * 220, deckAt(share) - 10, 1.9, '#FFE9A8'),
    ]),
  ];
}

export const lanternNight: Drawing = () => {
  const ink = '#1A0C33';
  return [
    {
      marks: [
        sky(['#120E45', 0], ['#3D1B73', 0.3], ['#A3367D', 0.55], ['#F7845C', 0.72]),
        starfield(9, 70, 70),
        shape(
          scatter(2, 70, (between) => circle(between(10, 390), between(16, 104), between(0.5, 1.1))).join(''),
          '#FFC978',
          0.85,
        ),
        hills(10, 106, 13, down('#5A2374', '#B8467A')),
        glow(260, 122, 110, '#FFB86B', 0.9, 40),
        box(0, 128, 400, 52, down('#D9626B', ['#5A2374', 0.4], '#160E42')),
        reflected(128, bridge(ink), 0.5),
        bridge(ink),
        [191, 260, 329, 380].map((x) =>
          glitter(x, x, [130, x === 260 ? 176 : 158], x === 260 ? 26 : 12, '#FFCB7A', 0.65),
        ),
        place(150, 152, [
          oval(0, 5, 30, 2.5, ink, 0.4),
          shape('M-30-7Q0 2 32-9Q24 5 0 5T-30-7z', ink),
          place(-8, 0, sitter(ink), 0.85),
          place(4, 0, sitter(ink), 0.8, -9),
          line('M25-6Q25-22 32-22', ink),
          lantern(32, -17, 0.42),
        ]),
      ],
    },
    {
      marks: [
        [224, 160],
        [298, 166],
        [348, 152],
        [92, 146],
      ].map(([x = 0, y = 0]) => [glow(x, y + 6, 14, '#FFB347', 0.8, 4), lantern(x, y, 0.5)]),
      motion: { kind: 'drift', seconds: 10, by: [2.5, 0] },
    },
    {
      marks: scatter(7, 14, (between, index) =>
        lantern(24 + index * 26 + between(-8, 8), between(24, 88), between(0.26, 0.46), between(-8, 8)),
      ),
      motion: { kind: 'pass', seconds: 11, by: [1.5, -12] },
    },
    {
      marks: [
        lantern(64, 62, 0.8, -6),
        lantern(184, 44, 0.75, 5),
        lantern(264, 36, 0.62, -4),
        lantern(346, 40, 0.7, 7),
      ],
      motion: { kind: 'pass', seconds: 8, by: [2, -13] },
    },
    {
      marks: [lantern(128, 66, 1.4, -7), lantern(226, 60, 1.05, 4), lantern(306, 54, 1.6, 7)],
      motion: { kind: 'drift', seconds: 6, by: [0.6, -5] },
    },
  ];
};
