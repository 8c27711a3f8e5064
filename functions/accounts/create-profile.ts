import { isAdult } from '@/domain/accounts/age';
import { handleKey } from '@/domain/accounts/fields';
import { cardOf, newUser } from '@/domain/accounts/user';
import { emptyCircle } from '@/domain/friends/circle';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../core/area';
import { read } from '../core/reads';
import { Work } from '../core/work';
import { requireOwnMedia } from '../photos/own-media';

export const checkHandle: Handler<'checkHandle'> = async ({ db }, { handle }) => ({
  available: (await read(db.handles.doc(handleKey(handle)))) === null,
});

export const createProfile: Handler<'createProfile'> = async (call, input) => {
  const { db, now, userId } = call;
  const { handle, displayName, birthDate, avatarUrl = null } = input;

  // A retry after a lost reply finds the account in place, and must never delete it.
  if (await read(db.users.doc(userId))) return;

  if (!isAdult(birthDate, now, input.utcOffsetMinutes ?? 0)) {
    await call.auth.deleteUsers([userId]);
    throw new Refusal('underage');
  }
  // A token outlives its sign-in by up to an hour: someone just turned away must not retry with another date.
  if ((await call.auth.getUsers([{ uid: userId }])).users.length === 0) throw new Refusal('signed-out');
  if (avatarUrl) requireOwnMedia(call, userId, [avatarUrl]);

  await Work.run(call, async (work) => {
    const handleRef = db.handles.doc(handleKey(handle));
    const [existing, holder] = await Promise.all([work.account(userId), work.read(handleRef)]);
    if (existing) return;
    if (holder) throw new Refusal('handle-taken');

    const user = newUser({ id: userId, handle, displayName, birthDate, avatarUrl }, now);
    work.set(handleRef, { userId });
    work.set(db.users.doc(userId), user);
    work.set(db.profiles.doc(userId), cardOf(user));
    work.set(db.circles.doc(userId), emptyCircle());
  });
};
