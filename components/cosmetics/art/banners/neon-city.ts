import type { Drawing, Marks } from '../drawing';
import { down } from '../paint';
import { sitter, sky, wisp } from '../parts/land';
import { firefly, glow, neon, rays, starfield } from '../parts/light';
import { palm } from '../parts/plants';
import { box, circle, dot, flip, inked, line, mirrored, place, repeat, scatter, shape } from '../pen';

const PINK = '#FF3DA6';
const CYAN = '#19D3F5';

/** Path data for a sun of radius 50 that is cut into ever thinner slats. */
function slattedSun(): string {
  const slats = [
    [-50, -12],
    [-10.5, -2],
    [0.5, 7],
    [10, 15],
    [19, 23],
  ];
  return slats
    .map(([top = 0, bottom = 0]) => {
      const [upper, lower] = [Math.sqrt(2500 - top ** 2), Math.sqrt(2500 - bottom ** 2)];
      return `M${-upper} ${top}H${upper}A50 50 0 0 1 ${lower} ${bottom}H${-lower}A50 50 0 0 1 ${-upper} ${top}z`;
    })
    .join('');
}

function coupe(): Marks {
  return [
    glow(0, 1, 44, PINK, 0.9, 9),
    mirrored([box(15, -5, 9, 6, '#07031A'), box(21, -20, 5, 2.6, '#3B2A8A')]),
    inked('M-25-4V-14L-19-18L-13-27H13L19-18L25-14V-4z', down('#5B3FD0', '#150A3D'), '#8FE9FF', 0.6),
    shape('M-16-18.5L-11.6-25H11.6L16-18.5z', down('#FFB86B', '#C2278F')),
    neon('M-21-12H-7M7-12H21', '#FF2D6B', 2.4),
    box(-4.5, -9, 9, 3.4, '#C9F6FF'),
  ];
}

export const nightDrive: Drawing = () => {
  const range = [
    inked('M46 0L72-20L86-12L116-40L140-18L160-30L204-6V0z', down('#3B1585', '#16083F'), CYAN, 0.8),
    line('M72-20L78 0L86-12L104 0L116-40L126 0L140-18L152 0L160-30L178 0', CYAN, 0.5, 0.45),
  ];
  return [
    {
      marks: [
        sky(['#0F0636', 0], ['#46127F', 0.28], ['#D92B9A', 0.54], ['#FF8A6B', 0.62]),
        starfield(3, 80, 70),
        glow(200, 80, 110, PINK, 0.8, 84),
        place(200, 82, shape(slattedSun(), down('#FFF59A', '#FFAE42', '#FF3D8B')), 1.06),
        place(200, 110, mirrored(range)),
        box(0, 110, 400, 70, down('#4A1080', '#0F0630')),
        line(
          repeat(29, (index) => `M${200 + (index - 14) * 15} 110L${200 + (index - 14) * 74} 180`).join('') +
            repeat(8, (_, share) => `M0 ${111 + 64 * share ** 2}H400`).join(''),
          PINK,
          0.7,
          0.8,
        ),
        shape('M190 110H210L290 180H110z', down('#8A1F8F', '#120736')),
        neon('M190 110L110 180M210 110L290 180', CYAN, 1.4),
        glow(200, 110, 230, '#FFB0E0', 0.8, 7),
        place(200, 150, coupe(), 1.15),
        place(
          200,
          0,
          mirrored([
            place(166, 172, flip(palm('#0A0424')), 1.3),
            place(116, 140, flip(palm('#14073A')), 0.66),
          ]),
        ),
      ],
    },
  ];
};

function towers(
  seed: number,
  [lowest, tallest]: [number, number],
  width: number,
  paint: string,
  lights: string[],
): Marks {
  const windows: string[][] = lights.map(() => []);
  const blocks = scatter(seed, Math.ceil(400 / width), (between, index) => {
    const [x, wide, top] = [
      index * width + between(-3, 3),
      width * between(0.72, 1),
      180 - between(lowest, tallest),
    ].map(Math.round) as [number, number, number];
    for (let y = top + 5; y < 160; y += 5) {
      for (let left = x + 3; left < x + wide - 4; left += 4)
        windows[Math.floor(between(0, lights.length * 2.6))]?.push(`M${left} ${y}h2v2h-2z`);
    }
    const crown = [
      `h${wide}`,
      `h4v-5h${wide - 8}v5h4`,
      `h${wide / 2 - 1}l1-16l1 16h${wide / 2 - 1}`,
      `l${wide}-7`,
    ][index % 4];
    return `M${x} 180V${top}${crown}V180z`;
  });
  return [
    shape(blocks.join(''), paint),
    lights.map((color, index) => shape(windows[index]?.join('') ?? '', color, 0.85)),
  ];
}

