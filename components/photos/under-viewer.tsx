import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewer } from '@/hooks/photos/viewer';

/** Keeps a phone's screen reader out of the screens that the viewer covers. */
export function UnderViewer({ children }: { children: ReactNode }): ReactNode {
  const covered = useViewer(({ currentId }) => currentId !== null);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={styles.screens}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
