import { createHash } from 'node:crypto';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { type FeedEntry, feedPath } from '@/domain/feed/entry';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';
import type { Work } from '../core/work';

export function feedOf({ firestore }: Server, userId: string): CollectionReference<FeedEntry> {
  return collectionOf<FeedEntry>(firestore, feedPath(userId));
}

export function addToFeeds(work: Work, checkIn: CheckIn, userIds: string[]): void {
  const { id, createdAt, taggedUserIds } = checkIn;
  const revision = createHash('sha256').update(JSON.stringify(checkIn)).digest('base64url').slice(0, 12);
  for (const userId of userIds) {
    work.set(feedOf(work.server, userId).doc(id), {
      checkInId: id,
      authorId: checkIn.userId,
      tagged: taggedUserIds.includes(userId),
      revision,
      createdAt,
    });
  }
}
