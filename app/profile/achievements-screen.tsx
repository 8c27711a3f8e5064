import { type ReactNode, useState } from 'react';
import { AchievementGrid } from '@/components/achievements/achievement-grid';
import { AchievementSheet } from '@/components/achievements/achievement-sheet';
import { NextAchievement } from '@/components/achievements/next-achievement';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { useMember } from '@/contexts/member';
import { nextAchievement, REWARD_WAITS, rewardText } from '@/domain/achievements/awards';
import { type Achievement, ACHIEVEMENTS, achievementsAmong, GROUPS } from '@/domain/achievements/catalogue';

export function AchievementsScreen(): ReactNode {
  const { me } = useMember();
  const [opened, setOpened] = useState<Achievement | null>(null);
  const next = nextAchievement(me);
  const unpaid = achievementsAmong(me.unpaidAchievementIds);
  return (
    <Screen
      header={
        <BackHeader title="Achievements">
          <Badge
            color="gold"
            title={`${achievementsAmong(me.achievementIds).length}/${ACHIEVEMENTS.length}`}
          />
        </BackHeader>
      }
    >
      {unpaid.length > 0 && (
        <Notice
          tone="success"
          icon="hourglass"
          title={`${rewardText(...unpaid)} to come`}
          body={REWARD_WAITS}
        />
      )}
      {next ? (
        <NextAchievement achievement={next} onPress={() => setOpened(next)} />
      ) : (
        <Notice tone="success" title="You have earned them all." />
      )}
      {GROUPS.map((group) => (
        <AchievementGrid key={group} group={group} onOpen={setOpened} />
      ))}
      {opened && <AchievementSheet achievement={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
