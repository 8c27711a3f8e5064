import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SCRIM } from '@/constants/tokens';
import { turnViewerTo, useViewer } from '@/hooks/photos/viewer';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  index: number;
  count: number;
}

/** Its arrows serve those who cannot swipe. */
export function ViewerCounter({ index, count }: Props): ReactNode {
  const hasMore = useViewer((viewer) => viewer.hasMore);
  return (
    <Row gap={0} style={styles.counter}>
      <IconButton
        color="onMedia"
        icon="chevron-back"
        label="Previous photo"
        disabled={index === 0}
        onPress={() => turnViewerTo(index - 1)}
      />
      <Text
        aria-live="polite"
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {`${index + 1} of ${count}${hasMore ? '+' : ''}`}
      </Text>
      <IconButton
        color="onMedia"
        icon="chevron-forward"
        label="Next photo"
        disabled={index === count - 1}
        onPress={() => turnViewerTo(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { borderRadius: RADIUS.pill, backgroundColor: SCRIM },
  digits: { fontVariant: ['tabular-nums'] },
});
