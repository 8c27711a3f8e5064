import { useId } from 'react';
import { useMember } from '@/contexts/member';
import type { ActionInput } from '@/domain/actions';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { actionKey, useCaller } from '../data/use-action';
import { type Paged, usePaged } from '../data/use-paged';

/**
 * Those of a member's check-ins that one may see. The list starts afresh with each visit and when a friendship
 * begins or ends, so that it never paints what has since been withheld.
 */
export function usePosts(userId: string): Paged<CheckIn> {
  const call = useCaller();
  const visit = useId();
  const friends = useMember().circle.friendIds.includes(userId);
  return usePaged<CheckIn, ActionInput<'listPosts'>['after']>(
    [...actionKey('listPosts', { userId }), { visit, friends }],
    (after) => call('listPosts', { userId, after }),
  );
}