function sign(x: number, y: number, width: number, height: number, color: string, motif: Marks): string {
  const edge = `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
  return place(x, y, [glow(0, 0, 38, color, 0.55), shape(edge, '#140833'), neon(edge, color, 1.1), motif]);
}

export const downtown: Drawing = () => {
  const ink = '#080420';
  return [
    {
      marks: [
        sky('#0D0A3D', '#3A1685', '#C22E9E', '#FF8F8A'),
        starfield(12, 50, 60),
        glow(282, 74, 84, '#FFC2E8', 0.7),
        dot(284, 82, 44, down('#FFF3FA', '#FF9BD0')),
        wisp(330, 54, 1, '#8A3AB8', 0.7),
        wisp(90, 36, 1.3, '#5B2AA8', 0.6),
        rays(170, 170, [162, 196], '#8FE9FF', 0.5),
        towers(2, [56, 100], 19, down('#6B2BB0', '#D94BA8'), ['#F9A8E0']),
        shape('M196 180L199 62a8 8 0 0 1 0.5-15L201.5 14L203.5 47a8 8 0 0 1 0.5 15L207 180z', '#2A1470'),
        neon('M194 54.5H209', CYAN, 1.3),
        towers(15, [36, 70], 30, down('#22116B', '#5A1C8F'), ['#FFD98A', '#6FE6FF']),
        shape(
          'M14 180V44h8v-8h26v8h8V180zM104 180V62l40-12V180zM356 180V40h44V180z',
          down('#160B4A', '#2E1170'),
        ),
        line(
          repeat(
            18,
            (index) =>
              `M20 ${52 + index * 6}h${8 + ((index * 7) % 22)}M${392 - ((index * 11) % 26)} ${48 + index * 6}H396`,
          ).join('') + repeat(8, (index) => `M110 ${108 + index * 6}h${6 + ((index * 9) % 24)}`).join(''),
          '#FFD98A',
          1.3,
          0.7,
        ),
        neon('M104 62l40-12M22 36h26', CYAN, 1.3),
        sign(124, 84, 30, 28, PINK, neon('M0 8C-15-2-6-12 0-4C6-12 15-2 0 8z', PINK, 1.6)),
        sign(
          62,
          78,
          14,
          46,
          '#FBBF24',
          neon('M2-17L-3-9H3L-2-1M-3 6L0 9L3 6M-3 13L0 16L3 13', '#FBBF24', 1.3),
        ),
        sign(
          356,
          84,
          26,
          32,
          CYAN,
          neon('M-8 1H8Q7 10 0 10T-8 1zM-3-3q-2-3 0-4t0-4M3-3q-2-3 0-4t0-4', CYAN, 1.3),
        ),
        glow(250, 150, 170, '#FF6BC1', 0.75, 46),
        shape('M0 168H214V142H400V180H0z', ink),
        line('M0 168H214V142H400', PINK, 0.9, 0.9),
        line(
          repeat(5, (row) =>
            repeat(9, (brick) => `M${218 + brick * 20 + (row % 2) * 10} ${149 + row * 7}h15`).join(''),
          ).join(''),
          '#1B0F47',
          4.5,
        ),
        repeat(3, (swag) => [
          line(`M${214 + swag * 62} 143q31 20 62 0`, '#4A2E8F', 0.7),
          [0.2, 0.4, 0.6, 0.8].map((share) =>
            firefly(214 + (swag + share) * 62, 145 + 40 * share * (1 - share), 1.3, '#FFC978'),
          ),
        ]),
        place(276, 143, sitter(ink), 2.1),
        place(
          304,
          143,
          [
            shape('M-6 0C-8-7-5-11-3-13Q-6-16-4.5-22L-1.5-19H1.5L4.5-22Q6-16 3-13C5-11 8-7 6 0z', ink),
            line('M5-1Q14 0 12-9', ink, 2),
          ],
          1.1,
        ),
        shape(circle(201.5, 14, 1.2), '#FF6B8A'),
      ],
    },
  ];
};
