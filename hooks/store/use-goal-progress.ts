import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { StoreItem } from '@/domain/store/item';
import { type GoalProgress, goalProgress } from '@/domain/store/purchase';
import { readDoc } from '@/services/firestore';
import { useFetched } from '../data/use-fetched';

/** Returns a function that says how near a balance is to the member's goal; null without a goal. */
export function useGoalProgress(): (buds: number) => GoalProgress | null {
  const { connection } = useAdapters();
  const { me } = useMember();
  const { data: goal } = useFetched(
    ['storeItem', me.goalItemId],
    () => readDoc<StoreItem>(connection, `storeItems/${me.goalItemId}`),
    { enabled: me.goalItemId !== null, keepCopy: true },
  );
  return (buds) => (goal?.active ? goalProgress(goal, { ...me, buds }) : null);
}
