import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Text } from './text';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the room that is left, and lets text inside it truncate. */
  grow?: boolean;
}

export function Column({ gap = SPACE.gap, grow, style, ...props }: BoxProps): ReactNode {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Row({ gap = SPACE.small, wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Card({ style, ...props }: BoxProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    />
  );
}

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row>
        <Text role="heading" variant="heading" style={styles.grow}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.card },
});
