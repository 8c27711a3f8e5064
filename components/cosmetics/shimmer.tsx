import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useOnScreen } from '@/hooks/store/use-on-screen';

/** A streak of light that crosses its parent now and then. */
export function Shimmer({ borderRadius }: Pick<ViewStyle, 'borderRadius'>): ReactNode {
  const view = useRef<View>(null);
  const moves = !useReducedMotion();
  const onScreen = useOnScreen(view, moves);
  if (!moves) return null;
  return (
    <View
      ref={view}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { borderRadius, overflow: 'hidden' }]}
    >
      <Animated.View style={[animated.sweep, { animationPlayState: onScreen ? 'running' : 'paused' }]}>
        <View style={styles.streak} />
      </Animated.View>
    </View>
  );
}

const animated = css.create({
  sweep: {
    flex: 1,
    animationName: {
      from: { transform: [{ translateX: '-30%' }] },
      '45%, 100%': { transform: [{ translateX: '130%' }] },
    },
    animationDuration: 3600,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

const styles = StyleSheet.create({
  streak: {
    flex: 1,
    width: 7,
    backgroundColor: '#FFFFFF66',
    boxShadow: '0 0 12px 7px #FFFFFF59',
    transform: [{ rotate: '20deg' }, { scaleY: 1.5 }],
  },
});
