import type { ReactNode } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONT } from '@/constants/tokens';

export function RankBadge({ rank, size }: { rank: number; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M32 4 56 17v30L32 60 8 47V17z"
        fill="#6D28D9"
        stroke="#FCD34D"
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <SvgText x={32} y={41} fontFamily={FONT.heavy} fontSize={25} textAnchor="middle" fill="#FFFFFF">
        {rank}
      </SvgText>
    </Svg>
  );
}
