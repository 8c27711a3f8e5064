import { useEffect, useRef } from 'react';
import { useMember } from '@/contexts/member';
import { forgetMembers } from '@/storage/forget-members';
import { actionKey, useOutdate } from '../data/use-action';
import { showFailure } from '../feedback/toast';

const EVERY_READ: [] = [];

/** Keeps what the device holds in step with friendships and blocks, whichever of the two members made them. */
export function useFollowCircle(): void {
  const { circle, cache } = useMember();
  const outdate = useOutdate();
  const previous = useRef(circle);

  useEffect(() => {
    const earlier = previous.current;
    previous.current = circle;
    forgetMembers(cache, circle.hiddenIds).catch(showFailure);
    if (earlier.hiddenIds.join() !== circle.hiddenIds.join()) outdate(EVERY_READ);
    else if (earlier.friendIds.join() !== circle.friendIds.join())
      outdate(actionKey('listFriends'), actionKey('listFriendRequests'));
  }, [circle, cache, outdate]);
}
