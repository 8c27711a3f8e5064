import type { Stats, User } from '../accounts/user';
import type { Millis } from '../time';
import { type Achievement, ACHIEVEMENTS } from './catalogue';
import { meets, progressOn } from './criterion';

/** `userAchievements/{awardId}`: read by its owner alone. */
export interface UserAchievement {
  userId: string;
  achievementId: string;
  earnedAt: Millis;
}

export function awardId(userId: string, achievementId: string): string {
  return `${userId}_${achievementId}`;
}

type Holder = Pick<User, 'stats' | 'achievementIds'>;

export const REWARD_WAITS = 'Rewards wait until your tenth check-in or third spot.';

/** A newcomer earns badges, but is paid for none yet: throwaway accounts could befriend and upvote each other. */
export function isNewcomer({ checkIns, spots }: Stats): boolean {
  return checkIns < 10 && spots < 3;
}

function locked({ achievementIds }: Holder): Achievement[] {
  return ACHIEVEMENTS.filter(({ id }) => !achievementIds.includes(id));
}

export function dueAchievements(user: Holder): Achievement[] {
  return locked(user).filter(({ criterion }) => meets(criterion, user.stats));
}

/** The locked achievement that is furthest along. */
export function nextAchievement(user: Holder): Achievement | undefined {
  const share = ({ criterion }: Achievement): number => {
    const { done, needed } = progressOn(criterion, user.stats);
    return done / needed;
  };
  return locked(user).sort((a, b) => share(b) - share(a))[0];
}

export function hasReward({ rewardBuds, rewardXp }: Achievement): boolean {
  return rewardBuds > 0 || rewardXp > 0;
}

/** The summed rewards, as "+25 Buds, +50 XP". */
export function rewardText(...achievements: Achievement[]): string {
  const total = (part: 'rewardBuds' | 'rewardXp'): number =>
    achievements.reduce((sum, achievement) => sum + achievement[part], 0);
  return `+${total('rewardBuds')} Buds, +${total('rewardXp')} XP`;
}
