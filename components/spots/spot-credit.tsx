import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SpotDetail } from '@/domain/spots/contract';
import { usePersonIn } from '@/hooks/spots/use-spot';
import { useNow } from '@/hooks/use-now';
import { Avatar } from '../cosmetics/avatar';
import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { rewardWording } from './reward-wording';

/** Who added the spot. Its creator sees where their reward stands instead. */
export function SpotCredit({ detail }: { detail: SpotDetail }): ReactNode {
  const navigation = useNavigation();
  const personWith = usePersonIn(detail);
  const now = useNow();
  const { spot, credit, myReward } = detail;

  if (myReward) {
    const { icon, detail: body } = rewardWording(myReward, now);
    const edit = { title: 'Edit', onPress: () => navigation.navigate('EditSpot', { spotId: spot.id }) };
    return (
      <Notice
        tone={myReward.state === 'paid' ? 'success' : 'info'}
        icon={icon}
        title="Added by you"
        body={body}
        action={edit}
      />
    );
  }
  if (credit?.userId === null)
    return (
      <Text variant="small" color="muted">
        Added by deleted user
      </Text>
    );

  const creator = credit && personWith(credit.userId);
  if (!creator) return null;
  return (
    <Touchable style={styles.credit} onPress={() => navigation.navigate('Member', { userId: creator.id })}>
      <Row gap={10}>
        <Avatar person={creator} size={28} />
        <Text variant="small" color="muted" numberOfLines={1} style={styles.words}>
          Added by <Text variant="label">{creator.displayName}</Text>
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { alignSelf: 'flex-start', maxWidth: '100%' },
  words: { flexShrink: 1 },
});
