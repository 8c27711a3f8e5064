import { isSuspended } from '@/domain/accounts/user';
import { Refusal } from '@/domain/refusal';
import type { Steps } from '../core/area';
import { discardMedia } from '../photos/discard-media';
import { requireOwnMedia } from '../photos/own-media';

export const editProfile: Steps<'editProfile'> = async (work, user, input) => {
  const { displayName = user.displayName, avatarUrl = user.avatarUrl } = input;
  const onlyRemovesAvatar = input.avatarUrl === null && displayName === user.displayName;
  if (!onlyRemovesAvatar && isSuspended(user, work.now))
    throw new Refusal('suspended', { until: user.suspendedUntil });

  if (avatarUrl !== user.avatarUrl) {
    if (avatarUrl) requireOwnMedia(work.server, user.id, [avatarUrl]);
    if (user.avatarUrl) discardMedia(work, user.id, [user.avatarUrl]);
  }
  user.displayName = displayName;
  user.avatarUrl = avatarUrl;
};
