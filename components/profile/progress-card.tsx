import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import { rankProgress, xpText } from '@/domain/rewards/ranks';
import { counted, grouped } from '@/domain/text';
import { RankSheet } from '../rewards/rank-sheet';
import { BudsAmount } from '../ui/buds';
import { Card, Row } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The member's way to the next rank, and their balance. */
export function ProgressCard(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { xp, rank, buds } = useMember().me;
  const [showingRanks, setShowingRanks] = useState(false);
  const { share, missing } = rankProgress(xp);
  const toNext = `${grouped(missing)} to rank ${rank + 1}`;
  return (
    <Card gap={0} style={styles.card}>
      <Touchable
        label={`${xpText(xp)}, ${toNext}. See the ranks`}
        onPress={() => setShowingRanks(true)}
        style={[styles.half, styles.xp]}
      >
        <Row wrap gap={SPACE.tight} style={styles.figures}>
          <Text variant="strong" color="gold">
            {xpText(xp)}
          </Text>
          <Text variant="small" color="muted">
            {toNext}
          </Text>
        </Row>
        <ProgressBar value={share} color="gold" label={`XP towards rank ${rank + 1}`} />
      </Touchable>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <Touchable
        label={`${counted(buds, 'Bud')}. See the history`}
        onPress={() => navigation.navigate('BudsHistory')}
        style={[styles.half, styles.buds]}
      >
        <BudsAmount amount={buds} />
        <Text variant="small" color="muted">
          Buds
        </Text>
      </Touchable>
      {showingRanks && <RankSheet rank={rank} onClose={() => setShowingRanks(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  half: { paddingHorizontal: 14, paddingVertical: SPACE.gap },
  xp: { flex: 1, gap: SPACE.small },
  figures: { justifyContent: 'space-between' },
  divider: { width: 1, marginVertical: SPACE.gap },
  buds: { alignItems: 'center', minWidth: 84 },
});
