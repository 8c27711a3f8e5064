import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION, FLOATING, RADIUS, SPACE } from '@/constants/tokens';
import { useCelebrations } from '@/hooks/feedback/celebration';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Confetti } from './confetti';

const ABOVE_BARS = 150;

export function CelebrationHost(): ReactNode {
  const current = useCelebrations(({ queue }) => queue[0]);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(`${current.eyebrow}: ${current.title}`);
    const timer = setTimeout(
      () => useCelebrations.setState(({ queue }) => ({ queue: queue.slice(1) })),
      DURATION.toast,
    );
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  return (
    <View key={current.title} style={[styles.stage, { bottom: bottom + ABOVE_BARS }]}>
      <Confetti />
      <Animated.View entering={ZoomIn}>
        <Card style={[styles.card, FLOATING]}>
          <Row gap={SPACE.card}>
            {current.art}
            <Column grow gap={2}>
              <Text variant="eyebrow" color="gold">
                {current.eyebrow}
              </Text>
              <Text variant="title">{current.title}</Text>
              {current.detail ? (
                <Text variant="small" color="muted">
                  {current.detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: SPACE.gutter, right: SPACE.gutter, pointerEvents: 'none' },
  card: { borderRadius: RADIUS.hero },
});
