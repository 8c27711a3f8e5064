import type { ReactNode } from 'react';
import { SPACE } from '@/constants/tokens';
import { STRAIN_TYPE_NAMES, type StrainLogEntry } from '@/domain/strains/strain';
import { counted, grouped } from '@/domain/text';
import { formatDate } from '@/services/locale';
import { Column, Row } from '../ui/layout';
import { IconTile } from '../ui/list';
import { Text } from '../ui/text';
import { STRAIN_LOOKS } from './strain-looks';

export function StrainRow({ entry }: { entry: StrainLogEntry }): ReactNode {
  const detail = `${STRAIN_TYPE_NAMES[entry.type]} · first tried ${formatDate(entry.firstTriedAt)}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${entry.name}, ${counted(entry.count, 'check-in')}, ${detail}`}
      gap={SPACE.gap}
    >
      <IconTile {...STRAIN_LOOKS[entry.type]} />
      <Column grow gap={0}>
        <Text variant="strong">{entry.name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      <Text variant="heading">
        {grouped(entry.count)}
        <Text variant="label" color="muted">
          ×
        </Text>
      </Text>
    </Row>
  );
}
