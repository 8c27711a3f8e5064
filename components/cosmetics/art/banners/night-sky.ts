import type { Drawing, Marks } from '../drawing';
import { down, globe } from '../paint';
import { bench, hills, sitter, sky, wisp, woods } from '../parts/land';
import { firefly, glow, shootingStar, sparkle, starfield } from '../parts/light';
import { ringedPlanet } from '../parts/planet';
import { fir, grass } from '../parts/plants';
import { circle, dot, inked, line, oval, place, scatter, shape } from '../pen';

export const moonrise: Drawing = () => {
  const ink = '#0B0F33';
  return [
    {
      marks: [
        sky('#0B1240', '#1F2F7D', '#5A5FB8', '#A98BD0'),
        starfield(1, 130, 130),
        glow(266, 88, 140, '#DDE3FF', 0.7),
        dot(266, 88, 56, globe('#FFFEF5', '#FDF3CF', '#E8CF9E')),
        shape(
          `M232 62q10-16 24-12q8 8-2 14q-2 12-14 12q-10-4-8-14zM280 54q14 0 20 12q0 10-10 8q-4-8-12-10z${circle(304, 92, 7, 8)}${circle(226, 96, 5, 6)}${circle(272, 78, 4)}${circle(268, 44, 2.6)}${circle(240, 112, 3)}`,
          '#D9BE8E',
          0.42,
        ),
        wisp(196, 78, 1.1, '#A9AEEA', 0.6),
        wisp(338, 58, 0.9, '#8F98DE', 0.55),
        shootingStar(128, 50),
        sparkle(52, 44, 3.5),
        sparkle(172, 32, 2.5),
        hills(8, 128, 10, down('#474B9E', '#6C62B0')),
        woods(4, 148, 7, 15, '#262C70', '#3A3C88'),
        shape('M0 172C120 176 180 130 266 130Q340 130 400 152V180H0z', ink),
        grass(2, [214, 330], 137, 11, ink),
        place(
          266,
          131,
          [bench(ink), place(-5.5, -8, sitter(ink)), place(6, -8, sitter(ink), 0.92, -13)],
          1.3,
        ),
        shape(fir(366, 146, 70) + fir(390, 152, 94) + fir(16, 176, 84) + fir(42, 176, 56), ink),
        scatter(6, 7, (between) => firefly(between(130, 380), between(140, 168), 0.8)),
      ],
    },
  ];
};

function astronaut(): Marks {
  const suit = down('#FFFFFF', '#B3A4E8');
  return [
    line('M2-4L11-9L16-1', '#D9D2F7', 5),
    line('M16-1h3', '#8B7BD0', 4),
    inked('M-12-20h7V-4h-7z', '#8B7BD0', '#8B7BD0', 2.5),
    shape('M-7 0C-9-10-8-21-1-21S6-10 5 0z', suit),
    line('M0-16L6-11L11-12', '#FFFFFF', 3.8),
    dot(0, -26, 7.4, suit),
    oval(2.8, -26.5, 4.6, 4.4, globe('#FFE3A8', '#E8567E', '#2A1065')),
    dot(-2, -15, 1.2, '#F0568E'),
  ];
}

export const ringedWorld: Drawing = () => [
  {
    marks: [
      sky('#0A0628', '#1C0F52', '#3A1470'),
      place(
        150,
        76,
        [
          glow(0, 0, 210, '#A326D9', 0.75, 62),
          glow(-50, 6, 110, '#F0569B', 0.7, 34),
          glow(-40, 2, 54, '#FFE0C2', 0.6, 13),
        ],
        1,
        -20,
      ),
      glow(30, 30, 110, '#1D7BF0', 0.55, 70),
      glow(390, 130, 120, '#19C3F5', 0.55, 80),
      starfield(5, 240, 160),
      [
        [62, 48, 5],
        [188, 34, 4],
        [372, 30, 3],
        [206, 112, 3],
        [28, 104, 2.5],
      ].map(([x = 0, y = 0, size = 0]) => [glow(x, y, size * 2.4, '#C4B5FD'), sparkle(x, y, size)]),
      glow(286, 76, 84, '#FB8FB0', 0.5),
      place(286, 76, ringedPlanet(), 1.18, -17),
      dot(204, 58, 7, globe('#D6FBFF', '#38A8F0', '#1E1B6B')),
      dot(366, 104, 4.5, globe('#FFE4F1', '#C084FC', '#2A1065')),
      shootingStar(136, 42, 0.8),
      shape(
        'M0 150L22 134L36 141L58 126L84 146L220 152L250 141L268 147L300 136L330 148L362 133L400 146V180H0z',
        down('#5B2FA8', '#24105C'),
      ),
      inked(
        'M-4 166C60 150 110 134 166 135S290 166 404 160V184H-4z',
        down('#3B1C85', '#0F0730'),
        '#E59BF0',
        1,
        0.7,
      ),
      [
        [126, 152, 13],
        [206, 158, 17],
        [168, 170, 8],
        [300, 171, 12],
      ].map(([x = 0, y = 0, size = 0]) => [
        oval(x, y + 0.8, size, size * 0.22, '#8B5CD6', 0.6),
        oval(x, y, size, size * 0.2, '#140838'),
      ]),
      line('M140 136V100', '#D9D2F7', 1.1),
      shape('M140 100q-6-2-10 1t-9 1l3 5l-3 6q5 2 9-1t10-1z', '#F0569B'),
      place(166, 136, astronaut(), 1.15),
    ],
  },
];
