import type { User } from '@/domain/accounts/user';
import { Refusal } from '@/domain/refusal';
import type { Call, Handler } from '../core/area';
import { find } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { writeLog } from './log';
import { holderOf, recordOf } from './members';

/**
 * Acts for the moderator whose call it is given, and otherwise for the operator. The claim and the account
 * must agree: the claim comes first, so that it is there when the app sees the role and renews its token,
 * and it goes last, so that a demotion bites at once.
 */
export async function assignRole(by: Server | Call, userId: string, role: User['role']): Promise<void> {
  const call = 'commit' in by ? by : null;
  const appointing = role === 'moderator';

  async function changeAccount(work: Work): Promise<void> {
    const user = await work.account(userId);
    if (!user) throw new Refusal('not-found');
    if (user.role === role) return;
    user.role = role;
    writeLog(work, {
      action: appointing ? 'appoint' : 'demote',
      moderatorId: call?.userId ?? null,
      memberId: userId,
    });
  }

  if (appointing) await by.auth.setCustomUserClaims(userId, { moderator: true });
  await (call ? call.commit(changeAccount) : Work.run(by, changeAccount));
  if (!appointing) await by.auth.setCustomUserClaims(userId, null);
}

export const setRole: Handler<'setRole'> = async (call, { handle, role }) => {
  const userId = await holderOf(call, handle);
  // This also keeps the last moderator in office.
  if (userId === call.userId) throw new Refusal('own-case');
  await assignRole(call, userId, role);
};

export const listModerators: Handler<'listModerators'> = async ({ db, now }) =>
  (await find(db.users.where('role', '==', 'moderator')))
    .filter((user) => user.deleteAt === null)
    .map((user) => recordOf(user, now))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
