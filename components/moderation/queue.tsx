import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { REASON_NAMES, STATUS_NAMES, TARGET_NAMES } from '@/domain/moderation/report';
import type { QueueFilter } from '@/domain/moderation/report-case';
import { useCases } from '@/hooks/moderation/use-console';
import { Chip, ChipStrip } from '../ui/chip';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { CaseCard } from './case-card';
import { ConsoleList } from './console-list';
import { RadioList, type RadioListProps } from './radio-list';

const ALL_OPEN: QueueFilter = { status: 'open', targetType: null, reason: null };

function FilterChip<Value extends string>(props: RadioListProps<Value> & { value: Value }): ReactNode {
  const { label, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosen = value !== Object.keys(options)[0];
  return (
    <>
      <Chip
        role="button"
        title={options[value]}
        label={`${label}: ${options[value]}`}
        chosen={chosen}
        trailing={<Icon name="chevron-down" size={14} color={chosen ? 'onPrimary' : 'muted'} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <RadioList
            {...props}
            onChange={(option) => {
              setOpen(false);
              onChange(option);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function Queue(): ReactNode {
  const [filter, setFilter] = useState(ALL_OPEN);
  const cases = useCases(filter);
  const { status, targetType, reason } = filter;
  const set = (key: keyof QueueFilter) => (value: string) =>
    setFilter({ ...filter, [key]: value === 'all' ? null : value });

  const empty =
    status === 'open' && !targetType && !reason ? (
      <EmptyState
        icon="checkmark-done"
        title="All clear"
        body="No reports are waiting."
        action={{ title: 'Check again', onPress: cases.retry }}
      />
    ) : (
      <EmptyState
        icon="funnel"
        title="No reports match"
        action={{ title: 'Show all open reports', onPress: () => setFilter(ALL_OPEN) }}
      />
    );

  return (
    <>
      <View style={styles.filters}>
        <ChipStrip>
          <FilterChip label="Status" options={STATUS_NAMES} value={status} onChange={set('status')} />
          <FilterChip
            label="Type"
            options={{ all: 'All types', ...TARGET_NAMES }}
            value={targetType ?? 'all'}
            onChange={set('targetType')}
          />
          <FilterChip
            label="Reason"
            options={{ all: 'All reasons', ...REASON_NAMES }}
            value={reason ?? 'all'}
            onChange={set('reason')}
          />
        </ChipStrip>
      </View>
      <ConsoleList list={cases} empty={empty}>
        {(summary) => <CaseCard summary={summary} />}
      </ConsoleList>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.gutter, marginTop: -SPACE.tight, paddingBottom: SPACE.small },
});
