import type { Drawing, Marks } from '../drawing';
import { across, down, globe } from '../paint';
import { flock, glitter, hills, sky, wisp, woods } from '../parts/land';
import { firefly, glow, rays } from '../parts/light';
import { fern, fir, grass } from '../parts/plants';
import { circle, dot, flip, line, mirrored, oval, place, repeat, scatter, shape, taper } from '../pen';

function stag(color: string): Marks {
  const legs = [
    taper([-9, -24], [-9, -10], [-10, 5], 5),
    taper([-5, -24], [-3, -10], [-4, 5], 4),
    taper([12, -26], [18, -12], [15, 5], 6),
    taper([16, -27], [23, -13], [22, 5], 5),
  ];
  return [
    legs.map((leg) => shape(leg, color)),
    shape(
      'M-15-45C-17-36-16-26-10-21C-2-18 6-22 12-21C20-21 22-27 20-31L23-34Q18-35 14-34C6-32 0-35-5-36Q-8-40-8-46z',
      color,
    ),
    place(
      -12,
      -46,
      mirrored([
        shape('M-0.2-4Q4-4 4-1Q8-6 11-4Q9 0 4 1L2 7H-0.2z', color),
        line('M2-4C5-9 13-10 13-22M5-7.5L3-13M9-11L7-18M11-14L17-17M12.6-18L9.6-24', color, 1.3),
      ]),
    ),
  ];
}

export const mistyPines: Drawing = () => [
  {
    marks: [
      sky(['#8FCFC8', 0], ['#E4F2D0', 0.34], ['#FFF6D0', 0.5]),
      glow(262, 56, 120, '#FFFBE0', 1, 84),
      dot(262, 52, 17, '#FFFFF6'),
      hills(5, 74, 16, down(['#9CCDBF', 0], ['#E9F4DA', 0.3])),
      woods(2, 98, 11, 15, '#7DBBAC', '#E2F1D8'),
      woods(6, 124, 9, 25, '#4E9C90', '#CBE7CF'),
      wisp(120, 122, 1.8, '#F4FBE8', 0.4),
      shape(
        [
          fir(84, 168, 70),
          fir(112, 168, 52),
          fir(138, 170, 60),
          fir(166, 172, 38),
          fir(190, 172, 28),
          fir(322, 168, 56),
          fir(346, 168, 78),
        ].join(''),
        down('#1F6F68', '#62AB98'),
      ),
      rays(262, 52, [58, 41, 24, 6, -16, -38], '#FFFBE0', 0.4),
      shape(
        'M0 164C80 160 140 172 196 160Q226 144 262 145T330 158Q370 162 400 156V180H0z',
        down('#12494A', '#082B31'),
      ),
      grass(4, [214, 316], 153, 12, '#12494A'),
      place(258, 144, stag('#0E3B3F'), 0.92),
      shape([fir(14, 176, 158), fir(54, 176, 112), fir(388, 176, 146)].join(''), down('#124A49', '#082B31')),
      flock(5, 146, 50, 5, '#3F857E'),
    ],
  },
];

type Glow = [bright: string, middle: string, deep: string];

const AQUA: Glow = ['#D6FFFA', '#22D3EE', '#1554B8'];
const ORCHID: Glow = ['#FFE0FA', '#E85AE8', '#6322B8'];

