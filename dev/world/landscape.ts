import type { Category } from '@/domain/spots/spot';
import { Dice, nth } from './dice';
import {
  BENCH,
  BIRD,
  blend,
  BOAT,
  cloud,
  HEIGHT,
  LAMP,
  land,
  leafyTree,
  many,
  PINE,
  placed,
  RAILING,
  rooftops,
  SITTER,
  skyline,
  tuft,
  WIDTH,
} from './landscape-parts';

interface Light {
  sky: [top: string, middle: string, horizon: string];
  sun: string;
  far: string;
  near: string;
  leaves: string;
  starry?: boolean;
}

const LIGHTS: Light[] = [
  {
    sky: ['#F0795B', '#FBB464', '#FFE9B0'],
    sun: '#FFFBEA',
    far: '#E8956B',
    near: '#3F1D2B',
    leaves: '#C2542D',
  },
  {
    sky: ['#3D9BE0', '#8FD0F2', '#E8F7F0'],
    sun: '#FFFFFF',
    far: '#8CC4BE',
    near: '#1F5F3A',
    leaves: '#8CCB55',
  },
  {
    sky: ['#31206B', '#A254A8', '#FFB88A'],
    sun: '#FFF0D1',
    far: '#B070B4',
    near: '#1D1040',
    leaves: '#6B3FA8',
  },
  {
    sky: ['#86B8C9', '#CFE3DA', '#FCF1D6'],
    sun: '#FFFDF2',
    far: '#A6C7BB',
    near: '#173F3C',
    leaves: '#5C9E76',
  },
  {
    sky: ['#081333', '#17356B', '#4C7FB0'],
    sun: '#F1F5FF',
    far: '#3B649B',
    near: '#060D22',
    leaves: '#1F4570',
    starry: true,
  },
  {
    sky: ['#7FA8E6', '#EBC4E0', '#FFEBDC'],
    sun: '#FFFFFF',
    far: '#B9AFD9',
    near: '#34405C',
    leaves: '#FFB3CF',
  },
  {
    sky: ['#4E9FB5', '#BFDCC8', '#FFE7A8'],
    sun: '#FFFBE6',
    far: '#C9B583',
    near: '#42301C',
    leaves: '#F09A2B',
  },
];

const HORIZON = 690;

