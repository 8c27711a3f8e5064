import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, tint } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'primary' }: Props): ReactNode {
  const ink = useTheme().colors[color];
  const percent = Math.round(Math.max(0, Math.min(1, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tint(ink, 0.18) }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
