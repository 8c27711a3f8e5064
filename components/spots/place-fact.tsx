import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { SPACE } from '@/constants/tokens';
import type { Point } from '@/domain/geo/point';
import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  icon: IconName;
  title: string;
  detail: string | null;
  detailColor?: ColorName;
}

/** Stands in where there is no address. */
export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** One line under a small map. */
export function PlaceFact({ icon, title, detail, detailColor = 'muted' }: Props): ReactNode {
  return (
    <Row gap={SPACE.gap}>
      <Icon name={icon} size={22} color="muted" />
      <Column grow gap={0}>
        <Text selectable variant="label">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color={detailColor}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
