import { type ReactNode, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path, Text as SvgText } from 'react-native-svg';
import { FONT } from '@/constants/tokens';
import { Fade, type Metal, METALS } from './metals';
import { around, disc, sparkle, star } from './outlines';

interface Regalia {
  metal: Metal;
  field: [top: string, foot: string];
  ribbon?: boolean;
  /** Pairs of laurel leaves on each side. */
  leaves?: number;
  crest?: keyof typeof CRESTS;
  halo?: boolean;
}

const CRESTS = {
  star: star(32, 7.5, 5.5),
  stars: star(32, 6.8, 5.5) + star(21.5, 11.2, 3.8) + star(42.5, 11.2, 3.8),
  crown: `M22.5 17 20 6.5l6.5 4L32 3.5l5.5 7 6.5-4L41.5 17z${disc(20, 6, 1.7)}${disc(32, 3, 1.9)}${disc(44, 6, 1.7)}`,
};

const BY_RANK: Regalia[] = [
  { metal: METALS.stone, field: ['#475569', '#7C8DA6'] },
  { metal: METALS.bronze, field: ['#166534', '#3FA66B'] },
  { metal: METALS.bronze, field: ['#115E59', '#1FB2A0'], ribbon: true },
  { metal: METALS.silver, field: ['#075985', '#2BA4E0'], ribbon: true, leaves: 2 },
  { metal: METALS.silver, field: ['#1E3A8A', '#4F86F0'], ribbon: true, leaves: 4 },
  { metal: METALS.silver, field: ['#312E81', '#7471F0'], ribbon: true, leaves: 4, crest: 'star' },
  { metal: METALS.gold, field: ['#4C1D95', '#9461F5'], ribbon: true, leaves: 5, crest: 'star' },
  { metal: METALS.gold, field: ['#581C87', '#CB4FE0'], ribbon: true, leaves: 6, crest: 'stars' },
  { metal: METALS.gold, field: ['#701A75', '#F9803C'], ribbon: true, leaves: 6, crest: 'crown' },
];

const LEGEND: Regalia = {
  metal: METALS.gold,
  field: ['#0F0A2E', '#6D28D9'],
  ribbon: true,
  leaves: 7,
  crest: 'crown',
  halo: true,
};

const SHIELD = 'M32 14c5 3 10 4.3 16 4.5V35c0 9.5-6.5 16-16 20-9.5-4-16-10.5-16-20V18.5c6-.2 11-1.5 16-4.5z';
const HILLS = ['M14 47c8-7 14-6 20-2s10-3 16-4v16H14z', 'M14 52c10 0 14-5 20-5s8 3 16 3v8H14z'];
const RIBBON = 'M23 46 17.5 59l6-1.2L27 63l5-11 5 11 3.5-5.2 6 1.2L41 46z';
const HALO = star(32, 33, 31, 20, 0.74);
const GLINTS = sparkle(7, 9, 4.5) + sparkle(57, 9, 4.5);
const LEAF = 'M0 0C-2.8-2.4-2.6-6.2 0-9 2.6-6.2 2.8-2.4 0 0z';

/** The right half of a wreath, growing upwards from the shield's foot. */
function Laurel({ leaves, metal: [, middle, dark] }: { leaves: number; metal: Metal }): ReactNode {
  return Array.from({ length: leaves }, (_, index) => {
    const turn = 0.41 - index * 0.039;
    const stem = `translate(${around(32, 34, 21.5, turn)}) rotate(${turn * 360 - 90})`;
    return (
      <G key={index} transform={stem}>
        <Path d={LEAF} transform="rotate(-14)" fill={dark} />
        <Path d={LEAF} transform="rotate(42)" fill={middle} stroke={dark} strokeWidth={0.5} />
      </G>
    );
  });
}

/** A shield that gains a finer metal, a ribbon, laurels, stars and at last a crown as the rank rises. */
export function RankBadge({ rank, size }: { rank: number; size: number }): ReactNode {
  const id = useId();
  const { metal, field, ribbon, leaves = 0, crest, halo } = BY_RANK[rank - 1] ?? LEGEND;
  const [, middle, dark] = metal;
  const fontSize = [21, 17][String(rank).length - 1] ?? 12;
  return (
    // Without a crest there is room to draw the shield larger.
    <Svg aria-hidden width={size} height={size} viewBox={crest ? '0 0 64 64' : '3 7 58 58'}>
      <Defs>
        <Fade id={`${id}metal`} colors={metal} />
        <Fade id={`${id}field`} colors={field} />
        <ClipPath id={`${id}shield`}>
          <Path d={SHIELD} />
        </ClipPath>
      </Defs>
      {halo && <Path d={HALO} fill={middle} opacity={0.35} />}
      {halo && <Path d={GLINTS} fill={middle} />}
      {ribbon && <Path d={RIBBON} fill={field[1]} />}
      <Laurel leaves={leaves} metal={metal} />
      <G transform="translate(64 0) scale(-1 1)">
        <Laurel leaves={leaves} metal={metal} />
      </G>
      {crest && (
        <Path d={CRESTS[crest]} fill={middle} stroke={dark} strokeWidth={0.7} strokeLinejoin="round" />
      )}
      <Path d={SHIELD} fill={`url(#${id}field)`} />
      <G clipPath={`url(#${id}shield)`}>
        {HILLS.map((hill) => (
          <Path key={hill} d={hill} fill={field[0]} opacity={0.55} />
        ))}
      </G>
      <G fill="none" strokeLinejoin="round">
        <Path d={SHIELD} stroke={dark} strokeWidth={4.2} />
        <Path d={SHIELD} stroke={`url(#${id}metal)`} strokeWidth={3} />
      </G>
      <SvgText
        x={32}
        y={32 + fontSize * 0.36}
        fontFamily={FONT.heavy}
        fontSize={fontSize}
        textAnchor="middle"
        fill="#FFFFFF"
      >
        {rank}
      </SvgText>
    </Svg>
  );
}
