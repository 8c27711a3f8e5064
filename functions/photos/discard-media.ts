import { createHash } from 'node:crypto';
import type { CollectionReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { MOST_URLS_A_DISCARD } from '@/domain/photos/contract';
import { type Millis, MINUTE } from '@/domain/time';
import type { Handler, Sweep } from '../core/area';
import { collectionOf } from '../core/collections';
import { pagesOf, read } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { photosUsing, requireOwnMedia } from './own-media';

/** `mediaTrash/{id}`: files that are still to be removed from the media store. */
interface Trash {
  id: string;
  userId: string;
  urls: string[];
  dueAt: Millis;
}

/** A post that names the same files may still be on its way. */
const POST_IN_FLIGHT = 2 * MINUTE;
const AT_ONCE = 20;

function trashIn({ firestore }: Server): CollectionReference<Trash> {
  return collectionOf<Trash>(firestore, 'mediaTrash');
}

/** Has a member's files removed once the work is saved. A sweep tries until the store has done it. */
export function discardMedia(work: Work, userId: string, allUrls: string[], dueAt = work.now): Trash[] {
  const entries: Trash[] = [];
  for (let first = 0; first < allUrls.length; first += MOST_URLS_A_DISCARD) {
    const urls = allUrls.slice(first, first + MOST_URLS_A_DISCARD);
    entries.push({ id: createHash('sha256').update(urls.join()).digest('hex'), userId, urls, dueAt });
  }
  for (const entry of entries) work.set(trashIn(work.server).doc(entry.id), entry);
  return entries;
}

async function unusedFiles(server: Server, { userId, urls }: Trash): Promise<string[]> {
  const [user, photos] = await Promise.all([read(server.db.users.doc(userId)), photosUsing(server, urls)]);
  const used = photos.flatMap(({ status, files }) => (status === 'removed' ? [] : files));
  if (user?.avatarUrl && !user.closed) used.push(user.avatarUrl);
  return urls.filter((url) => !used.includes(url));
}

async function removeFiles(server: Server, entry: Trash): Promise<void> {
  const { media } = server;
  if (!media) return;
  const urls = await unusedFiles(server, entry);
  const removals = await Promise.allSettled(urls.map(async (url) => media.remove(url)));
  const left = urls.filter((_, index) => removals[index]?.status === 'rejected');

  const ref = trashIn(server).doc(entry.id);
  if (left.length > 0)
    logger.warn('The media store kept files that it was asked to remove', { files: left.length });
  await (left.length > 0 ? ref.set({ ...entry, urls: left }) : ref.delete());
}

/** Like `discardMedia`, with the first try made at once. */
export async function discardMediaNow(server: Server, userId: string, urls: string[]): Promise<void> {
  const entries = await Work.run(server, async (work) => discardMedia(work, userId, urls));
  await Promise.all(entries.map((entry) => removeFiles(server, entry)));
}

export const emptyTrash: Sweep = async (server) => {
  const due = trashIn(server).where('dueAt', '<=', server.now).orderBy('dueAt');
  for await (const page of pagesOf(due, AT_ONCE))
    await Promise.all(page.map((entry) => removeFiles(server, entry.data())));
};

export const discardUploads: Handler<'discardUploads'> = async (call, { urls }) => {
  requireOwnMedia(call, call.userId, urls);
  await Work.run(call, async (work) => discardMedia(work, call.userId, urls, work.now + POST_IN_FLIGHT));
};
