import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Mark } from '../ui/mark';

/** A whole screen with one thing in the middle: by default the mark, as on the splash screen. */
export function Interlude({ children = <Mark size={120} /> }: { children?: ReactNode }): ReactNode {
  return <View style={[styles.screen, { backgroundColor: useTheme().colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
});
