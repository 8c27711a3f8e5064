import type { ColorName } from '@/constants/theme';
import { NEW_SPOT_REWARD, NEW_SPOT_WAIT } from '@/domain/rewards/rewards';
import type { SpotReward } from '@/domain/spots/reward';
import { HOUR, type Millis, MINUTE } from '@/domain/time';
import { formatDateTime } from '@/services/locale';
import type { IconName } from '../ui/icon';

interface RewardWording {
  icon: IconName;
  color: ColorName;
  /** Short enough for a badge. */
  title: string;
  detail: string;
}

const { buds, xp } = NEW_SPOT_REWARD;
const AMOUNT = `${buds} Buds and ${xp} XP`;

export const REWARD_PROMISE = `You get ${AMOUNT} once it has been on the map for ${NEW_SPOT_WAIT / HOUR} hours.`;

const SETTLED_OR_HELD = {
  held: { icon: 'pause', color: 'gold', title: 'Reward on hold', detail: REWARD_PROMISE },
  paid: {
    icon: 'checkmark',
    color: 'success',
    title: `Earned ${buds} Buds`,
    detail: `Adding it paid you ${AMOUNT}.`,
  },
  forfeited: {
    icon: 'close',
    color: 'muted',
    title: 'No reward',
    detail: 'A report about this spot was upheld.',
  },
} satisfies Record<string, RewardWording>;

export function rewardWording(reward: SpotReward, now: Millis): RewardWording {
  if (reward.state !== 'due') return SETTLED_OR_HELD[reward.state];
  const look = { icon: 'time-outline', color: 'primary' } as const;
  const left = reward.at - now;
  if (left <= 0)
    return {
      ...look,
      title: `${buds} Buds due`,
      detail: `${AMOUNT} are paid within minutes, or once any report is decided.`,
    };
  const wait = left < HOUR ? `${Math.ceil(left / MINUTE)} min` : `${Math.round(left / HOUR)} h`;
  return {
    ...look,
    title: `${buds} Buds in ${wait}`,
    detail: `${AMOUNT} are due ${formatDateTime(reward.at)}.`,
  };
}
