import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, tint } from '@/constants/theme';
import { RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { ink: 'onPrimary', fill: 'primary', opacity: 1 },
  secondary: { ink: 'primary', fill: 'primary', opacity: 0.1 },
  quiet: { ink: 'primary', fill: 'primary', opacity: 0 },
  destructive: { ink: 'onPrimary', fill: 'danger', opacity: 1 },
  caution: { ink: 'danger', fill: 'danger', opacity: 0.1 },
} satisfies Record<string, { ink: ColorName; fill: ColorName; opacity: number }>;

interface Props extends Pick<TouchableProps, 'onPress' | 'disabled' | 'label' | 'style'> {
  title: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** 44 points high instead of 52. */
  small?: boolean;
  /** Shares its row's width. */
  grow?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  title,
  kind = 'primary',
  icon,
  small,
  grow,
  busy,
  onPress,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, fill, opacity } = KINDS[kind];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        !small && styles.large,
        grow && styles.grow,
        { backgroundColor: tint(colors[fill], opacity) },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />
      )}
      <Text variant={small ? 'label' : 'strong'} color={ink} centred style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.input,
    paddingHorizontal: 14,
    paddingVertical: SPACE.small,
  },
  large: { minHeight: TOUCH.large, borderRadius: RADIUS.card, gap: SPACE.small },
  grow: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
});
