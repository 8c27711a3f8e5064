import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMember } from '@/contexts/member';
import type { Appearance } from '@/domain/accounts/user';
import { actionKey, useCaller } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure, showToast, type Toast } from '../feedback/toast';
import { useFriendRequests } from './use-friends';

const OUTCOMES = {
  requestFriend: { tone: 'success', title: 'Request sent' },
  acceptFriend: { tone: 'success', title: "You're now friends" },
  cancelFriendRequest: { tone: 'info', title: 'Request cancelled' },
  declineFriend: { tone: 'info', title: 'Request declined', detail: "They aren't told." },
  unfriend: { tone: 'info', title: 'Removed from your friends' },
} satisfies Record<string, Toast>;

type Step = keyof typeof OUTCOMES;
type Relation = 'friend' | 'received' | 'sent' | 'none';

interface FriendshipWith {
  /** Undefined until the requests have loaded. */
  relation: Relation | undefined;
  /** The step that is under way. */
  taking: Step | null;
  take(step: Step): void;
}

export function useRelation(userId: string): Relation | undefined {
  const { circle } = useMember();
  const { data, error } = useFriendRequests();
  if (circle.friendIds.includes(userId)) return 'friend';
  if (data?.received.some(({ id }) => id === userId)) return 'received';
  if (data?.sent.some(({ id }) => id === userId)) return 'sent';
  return data || error ? 'none' : undefined;
}

export function useFriendship({ id: userId, displayName }: Appearance): FriendshipWith {
  const call = useCaller();
  const queries = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (step: Step) => call(step, { userId }),
    onSuccess: (_, step) => showToast(OUTCOMES[step]),
    onError: showFailure,
    // Stays under way until the new relation is known, so that the old button never flashes back.
    onSettled: () => queries.invalidateQueries({ queryKey: actionKey('listFriendRequests') }),
  });

  async function take(step: Step): Promise<void> {
    const sure =
      step !== 'unfriend' ||
      (await confirm({
        title: `Unfriend ${displayName}?`,
        body: "You'll stop seeing each other's friends-only check-ins, except those you're tagged in. They aren't told.",
        confirmLabel: 'Unfriend',
        destructive: true,
      }));
    if (sure) mutate(step);
  }

  return {
    relation: useRelation(userId),
    taking: isPending ? variables : null,
    take: (step) => !isPending && void take(step),
  };
}
