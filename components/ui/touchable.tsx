import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH } from '@/constants/tokens';
import { haptic } from '@/services/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** Needed unless the text inside says it all. */
  label?: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped: large enough for a thumb, with a role, and visibly pressed. */
export function Touchable({ label, onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      onPress={() => {
        haptic('tap');
        onPress();
      }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH.least, minWidth: TOUCH.least, justifyContent: 'center' },
  pressed: { transform: [{ scale: 0.98 }], opacity: 0.85 },
  disabled: { opacity: 0.45 },
});
