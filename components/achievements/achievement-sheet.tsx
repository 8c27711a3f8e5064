import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMember } from '@/contexts/member';
import { hasReward, isNewcomer, REWARD_WAITS, rewardText } from '@/domain/achievements/awards';
import type { Achievement } from '@/domain/achievements/catalogue';
import { useEarnedAt } from '@/hooks/achievements/use-earned';
import { formatDate } from '@/services/locale';
import { Badge } from '../ui/badge';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { AchievementBadge } from './achievement-badge';
import { AchievementProgress } from './achievement-progress';

interface Props {
  achievement: Achievement;
  onClose(): void;
}

/** An achievement up close, always in colour, with where the member themselves stands on it. */
export function AchievementSheet({ achievement, onClose }: Props): ReactNode {
  const { me } = useMember();
  const earnedAt = useEarnedAt(achievement);
  const earned = me.achievementIds.includes(achievement.id);
  const waits = earned
    ? me.unpaidAchievementIds.includes(achievement.id)
    : hasReward(achievement) && isNewcomer(me.stats);
  return (
    <Sheet title={achievement.title} onClose={onClose}>
      <Column style={styles.centred}>
        <AchievementBadge achievement={achievement} size={168} />
        <Text centred>{achievement.description}</Text>
        <Row wrap style={styles.centred}>
          {earned ? (
            <Badge
              color="primary"
              icon="checkmark"
              title={earnedAt ? `Yours since ${formatDate(earnedAt)}` : 'Yours'}
            />
          ) : (
            <Badge icon="lock-closed" title="Not yours yet" />
          )}
          {hasReward(achievement) && <Badge color="success" title={rewardText(achievement)} />}
        </Row>
        {!earned && <AchievementProgress achievement={achievement} />}
        {waits && (
          <Text variant="small" color="muted" centred>
            {REWARD_WAITS}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
