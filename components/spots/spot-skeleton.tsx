import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '@/constants/tokens';
import { Column } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';

export function SpotSkeleton(): ReactNode {
  return (
    <Column role="progressbar" aria-label="Loading" gap={SPACE.card}>
      <Skeleton height={220} radius={RADIUS.hero} />
      <Skeleton width="70%" height={32} />
      <Skeleton width="50%" height={16} />
      <Skeleton height={64} radius={RADIUS.card} />
      <Skeleton height={200} radius={RADIUS.card} />
    </Column>
  );
}
