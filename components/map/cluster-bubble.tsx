import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { counted } from '@/domain/text';
import { Text } from '../ui/text';

export function clusterLabel(count: number): string {
  return `${counted(count, 'spot')}, zoom in`;
}

/** Its size is fixed, so that a map can draw it once and keep the picture. */
export function ClusterBubble({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={[styles.halo, { backgroundColor: tint(colors.primary, 0.25) }]}>
      <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
        <Text variant="label" color="onPrimary" allowFontScaling={false}>
          {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { width: 44, height: 44, borderRadius: 22, padding: 4 },
  bubble: { flex: 1, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
