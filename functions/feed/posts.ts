import { FieldPath, Filter } from 'firebase-admin/firestore';
import { VISIBILITIES } from '@/domain/check-ins/check-in';
import { asSeenBy, type Viewer } from '@/domain/feed/audience';
import { FEED_PAGE } from '@/domain/feed/entry';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../core/area';
import { find, read } from '../core/reads';
import { seenBy, viewerOf } from './can-see';

export const getPost: Handler<'getPost'> = async (call, { checkInId }) => {
  const checkIn = await read(call.db.checkIns.doc(checkInId));
  const post = checkIn && (await seenBy(call, call.userId, checkIn));
  if (!post) throw new Refusal('not-found');
  return post;
};

/** The query itself leaves out the rest, so that no cursor or short page tells of a withheld check-in. */
function openTo(viewer: Viewer, authorId: string): Filter {
  if (viewer.id === authorId) return Filter.where('visibility', 'in', VISIBILITIES);
  if (viewer.friendIds.includes(authorId)) return Filter.where('visibility', 'in', ['public', 'friends']);
  return Filter.or(
    Filter.where('visibility', '==', 'public'),
    Filter.where('taggedUserIds', 'array-contains', viewer.id),
  );
}

export const listPosts: Handler<'listPosts'> = async (call, { userId, after }) => {
  const viewer = await viewerOf(call, call.userId, userId);
  if (!viewer) throw new Refusal('not-found');

  const newestFirst = call.db.checkIns
    .where('userId', '==', userId)
    .where('status', '==', 'visible')
    .where(openTo(viewer, userId))
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(FEED_PAGE);
  const found = await find(after ? newestFirst.startAfter(after.createdAt, after.id) : newestFirst);
  const last = found[FEED_PAGE - 1];
  return {
    items: found.flatMap((checkIn) => asSeenBy(checkIn, viewer) ?? []),
    next: last ? { createdAt: last.createdAt, id: last.id } : null,
  };
};
