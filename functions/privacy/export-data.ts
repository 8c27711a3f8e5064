import type { Query } from 'firebase-admin/firestore';
import type { Handler } from '../core/area';
import { find, read } from '../core/reads';
import { listBlocked, listFriendRequests, listFriends } from '../friends/lists';
import { holdingsOf } from './holdings';

/** Nothing in it tells the member more than the app does: no decline, no block against them, no moderator. */
export const exportData: Handler<'exportData'> = async (call) => {
  const { db, firestore, userId } = call;
  const queries: Record<string, Query> = {
    ...holdingsOf(call, userId),
    spots: db.spots
      .where('creatorId', '==', userId)
      .select('id', 'name', 'category', 'description', 'lat', 'lng', 'address', 'status', 'createdAt'),
    ratings: db.ratings.where('userId', '==', userId),
    photoVotes: firestore.collection('photoVotes').where('userId', '==', userId),
    reports: firestore
      .collection('reports')
      .where('reporterId', '==', userId)
      .select('targetType', 'targetId', 'reason', 'comment', 'createdAt'),
  };
  const [lists, signIn, whereabouts, friends, friendRequests, blocked] = await Promise.all([
    Promise.all(Object.entries(queries).map(async ([name, query]) => [name, await find(query)] as const)),
    call.auth.getUser(userId),
    read(db.whereabouts.doc(userId)),
    listFriends(call, {}),
    listFriendRequests(call, {}),
    listBlocked(call, {}),
  ]);
  return {
    format: 1,
    exportedAt: call.now,
    account: { ...call.user, email: signIn.email ?? null },
    lastPosition: whereabouts?.lastSeen ?? null,
    friends,
    friendRequests,
    blocked,
    ...Object.fromEntries(lists),
  };
};
