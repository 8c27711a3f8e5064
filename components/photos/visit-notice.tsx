import type { ReactNode } from 'react';
import type { Point } from '@/domain/geo/point';
import { RANGE_M } from '@/domain/geo/presence';
import { useActionResult } from '@/hooks/data/use-action';
import { useDistanceTo } from '@/hooks/location/use-position';
import { formatDistance } from '@/services/locale';
import { Notice } from '../ui/notice';

/** Tells someone who could not post, before they pick any photos. */
export function VisitNotice({ spot }: { spot: Point & { id: string } }): ReactNode {
  const { data } = useActionResult('hasVisited', { spotId: spot.id }, { staleTime: 0, gcTime: 0 });
  const distance = useDistanceTo(spot);
  if (!data || data.visited || (distance !== null && distance <= RANGE_M)) return null;
  const where =
    distance === null
      ? 'Your location is checked when you post.'
      : `You are ${formatDistance(distance)} away.`;
  return (
    <Notice
      tone="warning"
      icon="walk"
      title="Photos come from visitors"
      body={`You haven't checked in here, so you need to be within ${formatDistance(RANGE_M)}. ${where}`}
    />
  );
}
