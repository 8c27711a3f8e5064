import { handleKey } from '@/domain/accounts/fields';
import { type Appearance, appearanceOf, isSuspended, type User } from '@/domain/accounts/user';
import type { MemberRecord } from '@/domain/moderation/console';
import { Refusal } from '@/domain/refusal';
import type { Millis } from '@/domain/time';
import { read, readAll } from '../core/reads';
import type { Server } from '../core/server';

export function recordOf(user: User, now: Millis): MemberRecord {
  const { suspendedUntil, closed, createdAt } = user;
  return { ...appearanceOf(user), suspended: isSuspended(user, now), suspendedUntil, closed, createdAt };
}

/** Reads some members at once, and returns a look-up that gives null for whoever is gone. */
export async function appearancesOf(
  { db }: Server,
  userIds: (string | null)[],
): Promise<(userId: string | null) => Appearance | null> {
  const users = await readAll([...new Set(userIds)].flatMap((id) => (id ? [db.users.doc(id)] : [])));
  const byId = new Map<string | null, Appearance>(users.map((user) => [user.id, appearanceOf(user)]));
  return (userId) => byId.get(userId) ?? null;
}

/** The id of the member with this handle, unless they are leaving. */
export async function holderOf({ db }: Server, handle: string): Promise<string> {
  const holder = await read(db.handles.doc(handleKey(handle)));
  if (!holder || !(await read(db.profiles.doc(holder.userId)))) throw new Refusal('no-such-handle');
  return holder.userId;
}
