import type { Area } from '../core/area';
import { listBlocked, listFriendRequests, listFriends } from './lists';
import { makeMove } from './make-move';
import { searchMembers } from './search-members';

export const friends: Area = {
  actions: { searchMembers, listFriends, listFriendRequests, listBlocked },
  transactions: {
    requestFriend: makeMove('request'),
    acceptFriend: makeMove('accept'),
    cancelFriendRequest: makeMove('cancel'),
    declineFriend: makeMove('decline'),
    unfriend: makeMove('unfriend'),
    blockUser: makeMove('block'),
    unblockUser: makeMove('unblock'),
  },
};
