import type { User } from '@/domain/accounts/user';
import { Refusal } from '@/domain/refusal';
import type { Server } from '../core/server';
import { Work } from '../core/work';

/** The account changes first: both it and the claim must agree, so a demotion bites at once. */
export async function assignRole(server: Server, userId: string, role: User['role']): Promise<void> {
  await Work.run(server, async (work) => {
    const user = await work.account(userId);
    if (!user) throw new Refusal('not-found');
    user.role = role;
  });
  await server.auth.setCustomUserClaims(userId, role === 'moderator' ? { moderator: true } : null);
}
