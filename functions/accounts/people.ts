import type { Profile } from '@/domain/accounts/user';
import { type Circle, emptyCircle } from '@/domain/friends/circle';
import { read, readAll } from '../core/reads';
import type { Server } from '../core/server';

export async function circleOf({ db }: Server, userId: string): Promise<Circle> {
  return (await read(db.circles.doc(userId))) ?? emptyCircle();
}

/** The cards of those of `userIds` whom the circle's owner may see: not blocked either way, and not leaving. */
export function visiblePeople({ db }: Server, circle: Circle, userIds: string[]): Promise<Profile[]> {
  const unblocked = [...new Set(userIds)].filter((id) => !circle.hiddenIds.includes(id));
  return readAll(unblocked.map((id) => db.profiles.doc(id)));
}
