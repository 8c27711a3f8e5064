import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export interface RadioListProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of several, as outlined rows. */
export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  const { colors } = useTheme();
  const plain = { borderColor: colors.border, backgroundColor: colors.card };
  const marked = { borderColor: colors.primary, backgroundColor: tint(colors.primary, 0.08) };
  return (
    <Column role="radiogroup" aria-label={label} gap={SPACE.small}>
      {(Object.keys(options) as Value[]).map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.option, chosen ? marked : plain]}
          >
            <Row gap={SPACE.gap}>
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={chosen ? 'primary' : 'muted'}
              />
              <Text style={styles.title}>{options[option]}</Text>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: RADIUS.input, paddingHorizontal: SPACE.gap, paddingVertical: 10 },
  title: { flex: 1 },
});
