import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { rankTitle, TITLED_RANKS, xpForRank, xpText } from '@/domain/rewards/ranks';
import { CHECK_IN_REWARD, NEW_SPOT_REWARD } from '@/domain/rewards/rewards';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { RankBadge } from './rank-badge';

const RANKS = Array.from({ length: TITLED_RANKS }, (_, index) => index + 1);

/** Every title with the XP at which it begins, and the member's own marked. */
export function RankSheet({ rank, onClose }: { rank: number; onClose(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Sheet title="Ranks" onClose={onClose}>
      <Text color="muted">
        {`A check-in earns ${CHECK_IN_REWARD.xp} XP and a new spot ${NEW_SPOT_REWARD.xp}. Higher ranks unlock more in the Store.`}
      </Text>
      <View style={styles.ladder}>
        {RANKS.map((step) => {
          const own = step === Math.min(rank, TITLED_RANKS);
          return (
            <Row key={step} gap={6} style={[styles.step, own && { borderColor: colors.primary }]}>
              <RankBadge rank={own ? rank : step} size={48} />
              <Column grow gap={0}>
                <Text variant="label">{rankTitle(step)}</Text>
                <Text variant="small" color={own ? 'primary' : 'muted'}>
                  {own ? 'Your rank' : xpText(xpForRank(step))}
                </Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ladder: { flexDirection: 'row', flexWrap: 'wrap' },
  step: {
    width: '50%',
    paddingVertical: SPACE.small,
    paddingLeft: SPACE.tight,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
});
