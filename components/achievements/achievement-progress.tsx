import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMember } from '@/contexts/member';
import type { Achievement } from '@/domain/achievements/catalogue';
import { progressOn } from '@/domain/achievements/criterion';
import { Column, Row } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

/** How far the member is with a locked achievement. */
export function AchievementProgress({ achievement }: { achievement: Achievement }): ReactNode {
  const { done, needed } = progressOn(achievement.criterion, useMember().me.stats);
  return (
    <Row gap={6} style={styles.progress}>
      <Column grow>
        <ProgressBar value={done / needed} label={`Progress on ${achievement.title}`} />
      </Column>
      <Text variant="caption" color="muted">
        {done}/{needed}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch' } });
