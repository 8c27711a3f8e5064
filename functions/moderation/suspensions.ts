import { isSuspended, type User } from '@/domain/accounts/user';
import type { Term } from '@/domain/moderation/verdicts';
import { Refusal } from '@/domain/refusal';
import { DAY, type Millis } from '@/domain/time';
import type { Handler, Steps, Sweep } from '../core/area';
import type { Work } from '../core/work';
import { workThrough } from '../core/work-through';
import { notify } from '../notifications/notify';
import { writeLog } from './log';
import { recordOf } from './members';
import { readPage } from './queries';

/** A second suspension never shortens one that is running. */
export function suspend(user: User, term: Term, now: Millis): void {
  const running = isSuspended(user, now) ? (user.suspendedUntil ?? Infinity) : 0;
  const until = Math.max(running, term === 'permanent' ? Infinity : now + term * DAY);
  user.suspended = true;
  user.suspendedUntil = until === Infinity ? null : until;
}

function release(work: Work, user: User, notice: { message: string; occasion: string }): Promise<void> {
  user.suspended = false;
  user.suspendedUntil = null;
  return notify(work, { ...notice, userId: user.id, type: 'moderation', refId: user.id });
}

export const liftSuspension: Steps<'liftSuspension'> = async (work, moderator, { userId, reason }) => {
  const user = await work.account(userId);
  if (!user) throw new Refusal('not-found');
  if (!isSuspended(user, work.now)) return;
  await release(work, user, {
    message: `A moderator lifted your suspension. Reason: ${reason}`,
    occasion: writeLog(work, {
      action: 'liftSuspension',
      moderatorId: moderator.id,
      memberId: userId,
      reason,
    }),
  });
};

export const endSuspensions: Sweep = (server) =>
  workThrough(server, server.db.users.where('suspendedUntil', '<=', server.now), async (work, { id }) => {
    const user = await work.account(id);
    if (!user?.suspended || isSuspended(user, work.now)) return;
    await release(work, user, {
      message: 'Your suspension has ended. Welcome back.',
      occasion: `ended${user.suspendedUntil}`,
    });
  });

export const listSuspended: Handler<'listSuspended'> = async ({ db, now }, { cursor }) => {
  const page = await readPage(db.users.where('suspended', '==', true), {
    by: 'createdAt',
    direction: 'desc',
    size: 30,
    cursor,
  });
  return { ...page, items: page.items.map((user) => recordOf(user, now)).filter((user) => user.suspended) };
};
