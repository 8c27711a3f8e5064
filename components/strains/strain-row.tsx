import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { STRAIN_TYPE_NAMES, type StrainLogEntry } from '@/domain/strains/strain';
import { counted } from '@/domain/text';
import { formatDate } from '@/services/locale';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { STRAIN_LOOKS } from './strain-looks';

export function StrainRow({ entry }: { entry: StrainLogEntry }): ReactNode {
  const { colors } = useTheme();
  const { color, icon } = STRAIN_LOOKS[entry.type];
  const detail = `${STRAIN_TYPE_NAMES[entry.type]} · first tried ${formatDate(entry.firstTriedAt)}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${entry.name}, ${counted(entry.count, 'check-in')}, ${detail}`}
      gap={SPACE.gap}
    >
      <View style={[styles.sign, { backgroundColor: tint(colors[color], 0.12) }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Column grow gap={0}>
        <Text variant="strong">{entry.name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      <Text variant="heading">
        {entry.count.toLocaleString('en')}
        <Text variant="label" color="muted">
          ×
        </Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  sign: { width: 46, height: 46, borderRadius: RADIUS.input, alignItems: 'center', justifyContent: 'center' },
});
