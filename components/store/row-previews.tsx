import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Profile } from '@/domain/accounts/user';
import { Identity } from '../feed/byline';
import { LeaderboardRow } from '../leaderboard/leaderboard-row';
import { ListGroup } from '../ui/list';

export function RowPreviews({ person }: { person: Profile }): ReactNode {
  return (
    <ListGroup title="In the feed and on the leaderboard">
      <View style={styles.post}>
        <Identity person={person} detail="Just now" />
      </View>
      <View style={styles.standing}>
        <LeaderboardRow person={person} position={1} xp={person.xp} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  post: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.gap },
  standing: { paddingLeft: SPACE.small, paddingRight: SPACE.card },
});
