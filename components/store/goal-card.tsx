import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import type { StoreItem } from '@/domain/store/item';
import { goalProgress } from '@/domain/store/purchase';
import { Card, Column, Row } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ItemPreview } from './item-preview';

export function GoalCard({ item, onPress }: { item: StoreItem; onPress(): void }): ReactNode {
  const { detail, progress } = goalProgress(item, useMember().me);
  return (
    <Touchable label={`Your goal: ${detail}`} onPress={onPress}>
      <Card style={styles.card}>
        <Row gap={SPACE.gap}>
          <View style={styles.thumb}>
            <ItemPreview item={item} size="thumb" />
          </View>
          <Column grow gap={SPACE.tight}>
            <Text variant="eyebrow" color="muted">
              Your goal
            </Text>
            <Text variant="label">{detail}</Text>
            <ProgressBar value={progress} color="success" label={`Progress to ${item.name}`} />
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.tight, paddingRight: SPACE.card },
  thumb: { width: 72, borderRadius: 12, overflow: 'hidden' },
});
