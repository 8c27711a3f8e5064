import type { CheckInOutcome } from '@/domain/check-ins/contract';
import { rankTitle } from '@/domain/rewards/ranks';
import { NO_REWARD_WORDING } from '@/domain/rewards/rewards';
import type { GoalProgress } from '@/domain/store/purchase';
import { celebrate } from '@/hooks/feedback/celebration';
import { showToast } from '@/hooks/feedback/toast';
import { RankBadge } from '../rewards/rank-badge';

export function announceCheckIn(
  { reward, noReward, newRank }: CheckInOutcome,
  goal: GoalProgress | null,
): void {
  if (reward)
    showToast({ tone: 'reward', title: `Checked in: +${reward.buds} Buds, +${reward.xp} XP`, ...goal });
  if (noReward) showToast({ tone: 'success', title: 'Checked in', detail: NO_REWARD_WORDING[noReward] });
  if (newRank)
    celebrate({
      eyebrow: 'New rank',
      title: rankTitle(newRank),
      detail: `You reached rank ${newRank}.`,
      art: <RankBadge rank={newRank} size={64} />,
    });
}
