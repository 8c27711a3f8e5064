import { z } from 'zod/v3';
import type { Profile } from '../accounts/user';
import { action } from '../action';
import { feedActions } from '../feed/contract';
import { id, line } from '../fields';
import { grouped } from '../text';
import type { Millis } from '../time';
import { MOST_FRIENDS } from './friendship';
import { SEARCH_LENGTH } from './handle-search';

/** Newest first. */
export interface FriendRequests {
  received: Profile[];
  sent: Profile[];
}

export interface BlockedMember {
  userId: string;
  /** Null for someone who has left, or who has blocked the caller too. */
  person: Profile | null;
  blockedAt: Millis;
}

const nothing = z.object({});
const someone = z.object({ userId: id });

export const friendActions = {
  searchMembers: action('member', z.object({ query: line(0, SEARCH_LENGTH.max) })).returns<Profile[]>(),
  listFriends: action('member', nothing).returns<Profile[]>(),
  listFriendRequests: action('member', nothing).returns<FriendRequests>(),
  listBlocked: action('member', nothing).returns<BlockedMember[]>(),
  requestFriend: action('contributor', someone, () => ({ friendRequests: 1 })).returns(),
  acceptFriend: action('contributor', someone).returns(),
  cancelFriendRequest: action('member', someone).returns(),
  declineFriend: action('member', someone).returns(),
  unfriend: action('member', someone).returns(),
  blockUser: action('member', someone).returns(),
  unblockUser: action('member', someone).returns(),
  ...feedActions,
};

export const friendRefusals = {
  'too-many-friends': `You have ${grouped(MOST_FRIENDS)} friends, which is the most. Remove one to add another.`,
  'their-friends-full': "They can't add any more friends.",
};
