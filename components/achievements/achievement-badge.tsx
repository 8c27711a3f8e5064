import { memo, type ReactNode, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useTheme } from '@/contexts/theme';
import type { Achievement, AchievementGroup, AchievementId } from '@/domain/achievements/catalogue';
import { Fade, type Metal, METALS } from '../rewards/metals';
import { around, disc } from '../rewards/outlines';
import { BELONGING_SCENES } from './art/belonging';
import { CONTRIBUTING_SCENES } from './art/contributing';
import { EXPLORING_SCENES } from './art/exploring';
import type { Scene } from './art/scene';

const SCENES: Record<AchievementId, Scene> = {
  ...EXPLORING_SCENES,
  ...CONTRIBUTING_SCENES,
  ...BELONGING_SCENES,
};

const PETALS = Array.from(
  { length: 12 },
  (_, index) => `A14 14 0 0 1 ${around(48, 48, 40, (index + 1) / 12)}`,
);

const OUTLINES: Record<AchievementGroup, string> = {
  exploring: disc(48, 48, 42),
  contributing:
    'M42 5.6q6-3.4 12 0l27.7 16q6 3.4 6 10.4v32q0 7-6 10.4L54 90.4q-6 3.4-12 0l-27.7-16q-6-3.4-6-10.4V32q0-7 6-10.4z',
  belonging: `M48 8${PETALS.join('')}z`,
};

/** The darkest and lightest grey of a locked badge. */
const LOCKED_GREYS = { light: [160, 250], dark: [20, 96] } as const;

function metalFor({ rewardBuds }: Achievement): Metal {
  if (rewardBuds === 0) return METALS.bronze;
  return rewardBuds < 50 ? METALS.silver : METALS.gold;
}

function greyed(color: string, [darkest, lightest]: readonly [number, number]): string {
  const channel = (at: number): number => parseInt(color.slice(at, at + 2), 16) / 255;
  const brightness = 0.3 * channel(1) + 0.59 * channel(3) + 0.11 * channel(5);
  const grey = Math.round(darkest + brightness * (lightest - darkest));
  return `rgb(${grey}, ${grey}, ${grey})`;
}

interface Props {
  achievement: Achievement;
  size: number;
  locked?: boolean;
}

/** An enamel pin: its group gives the shape, and its reward the metal. */
export const AchievementBadge = memo(function AchievementBadge({
  achievement,
  size,
  locked,
}: Props): ReactNode {
  const id = useId();
  const { scheme } = useTheme();
  const ink = (color: string): string => (locked ? greyed(color, LOCKED_GREYS[scheme]) : color);
  const { sky, shapes } = SCENES[achievement.id];
  const outline = OUTLINES[achievement.group];
  const metal = metalFor(achievement);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <Fade id={`${id}sky`} colors={sky.map(ink)} />
        <Fade id={`${id}rim`} colors={metal.map(ink)} />
        <ClipPath id={`${id}face`}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path d={outline} fill={`url(#${id}sky)`} />
      <G clipPath={`url(#${id}face)`} strokeLinecap="round" strokeLinejoin="round">
        {shapes.map(({ d, color, opacity, width, turn }, index) => (
          <Path
            key={index}
            d={d}
            opacity={opacity}
            transform={turn ? `rotate(${turn} 48 48)` : undefined}
            {...(width ? { fill: 'none', stroke: ink(color), strokeWidth: width } : { fill: ink(color) })}
          />
        ))}
      </G>
      <G fill="none" strokeLinejoin="round">
        <Path d={outline} stroke={ink(metal[2])} strokeWidth={6} />
        <Path d={outline} stroke={`url(#${id}rim)`} strokeWidth={4.4} />
      </G>
    </Svg>
  );
});
