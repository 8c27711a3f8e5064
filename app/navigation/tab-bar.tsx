import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TabRoutes } from '@/constants/routes';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useUnreadCount } from '@/hooks/notifications/use-unread';

/** In the order of the bar. */
export const TAB_ICONS = {
  Map: 'map',
  Feed: 'people',
  Store: 'bag-handle',
  Leaderboard: 'trophy',
  Profile: 'person-circle',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const unread = useUnreadCount() > 0;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACE.small),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const current = index === state.index;
        const icon = TAB_ICONS[name as keyof TabRoutes];
        const color = current ? 'primary' : 'muted';
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!current) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={current}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={current ? icon : `${icon}-outline`} size={24} color={color} />
            {name === 'Feed' && unread && (
              <View
                style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.background }]}
              />
            )}
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 6 },
  tab: { flex: 1, minHeight: 48, alignItems: 'center', gap: 2 },
  dot: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: 7,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
  label: { fontSize: 11, marginHorizontal: -10, textAlign: 'center' },
});
