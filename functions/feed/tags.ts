import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Circle } from '@/domain/friends/circle';
import { rememberRemovedTag } from '../check-ins/removed-tags';
import type { Change, Steps } from '../core/area';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { notify, withdrawNotice } from '../notifications/notify';

/** Returns whether there was such a tag. */
async function untag(work: Work, checkInId: string, userId: string): Promise<boolean> {
  const ref = work.db.checkIns.doc(checkInId);
  const tagged = (await work.read(ref))?.taggedUserIds ?? [];
  if (!tagged.includes(userId)) return false;
  work.update(ref, { taggedUserIds: tagged.filter((id) => id !== userId) });
  return true;
}

/** Answers alike whether or not there is such a check-in. */
export const removeTag: Steps<'removeTag'> = async (work, user, { checkInId }) => {
  if (await untag(work, checkInId, user.id)) rememberRemovedTag(work, checkInId, user.id);
};

export async function dropTags(server: Server, authorId: string, taggedId: string): Promise<void> {
  const tagging = server.db.checkIns
    .where('userId', '==', authorId)
    .where('taggedUserIds', 'array-contains', taggedId);
  for await (const page of pagesOf(tagging)) {
    await Work.run(server, (work) => Promise.all(page.map(({ id }) => untag(work, id, taggedId))));
  }
}

function tagsOf(checkIn: CheckIn | null): string[] {
  return checkIn && checkIn.status !== 'removed' ? checkIn.taggedUserIds : [];
}

/** Notifies the friends whom a change tagged, and takes the notice back from those whose tag has gone. */
export async function announceTags(
  work: Work,
  { id, before, after }: Change<CheckIn>,
  current: CheckIn | null,
  { friendIds }: Circle,
): Promise<void> {
  const about = { type: 'tagged', refId: id } as const;
  const [earlier, standing] = [tagsOf(before), tagsOf(current)];
  for (const userId of earlier) if (!standing.includes(userId)) withdrawNotice(work, { ...about, userId });

  if (current?.status !== 'visible') return;
  const added = tagsOf(after).filter(
    (userId) => !earlier.includes(userId) && standing.includes(userId) && friendIds.includes(userId),
  );
  const cause = { actorId: current.userId, at: current.editedAt ?? current.createdAt };
  await Promise.all(added.map((userId) => notify(work, { ...about, ...cause, userId })));
}
