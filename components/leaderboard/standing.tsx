import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { BoardRow } from '@/domain/leaderboard/board';
import { xpText } from '@/domain/rewards/ranks';
import { Touchable } from '../ui/touchable';
import { LeaderboardRow } from './leaderboard-row';

export function standingLabel({ displayName, xp }: BoardRow, position: number): string {
  return `Position ${position}: ${displayName}, ${xpText(xp)}`;
}

interface Props {
  row: BoardRow;
  position: number;
  own: boolean;
  onPress(): void;
}

function useOwnLook(): { backgroundColor: string; borderColor: string } {
  const { primary } = useTheme().colors;
  return { backgroundColor: tint(primary, 0.04), borderColor: tint(primary, 0.45) };
}

export function Standing({ row, position, own, onPress }: Props): ReactNode {
  const ownLook = useOwnLook();
  return (
    <Touchable
      label={standingLabel(row, position)}
      onPress={onPress}
      style={[styles.standing, own && ownLook]}
    >
      <LeaderboardRow person={row} position={position} xp={row.xp} />
    </Touchable>
  );
}

/** The member's own row, for the foot of the screen. */
export function PinnedStanding({ row, position }: { row: BoardRow; position: number | null }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`Your position: ${position ?? 'not known yet'}, ${xpText(row.xp)}`}
      style={[styles.standing, useOwnLook()]}
    >
      <LeaderboardRow person={row} position={position} xp={row.xp} detail="Your position" />
    </View>
  );
}

const styles = StyleSheet.create({
  standing: {
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    paddingLeft: SPACE.small,
    paddingRight: SPACE.gap,
  },
});
