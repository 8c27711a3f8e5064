import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Point } from '@/domain/geo/point';
import { isRefusal } from '@/domain/refusal';
import type { SpotForm } from '@/domain/spots/contract';
import { reach } from '@/services/reach';
import type { PostDraft } from '../check-ins/use-post-draft';
import { useCaller, useOutdate } from '../data/use-action';
import { ZONE_CELLS } from '../map/use-zones';
import { useSpotChanged } from './use-spot-changed';

interface NewSpot extends SpotForm {
  pin: Point;
  /** Null if it has not come yet. */
  address: string | null;
}

type AddedSpot = Point & { id: string };

/** An address that has not come gets this much longer, and then the spot is saved without one. */
const ADDRESS_WAIT_MS = 3_000;

/** `onAdded` is called even if the screen has been left by then. */
export function useAddSpot(
  draft: PostDraft,
  onAdded: (spot: AddedSpot) => void,
): UseMutationResult<AddedSpot, Error, NewSpot> {
  const call = useCaller();
  const outdate = useOutdate();
  const spotChanged = useSpotChanged();
  const lateAddress = (pin: Point): Promise<string | null> =>
    reach(ADDRESS_WAIT_MS, () => call('reverseGeocode', pin)).then(
      ({ address }) => address,
      () => null,
    );

  return useMutation({
    async mutationFn({ pin, address: known, ...details }) {
      const [proof, address] = await Promise.all([draft.gather(), known ?? lateAddress(pin)]);
      const { spotId } = await call('addSpot', { ...details, ...pin, ...proof, address });
      return { id: spotId, ...pin };
    },
    onSuccess(spot) {
      draft.finish();
      spotChanged(spot.id);
      onAdded(spot);
    },
    // The zone may be newer than those that the map has.
    onError: (error) => isRefusal(error, 'restricted-zone') && outdate([ZONE_CELLS]),
  });
}
