import type { Millis } from '../time';
import type { Spot } from './spot';

/** Where the reward for adding a spot stands. */
export type SpotReward = { state: 'due'; at: Millis } | { state: 'held' | 'paid' | 'forfeited' };

type RewardClock = Required<Pick<Spot, 'rewardDueAt' | 'rewardPausedAt'>>;

/**
 * The wait counts time on the map, so it stands still while a zone or a moderator hides the spot. Reports
 * alone do not stop it: if they are dismissed, the spot should have been visible all along.
 */
export function rewardClock(
  { rewardDueAt, rewardPausedAt, hiddenBy }: Pick<Spot, keyof RewardClock | 'hiddenBy'>,
  now: Millis,
): RewardClock {
  if (rewardDueAt === null) return { rewardDueAt, rewardPausedAt: null };
  const since = rewardPausedAt ?? now;
  return hiddenBy.some((cause) => cause !== 'reports')
    ? { rewardDueAt, rewardPausedAt: since }
    : { rewardDueAt: rewardDueAt + Math.max(0, now - since), rewardPausedAt: null };
}
