import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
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
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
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
