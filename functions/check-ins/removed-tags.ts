import type { CollectionReference } from 'firebase-admin/firestore';
import type { Trigger } from '../core/area';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';
import type { Work } from '../core/work';

/** Kept apart from the check-in, whose readers should not learn who was once tagged in it. */
interface RemovedTag {
  checkInId: string;
  userId: string;
}

function removedTags({ firestore }: Server): CollectionReference<RemovedTag> {
  return collectionOf(firestore, 'removedTags');
}

/** Records that a member took their own tag off a check-in, so that no edit puts it back. */
export function rememberRemovedTag(work: Work, checkInId: string, userId: string): void {
  work.set(removedTags(work.server).doc(`${checkInId}_${userId}`), { checkInId, userId });
}

export async function hasRemovedTag(work: Work, checkInId: string, userId: string): Promise<boolean> {
  return (await work.read(removedTags(work.server).doc(`${checkInId}_${userId}`))) !== null;
}

export const forgetRemovedTags: Trigger<'checkIns'> = async (server, { id, after }) => {
  if (after) return;
  const { docs } = await removedTags(server).where('checkInId', '==', id).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
};
