import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATION } from '@/constants/tokens';

const PAPERS = ['#A78BFA', '#FCD34D', '#4ADE80', '#FB923C', '#38BDF8', '#F0ABFC'];
const PIECES = 42;

/** Evenly scattered fractions from irrational steps, so that rendering needs no randomness. */
function scatter(index: number, step: number): number {
  return (index * step) % 1;
}

function Piece({ index, time }: { index: number; time: SharedValue<number> }): ReactNode {
  const sideways = (scatter(index, 0.618) - 0.5) * 440;
  const lift = 700 + scatter(index, 0.755) * 900;
  const spin = (scatter(index, 0.57) - 0.5) * 1600;
  const flight = useAnimatedStyle(() => {
    const t = time.get();
    return {
      opacity: Math.min(1, (1 - t) * 4),
      transform: [
        { translateX: sideways * Math.sqrt(t) },
        { translateY: lift * t * (t * 0.9 - 1) * 1.2 },
        { rotate: `${spin * t}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: PAPERS[index % PAPERS.length] }, flight]} />;
}

/** One burst, up from the middle of its parent. */
export function Confetti(): ReactNode {
  const time = useSharedValue(0);
  useEffect(
    () => time.set(withTiming(1, { duration: DURATION.confetti, easing: Easing.out(Easing.quad) })),
    [time],
  );
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} time={time} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
