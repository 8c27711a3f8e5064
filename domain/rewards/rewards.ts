import { HOUR, type Millis, utcDay } from '../time';

export interface Reward {
  buds: number;
  xp: number;
}

export const CHECK_IN_REWARD: Reward = { buds: 10, xp: 20 };
export const NEW_SPOT_REWARD: Reward = { buds: 25, xp: 50 };
export const NEW_SPOT_WAIT = 24 * HOUR;
export const SAME_SPOT_WAIT = 4 * HOUR;
export const REWARDED_CHECK_INS_A_DAY = 10;

export interface RewardedVisit {
  spotId: string;
  at: Millis;
}

export type NoRewardReason = 'same-spot' | 'daily-cap';

export const NO_REWARD_WORDING: Record<NoRewardReason, string> = {
  'same-spot': `No Buds this time: a spot pays once every ${SAME_SPOT_WAIT / HOUR} hours.`,
  'daily-cap': `No Buds this time: you've had today's ${REWARDED_CHECK_INS_A_DAY} rewarded check-ins.`,
};

/** The rewarded check-ins that can still hold back a reward. The rest need not be remembered. */
export function stillCounting(visits: RewardedVisit[], now: Millis): RewardedVisit[] {
  return visits.filter(({ at }) => utcDay(at) === utcDay(now) || now - at < SAME_SPOT_WAIT);
}

export function whyNoReward(visits: RewardedVisit[], spotId: string, now: Millis): NoRewardReason | null {
  if (visits.some((visit) => visit.spotId === spotId && now - visit.at < SAME_SPOT_WAIT)) return 'same-spot';
  const today = visits.filter(({ at }) => utcDay(at) === utcDay(now));
  return today.length >= REWARDED_CHECK_INS_A_DAY ? 'daily-cap' : null;
}

/** What reversing `paid` takes from someone who holds `held`: never more than they have. */
export function takenBack(paid: Reward, held: Reward): Reward {
  return { buds: Math.min(paid.buds, held.buds), xp: Math.min(paid.xp, held.xp) };
}
