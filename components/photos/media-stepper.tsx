import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SCRIM } from '@/constants/tokens';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  title: string;
  index: number;
  count: number;
  labels: [back: string, forward: string];
  onStep(by: -1 | 1): void;
}

/** A place in a row of photos between two arrows, legible on any photo. */
export function MediaStepper({ title, index, count, labels: [back, forward], onStep }: Props): ReactNode {
  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        color="onMedia"
        icon="chevron-back"
        label={back}
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text
        aria-live="polite"
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {title}
      </Text>
      <IconButton
        color="onMedia"
        icon="chevron-forward"
        label={forward}
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'center', borderRadius: RADIUS.pill, backgroundColor: SCRIM },
  digits: { fontVariant: ['tabular-nums'] },
});
