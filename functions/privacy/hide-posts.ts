import type { Query } from 'firebase-admin/firestore';
import { type Hideable, withCause } from '@/domain/content-status';
import type { Trigger } from '../core/area';
import { pagesOf } from '../core/reads';
import { Work } from '../core/work';

/** Takes a leaving member's posts out of covers, counts and lists, and puts them back on their return. */
export const hidePostsWhileLeaving: Trigger<'users'> = async (server, { id, before, after }) => {
  if (!before || !after || (before.deleteAt === null) === (after.deleteAt === null)) return;
  const { checkIns, photos, users } = server.db;

  for (const posts of [
    checkIns.where('userId', '==', id),
    photos.where('uploaderId', '==', id),
  ] as Query<Hideable>[]) {
    for await (const page of pagesOf(posts)) {
      await Work.run(server, async (work) => {
        const author = await work.read(users.doc(id));
        const leaving = author?.deleteAt !== null;
        await Promise.all(
          page.map(async ({ ref }) => {
            const post = await work.read(ref);
            if (post && post.hiddenBy.includes('authorLeaving') !== leaving)
              work.update(ref, withCause(post, 'authorLeaving', leaving));
          }),
        );
      });
    }
  }
};
