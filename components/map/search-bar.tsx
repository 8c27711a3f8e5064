import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING, RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon } from '../ui/icon';
import { Mark } from '../ui/mark';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const SEARCH_LABEL = 'Search the map';

/** Looks like a field, and opens the Search screen. */
export function SearchBar({ found, onPress }: { found?: string; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={SEARCH_LABEL}
      onPress={onPress}
      style={[styles.bar, FLOATING, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Mark size={30} />
      <Text
        color={found ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.prompt}
      >
        {found ?? SEARCH_LABEL}
      </Text>
      <Icon name="search" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: TOUCH.large,
    paddingLeft: SPACE.gap,
    paddingRight: SPACE.card,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  prompt: { flex: 1 },
});
