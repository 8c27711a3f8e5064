import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '@/constants/mark';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

export function Mark({ size, color = 'primary' }: { size: number; color?: ColorName }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={MARK.pin} fill={useTheme().colors[color]} />
      {MARK.scene.map((shape) => (
        <Path key={shape.fill} {...shape} />
      ))}
    </Svg>
  );
}
