import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LedgerEntry, LedgerReason } from '@/domain/rewards/ledger';
import { describeEntry, signed } from '@/domain/store/ledger-words';
import { formatDateTime } from '@/services/locale';
import type { IconName } from '../ui/icon';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/list';
import { Text } from '../ui/text';

export const REASON_ICONS: Record<LedgerReason, IconName> = {
  checkIn: 'location',
  newSpot: 'add-circle',
  achievement: 'ribbon',
  purchase: 'bag-handle',
  reversal: 'arrow-undo',
};

export function Amounts({ buds, xp }: { buds: number; xp: number }): ReactNode {
  return (
    <Column gap={0} style={styles.amounts}>
      {buds !== 0 && (
        <Text variant="label" color={buds > 0 ? 'success' : 'text'}>
          {signed(buds, 'Bud')}
        </Text>
      )}
      {xp !== 0 && (
        <Text variant="caption" color={xp > 0 ? 'gold' : 'muted'}>
          {signed(xp, 'XP', 'XP')}
        </Text>
      )}
    </Column>
  );
}

export function LedgerRow({ entry }: { entry: LedgerEntry }): ReactNode {
  return (
    <ListRow
      icon={REASON_ICONS[entry.reason]}
      title={describeEntry(entry)}
      detail={formatDateTime(entry.createdAt)}
      trailing={<Amounts buds={entry.deltaBuds} xp={entry.deltaXp} />}
    />
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
