import type { MySpot, MySpotsCursor } from '@/domain/spots/contract';
import { actionKey, useCaller } from '../data/use-action';
import { type Paged, usePaged } from '../data/use-paged';

export function useMySpots(enabled: boolean): Paged<MySpot> {
  const call = useCaller();
  return usePaged<MySpot, MySpotsCursor>(actionKey('mySpots'), (after) => call('mySpots', { after }), {
    enabled,
    keepCopy: true,
  });
}
