import type { SpotDetail } from '@/domain/spots/contract';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';

export function useSpot(spotId: string): Loaded<SpotDetail> {
  return useActionResult('getSpot', { spotId }, { keepCopy: true });
}
