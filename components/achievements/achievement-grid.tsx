import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import {
  type Achievement,
  type AchievementGroup,
  ACHIEVEMENTS,
  GROUP_NAMES,
} from '@/domain/achievements/catalogue';
import { progressOn } from '@/domain/achievements/criterion';
import { Section } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { AchievementBadge } from './achievement-badge';
import { AchievementProgress } from './achievement-progress';

interface Props {
  group: AchievementGroup;
  onOpen(achievement: Achievement): void;
}

/** One group of the member's achievements, earned and locked. */
export function AchievementGrid({ group, onOpen }: Props): ReactNode {
  const { me } = useMember();
  const listed = ACHIEVEMENTS.filter((achievement) => achievement.group === group);
  const isEarned = ({ id }: Achievement): boolean => me.achievementIds.includes(id);
  return (
    <Section
      title={GROUP_NAMES[group]}
      aside={
        <Text variant="label" color="muted">
          {listed.filter(isEarned).length} of {listed.length}
        </Text>
      }
    >
      <View style={styles.grid}>
        {listed.map((achievement) => {
          const locked = !isEarned(achievement);
          const { done, needed } = progressOn(achievement.criterion, me.stats);
          return (
            <Touchable
              key={achievement.id}
              label={`${achievement.title}, ${locked ? `${done} of ${needed}` : 'earned'}`}
              onPress={() => onOpen(achievement)}
              style={styles.cell}
            >
              <AchievementBadge achievement={achievement} size={84} locked={locked} />
              <Text variant="caption" color={locked ? 'muted' : 'text'} centred>
                {achievement.title}
              </Text>
              {locked && (
                <View style={styles.progress}>
                  <AchievementProgress achievement={achievement} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.card, marginHorizontal: -SPACE.small },
  cell: { width: '33.33%', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.tight },
  progress: { width: 84 },
});
