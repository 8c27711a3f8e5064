import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  title: string;
  onPress(): void;
  chosen?: boolean;
  /** `radio` for one of several, `checkbox` for a filter, `button` for a suggestion. */
  role?: 'radio' | 'checkbox' | 'button';
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  floating?: boolean;
}

export function Chip({
  title,
  chosen = false,
  role = 'checkbox',
  leading,
  trailing,
  floating,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const look = chosen
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={styles.target}
    >
      <View style={[styles.chip, look, floating && styles.floating]}>
        {leading}
        <Text variant="label" color={chosen ? 'onPrimary' : 'text'} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  // Short enough for the strip not to clip it.
  floating: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
  title: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  stripContent: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
});
