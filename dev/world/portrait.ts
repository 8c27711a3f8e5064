import { nth } from './dice';

const GROUNDS = ['#FDE68A', '#BFDBFE', '#FBCFE8', '#BBF7D0', '#DDD6FE', '#FED7AA', '#A5F3FC'];
const SKINS = ['#F3C9A5', '#8D5A3B', '#E0A97C', '#FADCC2', '#B97A50'];
const HAIR = ['#7C2D12', '#1C1917', '#3F2A1D', '#D9A441'];
const SHIRTS = ['#6D28D9', '#0F766E', '#1E3A8A', '#C2410C', '#BE185D', '#334155'];
const CUTS = [
  {
    behind: 'M27 46a23 25 0 0 1 46 0l3 32H24z',
    front: 'M31 45c0-26 38-26 38 0-10-2-18-8-22-14-3 7-9 12-16 14z',
  },
  { behind: 'M26 40a24 22 0 1 1 48 0 24 20 0 0 1-48 0z', front: 'M32 41c2-18 34-18 36 0-10-7-26-7-36 0z' },
  {
    behind: 'M40 18a10 10 0 1 1 20 0 10 10 0 0 1-20 0z',
    front: 'M31 47c-3-32 41-32 38 0-3-8-10-13-19-14-9 1-16 6-19 14z',
  },
  { behind: 'M30 44c-2-30 42-32 40 0z', front: 'M31 44c-2-22 30-30 38-8l-1 8-4-9c-9 3-19 2-28-1z' },
  { behind: 'M27 46a23 25 0 0 1 46 0v16q-23 8-46 0z', front: 'M31 40c2-22 36-22 38 0z' },
];

/** An illustrated face for a sample member, as SVG. */
export function drawPortrait(index: number): string {
  const [skin, hair, { behind, front }] = [
    nth(SKINS, index + Math.floor(index / 5)),
    nth(HAIR, index),
    nth(CUTS, index),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="6 4 88 88">
    <rect width="100" height="100" fill="${nth(GROUNDS, index)}"/><path d="${behind}" fill="${hair}"/>
    <path d="M16 100c0-34 68-34 68 0z" fill="${nth(SHIRTS, index)}"/><path d="M43 60h14v15q-7 8-14 0z" fill="${skin}"/>
    <ellipse cx="50" cy="47" rx="18" ry="21" fill="${skin}"/><path d="${front}" fill="${hair}"/>
    <path d="M43 48v2M57 48v2M45 58q5 4 10 0" fill="none" stroke="#292524" stroke-width="2.4" stroke-linecap="round"/>
  </svg>`;
}
