import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { RADIUS, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Column, Row } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** At the end of the label's line: "Optional", or a counter. */
  aside?: string;
  hint?: string;
  hintColor?: ColorName;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  aside,
  hint,
  hintColor = 'muted',
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Row style={styles.labels}>
        <Text variant="label">{label}</Text>
        {aside ? (
          <Text variant="small" color="muted">
            {aside}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color={hintColor}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outlined box around an input. */
export function InputBox({
  focused,
  invalid,
  children,
}: {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const borderColor = invalid ? colors.danger : focused ? colors.primary : colors.border;
  return <Row style={[styles.box, { borderColor, backgroundColor: colors.card }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  box: {
    minHeight: TOUCH.large,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
    paddingLeft: 14,
    paddingRight: 4,
  },
});
