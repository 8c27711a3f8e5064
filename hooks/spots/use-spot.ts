import { useMember } from '@/contexts/member';
import type { Profile } from '@/domain/accounts/user';
import type { SpotDetail } from '@/domain/spots/contract';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';

export function useSpot(spotId: string): Loaded<SpotDetail> {
  return useActionResult('getSpot', { spotId }, { keepCopy: true });
}

/** Returns a function that finds someone's card, unless a block has come between since the detail was read. */
export function usePersonIn({ people }: SpotDetail): (userId: string) => Profile | undefined {
  const { me, circle } = useMember();
  return (userId) =>
    circle.hiddenIds.includes(userId) ? undefined : [me, ...people].find(({ id }) => id === userId);
}
