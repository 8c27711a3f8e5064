import type { ColorName } from '@/constants/theme';
import type { Point } from '@/domain/geo/point';
import { RANGE_M } from '@/domain/geo/presence';
import { Refusal } from '@/domain/refusal';
import { formatDistance } from '@/services/locale';
import { useDistanceTo, usePosition } from '../location/use-position';

const AT_THE_SPOT_M = 5;

/** Whether the member is near enough to post at a point, in words. */
export function useRange(target: Point): { color: ColorName; text: string } {
  const { access, lost } = usePosition();
  const distance = useDistanceTo(target);
  if (access === 'denied') return { color: 'gold', text: new Refusal('location-denied').message };
  if (access === 'approximate') return { color: 'gold', text: new Refusal('location-approximate').message };
  if (access === 'unasked') return { color: 'muted', text: 'Your location is checked when you post.' };
  if (distance === null)
    return {
      color: 'muted',
      text: lost ? 'No position yet. Posting tries again.' : 'Finding your position…',
    };
  const away = distance < AT_THE_SPOT_M ? "You're here" : `${formatDistance(distance)} away`;
  return distance <= RANGE_M
    ? { color: 'success', text: `${away} · in range` }
    : { color: 'gold', text: `${away} · get within ${formatDistance(RANGE_M)}` };
}
