import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

/** Apple's own button, which exists only on iOS. */
export function AppleButton({ onPress }: { onPress(): void }): ReactNode {
  const { scheme } = useTheme();
  if (Platform.OS !== 'ios') return null;
  return (
    <AppleAuthenticationButton
      key={scheme}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        scheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={RADIUS.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: TOUCH.large } });
