import type { User } from '@/domain/accounts/user';
import {
  awardId,
  dueAchievements,
  hasReward,
  isNewcomer,
  type UserAchievement,
} from '@/domain/achievements/awards';
import { type Achievement, achievementsAmong } from '@/domain/achievements/catalogue';
import type { Trigger } from '../core/area';
import { collectionOf } from '../core/collections';
import { Work } from '../core/work';
import { notify } from '../notifications/notify';
import { postToLedger } from '../rewards/ledger';

function isOwedSomething(user: User): boolean {
  if (user.deleteAt !== null || user.closed) return false;
  return (
    dueAchievements(user).length > 0 || (user.unpaidAchievementIds.length > 0 && !isNewcomer(user.stats))
  );
}

async function grant(work: Work, user: User, achievement: Achievement): Promise<void> {
  const { id, title } = achievement;
  user.achievementIds.push(id);
  if (hasReward(achievement)) user.unpaidAchievementIds.push(id);
  user.xpUnpublished = true;

  const awards = collectionOf<UserAchievement>(work.server.firestore, 'userAchievements');
  work.set(awards.doc(awardId(user.id, id)), { userId: user.id, achievementId: id, earnedAt: work.now });
  await notify(work, { userId: user.id, type: 'achievement', refId: id, message: `You earned ${title}.` });
}

async function payRewards(work: Work, user: User): Promise<void> {
  for (const { id, title, rewardBuds, rewardXp } of achievementsAmong(user.unpaidAchievementIds)) {
    await postToLedger(work, user, {
      buds: rewardBuds,
      xp: rewardXp,
      reason: 'achievement',
      refId: id,
      label: title,
    });
  }
  user.unpaidAchievementIds = [];
}

/** Nearly every action writes an account, so the change itself decides whether anything is read. */
export const awardAchievements: Trigger<'users'> = async (server, { id, after }) => {
  if (!after || !isOwedSomething(after)) return;
  await Work.run(server, async (work) => {
    const user = await work.account(id);
    if (!user || !isOwedSomething(user)) return;
    await Promise.all(dueAchievements(user).map((achievement) => grant(work, user, achievement)));
    if (!isNewcomer(user.stats)) await payRewards(work, user);
  });
};