function glowcap(x: number, y: number, scale: number, lean: number, [bright, middle, deep]: Glow): string {
  return place(
    x,
    y,
    [
      glow(0, -36, 52, middle, 0.5),
      oval(0, -38, 29, 7, down(middle, bright)),
      line(
        repeat(
          13,
          (_, share) => `M0-40L${Math.cos(share * Math.PI) * 28} ${-38 + Math.sin(share * Math.PI) * 6.6}`,
        ).join(''),
        deep,
        0.5,
        0.55,
      ),
      shape('M-3-40C0-26-7-12-6 0H6C2-12 6-26 3-40z', down(bright, middle, deep)),
      shape('M-2.6-29H4L7-23Q0-20-6-23z', bright, 0.9),
      shape('M-30-38C-27-66 27-66 30-38Q0-46-30-38z', globe(bright, [middle, 0.4], deep)),
      shape(
        circle(-15, -48, 3, 2) +
          circle(-2, -54, 3.4, 1.8) +
          circle(12, -49, 3.2, 2.2) +
          circle(0, -46, 1.7, 1.3) +
          circle(22, -43.5, 1.6) +
          circle(-23, -42.5, 1.3),
        '#FFFFFF',
        0.85,
      ),
    ],
    scale,
    lean,
  );
}

function trunks(seed: number, count: number, width: number, paint: string): string {
  const trees = scatter(seed, count, (between, index) => {
    const [x, lean, girth] = [
      ((index + between(0.1, 0.9)) * 400) / count,
      between(-10, 10),
      width * between(0.6, 1.2),
    ];
    return [
      shape(
        `M${x + lean} 0h${girth}Q${x + girth * 0.6} 130 ${x + girth * 2} 160H${x - girth}Q${x + girth * 0.2} 130 ${x + lean} 0z`,
        paint,
      ),
      shape(
        taper([x + girth / 2 + lean / 2, 62], [x + lean * 3, 44], [x + lean * 5, 2], girth * 0.45),
        paint,
      ),
    ];
  });
  return place(0, 0, trees);
}

function spores(seed: number, color: string): Marks {
  return scatter(seed, 11, (between) =>
    firefly(between(20, 380), between(36, 150), between(0.6, 1.5), color),
  );
}

export const glowcapHollow: Drawing = () => [
  {
    marks: [
      sky('#0A0B33', '#16236B', '#0F5A8A', '#0A2A52'),
      glow(210, 110, 190, '#2DD4E8', 0.55, 90),
      trunks(3, 11, 7, '#173F80'),
      trunks(8, 5, 15, '#0F1F56'),
      rays(150, -20, [8, -8, -22], '#9BF0FF', 0.22),
      hills(3, 142, 5, down('#12397A', '#080F33')),
      oval(196, 160, 84, 11, across(['#22D3EE', 0, 0], ['#22B8E8', 0.5, 0.6], ['#22D3EE', 1, 0])),
      glitter(2, 200, [153, 170], 44, '#C9FBFF'),
      glowcap(176, 144, 0.42, -6, AQUA),
      glowcap(200, 144, 0.28, 10, ORCHID),
      glowcap(344, 166, 1.35, 13, ORCHID),
      glowcap(286, 168, 2.2, -5, AQUA),
      glowcap(246, 168, 0.72, -16, ORCHID),
      glowcap(92, 162, 1.5, 6, ORCHID),
      glowcap(50, 162, 0.9, -13, AQUA),
      glowcap(130, 166, 0.6, 14, AQUA),
      glowcap(318, 172, 0.46, 8, AQUA),
      hills(6, 173, 4, '#05081F'),
      grass(5, [0, 400], 178, 19, '#05081F'),
      place(4, 182, fern('#05081F'), 1.9, 4),
      place(398, 184, flip(fern('#05081F')), 2, -4),
      place(372, 184, flip(fern('#05081F')), 1.1, -24),
    ],
  },
  {
    marks: [
      glow(279, 84, 92, '#67F3FF', 0.45, 56),
      glow(98, 104, 62, '#F58AF5', 0.5, 40),
      glow(355, 114, 44, '#F58AF5', 0.45, 34),
    ],
    motion: { kind: 'twinkle', seconds: 4.5 },
  },
  { marks: spores(4, '#FDE047'), motion: { kind: 'pass', seconds: 5, by: [1.5, -9] } },
  { marks: spores(11, '#7DF3FF'), motion: { kind: 'pass', seconds: 7, by: [-2, -12] } },
];
