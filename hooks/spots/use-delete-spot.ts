import { useMember } from '@/contexts/member';
import { takingBackText } from '@/domain/check-ins/taking-back';
import { NEW_SPOT_REWARD, type Reward } from '@/domain/rewards/rewards';
import type { MySpot } from '@/domain/spots/contract';
import type { SpotReward } from '@/domain/spots/reward';
import { useCaller } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure, showToast } from '../feedback/toast';
import { useSpotChanged } from './use-spot-changed';

function costText({ state }: SpotReward, held: Reward): string {
  if (state === 'due' || state === 'held')
    return `You won't get its ${NEW_SPOT_REWARD.buds} Buds and ${NEW_SPOT_REWARD.xp} XP.`;
  return takingBackText(state === 'paid' ? NEW_SPOT_REWARD : null, held);
}

/** Returns a function that asks, deletes one of the member's spots, and resolves to whether it is gone. */
export function useDeleteSpot(): (spot: Pick<MySpot, 'id' | 'name' | 'reward'>) => Promise<boolean> {
  const { me, cache } = useMember();
  const call = useCaller();
  const spotChanged = useSpotChanged();

  return async ({ id, name, reward }) => {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      body: `${costText(reward, me)} Its ratings and the photos you added to it go too. Check-ins made there stay.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return false;
    try {
      await call('deleteSpot', { spotId: id });
      void cache.forgetCopiesOf(id);
      showToast({ tone: 'success', title: 'Spot deleted' });
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      spotChanged(id);
    }
  };
}
