import { feedAudience } from '@/domain/feed/audience';
import { emptyCircle } from '@/domain/friends/circle';
import type { Trigger } from '../core/area';
import { Work } from '../core/work';
import { addToFeeds, feedOf } from './entries';
import { announceTags } from './tags';

/** Points the feeds of a check-in's audience at it, and takes it out of the feeds that it has left. */
export const fanOut: Trigger<'checkIns'> = async (server, change) => {
  const { id, before, after } = change;
  const authorId = (after ?? before)?.userId;
  if (!authorId) return;

  await Work.run(server, async (work) => {
    const [stored, storedCircle] = await Promise.all([
      work.read(work.db.checkIns.doc(id)),
      work.read(work.db.circles.doc(authorId)),
    ]);
    // An author without a circle is being erased, and nothing of theirs may be written back.
    const current = storedCircle && stored;
    const circle = storedCircle ?? emptyCircle();

    const audience = new Set(feedAudience(current, circle));
    const earlier = new Set([before, after].flatMap((version) => feedAudience(version, circle)));
    for (const userId of earlier) if (!audience.has(userId)) work.delete(feedOf(server, userId).doc(id));
    if (current) addToFeeds(work, current, [...audience]);
    await announceTags(work, change, current, circle);
  });
};
