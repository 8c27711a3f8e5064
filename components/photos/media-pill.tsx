import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS, SCRIM } from '@/constants/tokens';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  icon?: IconName;
  title?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label that stays legible on any photo. Touches pass through it. */
export function MediaPill({ icon, title, style }: Props): ReactNode {
  return (
    <Row gap={5} style={[styles.pill, !title && styles.round, style]}>
      {icon && <Icon name={icon} size={14} color="onMedia" />}
      {title ? (
        <Text
          variant="caption"
          color="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: SCRIM,
    pointerEvents: 'none',
  },
  round: { paddingHorizontal: 7 },
  title: { flexShrink: 1 },
});
