import type { ReactNode } from 'react';
import type { SpotDetail } from '@/domain/spots/contract';
import { useRange } from '@/hooks/check-ins/use-range';
import { SpotCard } from '../spots/spot-card';

/** The spot, and whether the member is near enough to check in. */
export function RangeCard({ detail }: { detail: SpotDetail }): ReactNode {
  const range = useRange(detail.spot);
  const { spot, zoneName } = detail;
  return zoneName ? (
    <SpotCard spot={spot} color="danger" text={`In a restricted zone: ${zoneName}`} />
  ) : (
    <SpotCard spot={spot} {...range} />
  );
}
