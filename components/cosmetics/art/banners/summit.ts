import type { Drawing, Marks } from '../drawing';
import { down } from '../paint';
import { cloudBank, flock, glitter, hills, peak, type Rock, sitter, sky, tent, wisp } from '../parts/land';
import { glow, shootingStar, starfield } from '../parts/light';
import { fir } from '../parts/plants';
import { box, dot, line, place, repeat, scatter, shape, through } from '../pen';

const ROSE: Rock = { lit: '#B8628F', shade: '#463A8C', snow: '#FFD9C9', snowShade: '#9F8FDB' };
const HAZY: Rock = { lit: '#CF8FB8', shade: '#8F78BD', snow: '#FFD6D6', snowShade: '#B8A3DE' };
const MOONLIT: Rock = { lit: '#1D4670', shade: '#0F2550', snow: '#B5F2E6', snowShade: '#4F80B8' };

export const alpenglow: Drawing = () => [
  {
    marks: [
      sky(['#35399E', 0], ['#8F66C9', 0.28], ['#F797B0', 0.52], ['#FFD9A3', 0.72]),
      starfield(6, 30, 40),
      glow(92, 112, 130, '#FFEFC2', 1, 70),
      dot(92, 110, 16, '#FFFBEB'),
      wisp(120, 56, 1.3, '#FFC2CF', 0.5),
      peak(22, 142, 52, HAZY),
      peak(156, 142, 58, HAZY),
      peak(380, 142, 76, HAZY),
      cloudBank(2, 132, 11, down('#FFE0D1', ['#D9A0CF', 0.4])),
      peak(326, 160, 96, ROSE),
      peak(196, 164, 82, ROSE),
      peak(260, 166, 132, ROSE),
      line('M260 34V23', '#3A2F78', 0.8),
      shape('M260 23l9 2.6l-9 3z', '#FFE066'),
      wisp(322, 92, 0.9, '#FBD5E3', 0.6),
      cloudBank(7, 150, 16, down('#FFE6DE', ['#C995D4', 0.6])),
      cloudBank(11, 170, 22, down('#F7CFE3', '#8F78CF')),
      flock(3, 140, 76, 4, '#5A3F94'),
    ],
  },
];

/** A curtain of light: upright rays along a winding hem. */
function curtain(seed: number, y: number, swell: number, hem: string, crown: string): Marks {
  const hemAt = (x: number): number =>
    y + swell * (Math.sin(x / 58 + seed) + 0.35 * Math.sin(x / 23 + seed * 3)) - x * 0.05;
  const paint = down([crown, 0, 0], [crown, 0.35, 0.3], [hem, 0.75, 0.6], [hem, 0.92, 0.95], [hem, 1, 0]);
  return [
    [22, 12].map((width) =>
      line(through(repeat(41, (index) => [index * 10, hemAt(index * 10) - 6])), hem, width, 0.05),
    ),
    scatter(seed, 100, (between, index) => {
      const [x, tall] = [index * 4, 54 + 12 * Math.sin(index / 3 + seed) + between(-7, 7)];
      const strength = Math.sin((index / 100) * Math.PI) ** 0.6 * between(0.6, 0.9);
      return shape(
        `${through([
          [x, hemAt(x)],
          [x + 8, hemAt(x + 8)],
          [x + 15, hemAt(x) - tall],
          [x + 7, hemAt(x) - tall],
        ])}z`,
        paint,
        strength,
      );
    }),
  ];
}

export const auroraCamp: Drawing = () => {
  const ink = '#040C1F';
  return [
    {
      marks: [
        sky('#050826', '#0A1F4D', '#0C5266', '#0C5266'),
        starfield(8, 170, 120),
        glow(200, 92, 220, '#2DF5B0', 0.35, 70),
      ],
    },
    { marks: curtain(2, 62, 13, '#C96BFA', '#F0569B'), motion: { kind: 'drift', seconds: 11, by: [-5, 3] } },
    { marks: curtain(1, 94, 15, '#4DFFB8', '#22B8F0'), motion: { kind: 'drift', seconds: 8, by: [5, -3] } },
    { marks: shootingStar(330, 34, 0.8), motion: { kind: 'pass', seconds: 3.5, by: [9, 9] } },
    {
      marks: [
        hills(4, 120, 5, '#0E3A5C'),
        [
          [28, 42],
          [178, 26],
          [140, 34],
          [86, 52],
          [222, 30],
          [266, 34],
          [380, 44],
          [318, 56],
        ].map(([x = 0, height = 0]) => peak(x, 132, height, MOONLIT)),
        box(0, 131, 400, 49, down('#1FA394', ['#0D4468', 0.4], '#08163A')),
        glitter(4, 160, [133, 172], 80, '#7DFFD1', 0.3),
        shape('M0 174C90 176 170 170 216 152Q290 140 400 146V180H0z', down('#10294A', ink)),
        shape(
          [fir(352, 150, 54), fir(374, 152, 82), fir(396, 154, 66), fir(10, 178, 78), fir(34, 178, 50)].join(
            '',
          ),
          ink,
        ),
        glow(284, 150, 70, '#FF9F3D', 0.6, 16),
        glow(298, 138, 46, '#FF9F3D', 0.5),
        place(298, 151, tent(), 1.25),
        place(230, 154, sitter(ink), 1.05),
        line('M243 156l12-3M243 153l12 3', '#4A2410', 2),
      ],
    },
    {
      marks: [
        glow(249, 148, 20, '#FFB347', 0.8),
        shape(
          'M249 154C241 152 245 146 247 143Q249 141 248 137C255 142 257 152 249 154z',
          down('#F0622B', '#FFD04A', '#FFFBE0'),
        ),
      ],
      motion: { kind: 'sway', seconds: 0.9, degrees: 9, pivot: [62, 86] },
    },
  ];
};
