import type { CheckIn } from '../check-ins/check-in';
import type { Circle } from '../friends/circle';

export interface Viewer extends Circle {
  id: string;
}

function isShared({ status, visibility }: CheckIn): boolean {
  return status === 'visible' && visibility !== 'private';
}

/** Whether it is the viewer's own, or reaches them as a friend or by a tag. firestore.rules says the same. */
export function reaches(checkIn: CheckIn, viewer: Viewer): boolean {
  if (checkIn.userId === viewer.id) return true;
  if (!isShared(checkIn) || viewer.hiddenIds.includes(checkIn.userId)) return false;
  return viewer.friendIds.includes(checkIn.userId) || checkIn.taggedUserIds.includes(viewer.id);
}

function visibleTags({ taggedUserIds }: CheckIn, { hiddenIds }: Circle): string[] {
  return taggedUserIds.filter((id) => !hiddenIds.includes(id));
}

/** As much of a check-in as the viewer may see. A stranger gets no tags: those friends never chose to be public. */
export function asSeenBy(checkIn: CheckIn, viewer: Viewer): CheckIn | null {
  if (reaches(checkIn, viewer)) return { ...checkIn, taggedUserIds: visibleTags(checkIn, viewer) };
  const isPublic = isShared(checkIn) && checkIn.visibility === 'public';
  return isPublic && !viewer.hiddenIds.includes(checkIn.userId) ? { ...checkIn, taggedUserIds: [] } : null;
}

/** The members in whose feeds a check-in belongs, given its author's circle. */
export function feedAudience(checkIn: CheckIn | null, circle: Circle): string[] {
  if (!checkIn || checkIn.status === 'removed') return [];
  const others = isShared(checkIn) ? [...circle.friendIds, ...visibleTags(checkIn, circle)] : [];
  return [...new Set([checkIn.userId, ...others])];
}
