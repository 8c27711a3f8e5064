import type { ReactNode } from 'react';
import { SPACE } from '@/constants/tokens';
import type { Achievement } from '@/domain/achievements/catalogue';
import { Card, Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { AchievementBadge } from './achievement-badge';
import { AchievementProgress } from './achievement-progress';

export function NextAchievement({
  achievement,
  onPress,
}: {
  achievement: Achievement;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable label={`Next up: ${achievement.title}. ${achievement.description}`} onPress={onPress}>
      <Card>
        <Row gap={SPACE.card}>
          <AchievementBadge achievement={achievement} size={76} />
          <Column grow gap={2}>
            <Text variant="eyebrow" color="primary">
              Next up
            </Text>
            <Text variant="heading">{achievement.title}</Text>
            <Text variant="small" color="muted">
              {achievement.description}
            </Text>
            <AchievementProgress achievement={achievement} />
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
