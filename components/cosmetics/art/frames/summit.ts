import type { Drawing, Marks } from '../drawing';
import { down, globe, slant } from '../paint';
import { band, ring } from '../parts/band';
import { crystal, snowflake } from '../parts/ice';
import { CLOUD, peak, type Rock, tent } from '../parts/land';
import { glow, sparkle } from '../parts/light';
import { fir } from '../parts/plants';
import { arc, around, circle, inked, line, mirrored, place, polar, repeat, stretch, through } from '../pen';

const GRANITE: Rock = { lit: '#7C93C4', shade: '#41538A', snow: '#FFFFFF', snowShade: '#BCD0F2' };

function crag(x: number, y: number, height: number): Marks {
  const edge = '#26335C';
  const outline = { lit: edge, shade: edge, snow: edge, snowShade: edge };
  return place(x, y, stretch(0.54, 1, [peak(0, 0.5, height + 3, outline), peak(0, 0, height, GRANITE)]));
}

export const baseCamp: Drawing = () => {
  const twist = inked(
    'M-6 3.4C-2 4 0-4 6-3.8Q8-3 6.5-1.5C3 0 1 5-4 4.6z',
    down('#FBE3B0', '#CE9448'),
    '#6B4216',
    0.7,
  );
  return [
    {
      marks: [
        place(48, -48, [
          line(
            repeat(10, (index) => through([polar(index * 36, 15), polar(index * 36, 19)])).join(''),
            '#F59E0B',
            2.4,
          ),
          inked(circle(0, 0, 12), globe('#FFF7B0', '#FBAA1C'), '#C2610A'),
        ]),
        ring(52, '#8A5A22', 7.5),
        repeat(44, (index) => around(index * (360 / 44), 52.4, twist)),
        place(-45, -38, inked(CLOUD, down('#FFFFFF', '#CFE4FA'), '#5B86BD', 1.4), 0.72),
        crag(45, 57, 41),
        crag(-42, 57, 47),
        crag(-18, 58, 28),
        inked('M-68 57Q-30 52 0 55T68 57Q60 68 0 69Q-60 68-68 57z', down('#6CCB4B', '#1F7A3A'), '#14502A'),
        [fir(-58, 60, 22), fir(-46, 63, 17), fir(58, 60, 24), fir(46, 63, 17)].map((tree) =>
          inked(tree, down('#34B56A', '#11603A'), '#0B3D24', 0.7),
        ),
        place(8, 63, tent(), 0.95),
      ],
    },
  ];
};

export const frostCrown: Drawing = () => {
  const icicles = repeat(9, (index) => {
    const [x, y] = polar(148 + index * 8, 52);
    return `M${x - 3} ${y}l3 ${[9, 13, 8, 13, 17, 10, 15, 9, 12][index]}L${x + 3} ${y}z`;
  });
  return [
    {
      marks: [ring(55, '#7DD3FC', 14, 0.2), glow(0, -50, 56, '#67E8F9', 0.6, 20)],
      motion: { kind: 'twinkle', seconds: 4 },
    },
    {
      marks: [
        inked(icicles.join(''), down('#7DD3FC', '#F0FBFF'), '#2D6FC4', 0.7),
        mirrored([
          around(54, 50, crystal(), 0.6, 4),
          around(41, 50, crystal(), 1.12, -6),
          around(27, 49, crystal(), 0.82, -8),
          around(14, 48, crystal(), 0.62, -4),
          around(118, 51, crystal(), 0.45, -16),
          around(138, 51, crystal(), 0.5, 14),
          around(128, 51, crystal(), 0.8),
        ]),
        around(0, 46, crystal(), 0.78),
        band(slant('#D5F5FF', '#38BDF8', '#6366F1', '#8FE3FF'), '#1E3F9E', 5.5),
        line(arc(-52, 52, 50), '#1E3F9E', 9),
        line(arc(-52, 52, 50), down('#FFFFFF', '#B4CDF2'), 7.2),
        mirrored(
          [20, 34, 47].map((degrees) =>
            around(degrees, 50, inked('M0-2.8L2.4 0L0 2.8L-2.4 0z', '#38BDF8', '#1E3F9E', 0.6)),
          ),
        ),
        inked('M0-58L7.5-49L0-38L-7.5-49z', globe('#E9D5FF', '#7C5CF6', '#3724A8'), '#26207B'),
        sparkle(-1.5, -51, 3.4),
      ],
    },
    {
      marks: [
        place(-62, -10, snowflake(), 0.66),
        place(62, 8, snowflake(), 0.58),
        place(-52, 59, snowflake(), 0.46),
      ],
      motion: { kind: 'pass', seconds: 4.4, by: [0, 5] },
    },
    {
      marks: [
        sparkle(52, -62, 7, '#38BDF8'),
        sparkle(-19, -64, 5, '#A78BFA'),
        sparkle(-41, -49, 5),
        sparkle(57, 58, 5, '#38BDF8'),
        sparkle(50, 14, 5),
      ],
      motion: { kind: 'twinkle', seconds: 1.8 },
    },
  ];
};
