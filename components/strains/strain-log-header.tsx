import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { LOG_ORDER_NAMES } from '@/domain/strains/log';
import { STRAIN_TYPE_NAMES, type StrainLogEntry, type StrainType } from '@/domain/strains/strain';
import { counted } from '@/domain/text';
import type { StrainLog } from '@/hooks/profile/use-strain-log';
import { Badge } from '../ui/badge';
import { Segmented } from '../ui/choices';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SearchField } from '../ui/text-field';
import { STRAIN_LOOKS } from './strain-looks';

function TypeMix({ log }: { log: StrainLogEntry[] }): ReactNode {
  const { colors } = useTheme();
  const shares = (Object.keys(STRAIN_LOOKS) as StrainType[])
    .map((type) => ({
      type,
      backgroundColor: colors[STRAIN_LOOKS[type].color],
      count: log.filter((entry) => entry.type === type).length,
    }))
    .filter(({ count }) => count > 0);
  return (
    <Card gap={10}>
      <Row wrap style={styles.total}>
        <Text variant="strong">{counted(log.length, 'strain')} tried</Text>
        <Badge icon="lock-closed" title="Only you" />
      </Row>
      <Row gap={2} style={styles.bar}>
        {shares.map(({ type, backgroundColor, count }) => (
          <View key={type} style={{ flex: count, backgroundColor }} />
        ))}
      </Row>
      <View style={styles.legend}>
        {shares.map(({ type, backgroundColor, count }) => (
          <Row key={type} gap={6}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="small" color="muted">
              {STRAIN_TYPE_NAMES[type]} {count}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

/** Stands above the rows. The summary gives way to a search, so that results clear the keyboard. */
export function StrainLogHeader({ log, onSearch }: { log: StrainLog; onSearch(): void }): ReactNode {
  const browsing = log.typed === '';
  if (browsing && log.all.length === 0) return null;
  return (
    <Column>
      <SearchField
        label="Search your strains"
        value={log.typed}
        onChangeText={log.setTyped}
        onFocus={onSearch}
      />
      {browsing && <TypeMix log={log.all} />}
      <Segmented label="Order" options={LOG_ORDER_NAMES} value={log.order} onChange={log.setOrder} />
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: 'space-between' },
  bar: { height: 8, alignItems: 'stretch', borderRadius: RADIUS.pill, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.card },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
