import { useEffect, useRef } from 'react';
import { useMember } from '@/contexts/member';
import type { User } from '@/domain/accounts/user';
import { hasReward, REWARD_WAITS, rewardText } from '@/domain/achievements/awards';
import { achievementsAmong } from '@/domain/achievements/catalogue';
import { celebrate } from '@/hooks/feedback/celebration';
import { BudsIcon } from '../ui/buds';
import { AchievementBadge } from './achievement-badge';

function announce(before: User, after: User): void {
  const isUnpaid = (id: string): boolean => after.unpaidAchievementIds.includes(id);

  for (const earned of achievementsAmong(
    after.achievementIds.filter((id) => !before.achievementIds.includes(id)),
  )) {
    const reward = isUnpaid(earned.id) ? REWARD_WAITS : rewardText(earned);
    celebrate({
      eyebrow: 'Achievement earned',
      title: earned.title,
      detail: hasReward(earned) ? reward : earned.description,
      art: <AchievementBadge achievement={earned} size={64} />,
    });
  }

  const paidLate = achievementsAmong(before.unpaidAchievementIds.filter((id) => !isUnpaid(id)));
  if (paidLate.length > 0) {
    celebrate({
      eyebrow: 'Worth the wait',
      title: rewardText(...paidLate),
      detail: `For ${paidLate.map(({ title }) => title).join(', ')}.`,
      art: <BudsIcon size={56} />,
    });
  }
}

/**
 * Celebrates achievements as they arrive. The account starts from the device's copy, so those earned while
 * the app was closed count too.
 */
export function AchievementHerald(): null {
  const { me } = useMember();
  const announced = useRef(me);
  useEffect(() => {
    announce(announced.current, me);
    announced.current = me;
  }, [me]);
  return null;
}
