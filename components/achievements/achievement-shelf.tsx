import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { hasReward } from '@/domain/achievements/awards';
import { type Achievement, ACHIEVEMENTS } from '@/domain/achievements/catalogue';
import { messageOf } from '@/domain/refusal';
import { useEarned } from '@/hooks/achievements/use-earned';
import { Button } from '../ui/button';
import { ChipStrip } from '../ui/chip';
import { Section } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { AchievementBadge } from './achievement-badge';
import { AchievementSheet } from './achievement-sheet';

const SIZE = 60;
const FIRST_ONES = ACHIEVEMENTS.filter((achievement) => !hasReward(achievement));

function Badges({ earned, own }: { earned: Achievement[]; own: boolean }): ReactNode {
  const [opened, setOpened] = useState<Achievement | null>(null);
  // One's own shelf is never bare: the easiest badges wait on it in grey.
  const shown = own ? [...new Set([...earned, ...FIRST_ONES])] : earned;
  if (shown.length === 0) return <Text color="muted">None yet.</Text>;
  return (
    <>
      <ChipStrip>
        {shown.map((achievement) => {
          const locked = !earned.includes(achievement);
          return (
            <Touchable
              key={achievement.id}
              label={`${achievement.title}, ${locked ? 'locked' : 'earned'}`}
              onPress={() => setOpened(achievement)}
            >
              <AchievementBadge achievement={achievement} size={SIZE} locked={locked} />
            </Touchable>
          );
        })}
      </ChipStrip>
      {opened && <AchievementSheet achievement={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

/** A member's earned badges under a heading of their own. It scrolls out over the screen's gutters. */
export function AchievementShelf({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const own = useMember().me.id === userId;
  const { data, error, retry } = useEarned(userId);
  return (
    <Section
      title="Achievements"
      aside={
        own && (
          <Button
            small
            kind="quiet"
            title="See all"
            label="See all achievements"
            onPress={() => navigation.navigate('Achievements')}
            style={styles.all}
          />
        )
      }
    >
      {data ? (
        <Badges earned={data} own={own} />
      ) : error ? (
        <Notice tone="warning" title={messageOf(error)} action={{ title: 'Try again', onPress: retry }} />
      ) : (
        <Skeleton height={SIZE} radius={RADIUS.pill} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ all: { marginVertical: -SPACE.gap, marginRight: -SPACE.gap } });
