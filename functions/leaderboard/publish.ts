import { cardOf } from '@/domain/accounts/user';
import { weekId } from '@/domain/time';
import type { Sweep } from '../core/area';
import { finishAll } from '../core/background';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { alignRows, rowsOn } from './rows';

/** Each member has a transaction of their own, so that one who is checking in holds up nobody else. */
const MEMBERS_AT_ONCE = 50;
const ROWS_AT_ONCE = 400;

async function publishMember(work: Work, userId: string): Promise<void> {
  const cardRef = work.db.profiles.doc(userId);
  const [user, card] = await Promise.all([work.account(userId), work.read(cardRef)]);
  if (!user?.xpUnpublished) return;

  user.published = { xp: user.xp, week: user.week, achievementIds: user.achievementIds };
  user.xpUnpublished = false;
  // A member who is leaving has no card.
  if (card) work.set(cardRef, cardOf(user));
  await alignRows(work, userId);
}

async function dropPastWeeks(server: Server): Promise<void> {
  const weekly = rowsOn(server, 'weekly');
  const past = weekly.where('week', '<', weekId(server.now)).limit(ROWS_AT_ONCE);
  let dropped: number;
  do {
    dropped = await Work.run(server, async (work) => {
      const rows = await work.find(past);
      rows.forEach(({ id }) => work.delete(weekly.doc(id)));
      return rows.length;
    });
  } while (dropped === ROWS_AT_ONCE);
}

/** The only way by which XP, rank and achievements reach other members. */
export const publishStandings: Sweep = async (server) => {
  const publications: Promise<void>[] = [];
  for await (const page of pagesOf(server.db.users.where('xpUnpublished', '==', true), MEMBERS_AT_ONCE)) {
    const started = page.map(({ id }) => Work.run(server, (work) => publishMember(work, id)));
    publications.push(...started);
    // A fault is raised at the end, so that it starves no later page.
    await Promise.allSettled(started);
  }
  await finishAll([...publications, dropPastWeeks(server)]);
};
