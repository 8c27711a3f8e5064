import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { FLOATING, RADIUS, SCRIM, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  /** `floating` lies on the map, and `onMedia` on a photo. */
  kind?: 'plain' | 'outlined' | 'floating' | 'onMedia';
  color?: ColorName;
  /** A number in the corner. Say it in the label too. */
  count?: number;
}

export function IconButton({ icon, kind = 'plain', color, count = 0, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const outlined = { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
  const looks = {
    plain: null,
    outlined,
    floating: [outlined, FLOATING],
    onMedia: { backgroundColor: SCRIM },
  };
  return (
    <Touchable {...props} style={[styles.button, looks[kind], style]}>
      <Icon name={icon} size={22} color={color ?? (kind === 'onMedia' ? 'onMedia' : 'text')} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors.primary }]}>
          <Text variant="caption" color="onPrimary" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH.least, height: TOUCH.least, borderRadius: RADIUS.pill, alignItems: 'center' },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