function sky(dice: Dice, light: Light, [sunX, sunY]: [number, number]): string {
  const stars = many(
    light.starry ? 140 : 0,
    () =>
      `<circle cx="${dice.between(0, WIDTH)}" cy="${dice.between(0, 560)}" r="${dice.between(1, 2.8)}" fill="#fff" opacity="${dice.between(0.3, 1)}"/>`,
  );
  const flock = dice.between(300, 1300);
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>${stars}
    <circle cx="${sunX}" cy="${sunY}" r="${light.starry ? 240 : 480}" fill="url(#glow)"/><circle cx="${sunX}" cy="${sunY}" r="${dice.between(50, 84)}" fill="${light.sun}"/>
    ${many(light.starry ? 1 : 5, () => placed(dice.between(0, WIDTH), dice.between(110, 430), dice.between(0.7, 1.4), light.sun, cloud(dice)))}
    ${many(light.starry ? 0 : dice.between(0, 6), () => placed(flock + dice.between(-130, 130), dice.between(240, 370), dice.between(0.6, 1.1), light.near, BIRD))}`;
}

function distance(dice: Dice, light: Light, withTown: boolean): string {
  const haze = (depth: number): string => blend(light.far, light.near, depth);
  const peaks = dice.between(50, 120);
  const woods = skyline(dice, HORIZON - 14, 12, 0.4);
  const thicket = skyline(dice, 0, 1, 1.5);
  const trees = many(130, () => {
    const x = dice.between(0, WIDTH);
    return thicket(x) > 0.1 ? placed(x, woods(x) + 6, dice.between(0.4, 0.85), haze(0.42), PINE) : '';
  });
  return [
    land(skyline(dice, 540, peaks, 1), blend(light.far, light.sky[2], 0.42), HORIZON),
    land(skyline(dice, 610, peaks * 0.55, 0.8), haze(0.05), HORIZON),
    withTown ? placed(dice.between(500, 1100), HORIZON - 22, 1, haze(0.28), rooftops(dice)) : '',
    trees,
    land(woods, haze(0.42), HORIZON + 2),
  ].join('');
}

function lake(dice: Dice, light: Light, sunX: number): string {
  const ripples = many(70, (index) => {
    const depth = dice.next();
    const width = dice.between(30, 110) * (0.6 + depth);
    const x = index % 2 ? sunX + dice.between(-1, 1) * (24 + 110 * depth) : dice.between(0, WIDTH);
    return `<rect x="${x - width / 2}" y="${HORIZON + 14 + depth * 380}" width="${width}" height="${3 + depth * 3}" rx="3" fill="${light.sun}" opacity="${index % 2 ? 0.65 : 0.2}"/>`;
  });
  return `<rect y="${HORIZON}" width="${WIDTH}" height="${HEIGHT - HORIZON}" fill="url(#water)"/>
    <g clip-path="url(#below)"><use href="#distance" transform="translate(0 ${HORIZON * 1.7}) scale(1 -0.7)" opacity="0.4"/></g>${ripples}
    ${dice.chance(0.5) ? placed(dice.between(250, 1350), HORIZON + 70, 0.8, blend(light.far, light.near, 0.7), BOAT) : ''}`;
}

function meadows(dice: Dice, light: Light, conifers: boolean): string {
  return many(2, (row) => {
    const color = blend(blend(light.far, light.leaves, 0.55), light.near, 0.15 + row * 0.25);
    const shade = blend(color, light.near, 0.5);
    const top = skyline(dice, HORIZON + 5 + row * 105, 4 + row * 40, 0.1);
    const trees = many(conifers ? 14 : 5 - row * 2, () => {
      const x = dice.between(0, WIDTH);
      return placed(
        x,
        top(x) + 40,
        dice.between(0.9, 1.4) * (1 + row * 0.7),
        shade,
        conifers ? PINE : leafyTree(dice, shade, blend(shade, light.leaves, 0.4), light.leaves),
      );
    });
    return land((x) => top(x) - 10, color) + trees;
  });
}

function jetty(light: Light): string {
  const wood = blend(light.near, light.far, 0.3);
  const planks = many(13, (index) => {
    const depth = (index / 13) ** 1.7;
    const [half, y] = [55 + depth * 245, 850 + depth * 350];
    const post = (side: number): string =>
      `<rect x="${800 + side * half - 6 - depth * 10}" y="${y - 44 - depth * 90}" width="${12 + depth * 20}" height="${70 + depth * 150}" rx="5"/>`;
    return `<rect x="${800 - half}" y="${y}" width="${half * 2}" height="${2 + depth * 5}"/>${index % 4 === 0 ? post(-1) + post(1) : ''}`;
  });
  return `<path d="M745 850h110l245 350H500z" fill="${wood}"/><g fill="${light.near}">${planks}</g>`;
}

function foreground(dice: Dice, light: Light, category: Category): string {
  const { near, leaves } = light;
  const side = dice.pick([-1, 1]);
  if (category === 'other')
    return (
      jetty(light) +
      many(26, (index) =>
        placed(
          800 + (index % 2 ? 1 : -1) * dice.between(520, 820),
          HEIGHT,
          dice.between(3, 6.5),
          near,
          tuft(dice),
        ),
      )
    );

  const ground = skyline(dice, 950, 26, 0.1);
  const stand = (offset: number, scale: number, shape: string): string =>
    placed(800 + side * offset, ground(800 + side * offset) + 6, scale, near, shape);
  const tree = (offset: number, scale: number): string =>
    stand(offset, scale, leafyTree(dice, near, blend(near, leaves, 0.45), leaves));
  const seat = stand(
    -120,
    1.7,
    BENCH + (dice.chance(0.5) ? placed(-26, 0, 1, near, SITTER) + placed(24, 0, 0.94, near, SITTER) : ''),
  );
  const scenes = {
    park: tree(500, dice.between(6, 7.5)) + tree(-560, dice.between(3.6, 5)),
    bench: tree(560, dice.between(6, 8)) + seat + (dice.chance(0.6) ? stand(-400, 1.8, LAMP) : ''),
    viewpoint: stand(-330, 1.6, RAILING) + stand(560, 4.8, PINE) + stand(720, 6.6, PINE),
    quietCorner: many(8, (index) =>
      stand((index % 2 ? 1 : -1) * dice.between(430, 820), dice.between(4.5, 9.5), PINE),
    ),
  };
  const grass = many(60, () => stand(dice.between(-800, 800), dice.between(0.4, 1), tuft(dice)));
  const flowers = many(
    90,
    () =>
      `<circle cx="${dice.between(0, WIDTH)}" cy="${dice.between(990, HEIGHT)}" r="${dice.between(2, 6)}" fill="${dice.pick([light.sun, leaves, light.sky[1]])}" opacity="${dice.between(0.25, 0.8)}"/>`,
  );
  return scenes[category] + land(ground, near) + grass + flowers;
}

/** An illustrated view of a spot, as SVG. */
export function drawLandscape(category: Category, seed: number): string {
  const dice = new Dice(seed * 7919 + 13);
  const light = nth(LIGHTS, seed);
  const [top, middle, horizon] = light.sky;
  const sun: [number, number] = [dice.between(520, 1080), dice.between(330, 470)];
  const byWater = category === 'other' || dice.chance(category === 'park' ? 0.25 : 0.55);
  const halo = (id: string, color: string): string =>
    `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity="0.75"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="0.3" stop-color="${middle}"/><stop offset="0.52" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${horizon}"/><stop offset="0.4" stop-color="${middle}"/><stop offset="1" stop-color="${top}"/></linearGradient>
    <clipPath id="below"><rect y="${HORIZON}" width="${WIDTH}" height="${HEIGHT}"/></clipPath>
    ${halo('glow', light.sun)}${halo('lamplight', '#FFE29A')}
    ${sky(dice, light, sun)}<g id="distance">${distance(dice, light, category === 'viewpoint' || dice.chance(0.3))}</g>
    ${byWater ? lake(dice, light, sun[0]) : meadows(dice, light, category === 'quietCorner')}
    ${foreground(dice, light, category)}
  </svg>`;
}
