import { achievementsAmong } from '@/domain/achievements/catalogue';
import { Refusal } from '@/domain/refusal';
import { circleOf } from '../accounts/people';
import type { Handler } from '../core/area';
import { read } from '../core/reads';

export const getAchievements: Handler<'getAchievements'> = async (call, { userId }) => {
  const [circle, holder] = await Promise.all([circleOf(call, call.userId), read(call.db.users.doc(userId))]);
  if (!holder || holder.deleteAt !== null || circle.hiddenIds.includes(userId))
    throw new Refusal('not-found');
  // The account lists them in the order in which they were earned, which is nobody else's business.
  return { achievementIds: achievementsAmong(holder.published.achievementIds).map(({ id }) => id) };
};
