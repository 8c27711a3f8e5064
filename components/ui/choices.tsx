import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Chip } from './chip';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value's title, in order. */
  options: Record<Value, string>;
  value: Value | null | undefined;
  onChange(value: Value): void;
}

function listed<Value extends string>(options: Record<Value, string>): [Value, string][] {
  return Object.entries(options) as [Value, string][];
}

/** One of two to five, side by side. In very large text they take a second line. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { borderColor: colors.border, backgroundColor: colors.card }]}
    >
      {listed(options).map(([option, title]) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View style={[styles.pill, option === value && { backgroundColor: colors.primary }]}>
            <Text variant="label" color={option === value ? 'onPrimary' : 'muted'} centred>
              {title}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** One of several, as chips that wrap. */
export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
  leading,
}: Props<Value> & { leading?(option: Value, chosen: boolean): ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {listed(options).map(([option, title]) => (
        <Chip
          key={option}
          role="radio"
          title={title}
          chosen={option === value}
          leading={leading?.(option, option === value)}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: RADIUS.hero,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: 3 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.pill, paddingHorizontal: SPACE.tight },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
});
