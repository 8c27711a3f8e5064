import type { ReactNode } from 'react';
import { SPACE } from '@/constants/tokens';
import { COLLECTIONS } from '@/domain/store/collections';
import { ITEM_TYPE_PLURALS } from '@/domain/store/item';
import type { StoreFilter } from '@/domain/store/shelves';
import { Chip, ChipStrip } from '../ui/chip';
import { Segmented } from '../ui/choices';
import { Column } from '../ui/layout';

export function StoreFilters({
  filter,
  onChange,
}: {
  filter: StoreFilter;
  onChange(filter: StoreFilter): void;
}): ReactNode {
  function toggle<Key extends 'only' | 'collectionId'>(
    key: Key,
    value: StoreFilter[Key],
    title: string,
  ): ReactNode {
    const chosen = filter[key] === value;
    return (
      <Chip
        key={value}
        title={title}
        chosen={chosen}
        onPress={() => onChange({ ...filter, [key]: chosen ? null : value })}
      />
    );
  }
  return (
    <Column gap={SPACE.tight}>
      <Segmented
        label="Type"
        options={{ all: 'All', ...ITEM_TYPE_PLURALS }}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <ChipStrip>
        {toggle('only', 'affordable', 'Affordable')}
        {toggle('only', 'owned', 'Owned')}
        {COLLECTIONS.map(({ id, name }) => toggle('collectionId', id, name))}
      </ChipStrip>
    </Column>
  );
}
