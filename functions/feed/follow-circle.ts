import { FEED_PAGE } from '@/domain/feed/entry';
import type { Circle } from '@/domain/friends/circle';
import type { Trigger } from '../core/area';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { addToFeeds, feedOf } from './entries';
import { dropTags } from './tags';

type Tie = 'friend' | 'hidden';

function tiesIn(circle: Circle | null): Map<string, Tie> {
  return new Map<string, Tie>([
    ...(circle?.friendIds ?? []).map((id) => [id, 'friend'] as const),
    ...(circle?.hiddenIds ?? []).map((id) => [id, 'hidden'] as const),
  ]);
}

async function currentTie(work: Work, userId: string, otherId: string): Promise<Tie | undefined> {
  return tiesIn(await work.read(work.db.circles.doc(userId))).get(otherId);
}

async function addRecent(work: Work, userId: string, friendId: string): Promise<void> {
  const recent = await work.find(
    work.db.checkIns
      .where('userId', '==', friendId)
      .where('status', '==', 'visible')
      .where('visibility', 'in', ['public', 'friends'])
      .orderBy('createdAt', 'desc')
      .limit(FEED_PAGE),
  );
  for (const checkIn of recent) addToFeeds(work, checkIn, [userId]);
}

async function removeAuthor(server: Server, userId: string, authorId: string): Promise<void> {
  for await (const page of pagesOf(feedOf(server, userId).where('authorId', '==', authorId))) {
    await Work.run(server, async (work) => {
      const tie = await currentTie(work, userId, authorId);
      if (tie === 'friend') return;
      for (const entry of page) if (tie === 'hidden' || !entry.data().tagged) work.delete(entry.ref);
    });
  }
}

/** Brings a new friend's recent check-ins into a feed, and takes out a former friend's or a blocked member's. */
export const followCircle: Trigger<'circles'> = async (server, { id: userId, before, after }) => {
  if (!after) return;
  const [earlier, later] = [tiesIn(before), tiesIn(after)];
  for (const otherId of new Set([...earlier.keys(), ...later.keys()])) {
    if (earlier.get(otherId) === later.get(otherId)) continue;
    const tie = await Work.run(server, async (work) => {
      const standing = await currentTie(work, userId, otherId);
      if (standing === 'friend') await addRecent(work, userId, otherId);
      return standing;
    });
    if (tie !== 'friend') await removeAuthor(server, userId, otherId);
    if (tie === 'hidden') await dropTags(server, userId, otherId);
  }
};
