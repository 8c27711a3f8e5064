import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/tokens';

/** Springs in from above. It is on every screen, so it does without Reanimated, which loads after sign-in. */
export function DropIn({ style, ...props }: ViewProps): ReactNode {
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (still) shown.setValue(1);
      else
        Animated.spring(shown, { toValue: 1, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start();
    });
  }, [shown]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-SPACE.section, 0] });
  return <Animated.View {...props} style={[style, { opacity: shown, transform: [{ translateY }] }]} />;
}
