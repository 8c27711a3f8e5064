import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Column, Row } from './layout';

interface Props {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = 8 }: Props): ReactNode {
  const { colors } = useTheme();
  const pulse = !useReducedMotion() && animated.pulse;
  return (
    <Animated.View
      testID="skeleton"
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.fill }, pulse]}
    />
  );
}

/** Stands in for a list of rows that each have a picture and two lines. */
export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Column role="progressbar" aria-label="Loading" gap={SPACE.card}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={SPACE.gap}>
          <Skeleton width={48} height={48} radius={24} />
          <Column grow gap={SPACE.small}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const animated = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
