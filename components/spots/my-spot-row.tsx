import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { MySpot } from '@/domain/spots/contract';
import { canOpen } from '@/domain/spots/spot';
import { useNow } from '@/hooks/use-now';
import { Badge } from '../ui/badge';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { rewardWording } from './reward-wording';
import { SpotCover } from './spot-cover';
import { SpotFacts } from './spot-facts';
import { OwnSpotMenu } from './spot-menu';

const THUMB = { width: 76, height: 76 };

function whyOffMap({ status, hiddenBy }: MySpot): string {
  if (status === 'removed') return 'Removed by a moderator';
  if (hiddenBy.includes('moderator')) return 'Hidden by a moderator';
  return hiddenBy.includes('reports') ? 'Hidden for review' : 'In a restricted zone';
}

/** One of the member's own spots, with where its reward stands. */
export function MySpotRow({ spot }: { spot: MySpot }): ReactNode {
  const navigation = useNavigation();
  const reward = rewardWording(spot.reward, useNow());

  const summary = (
    <Row grow gap={SPACE.gap}>
      <SpotCover spot={spot} box={THUMB} style={styles.thumb} />
      <Column grow gap={SPACE.tight}>
        <Text variant="strong" numberOfLines={2}>
          {spot.name}
        </Text>
        <SpotFacts spot={spot} />
        <Row>
          {spot.status === 'visible' ? (
            <Badge {...reward} />
          ) : (
            <Badge icon="eye-off" color="gold" title={whyOffMap(spot)} />
          )}
        </Row>
      </Column>
    </Row>
  );
  return (
    <Row gap={0}>
      {canOpen(spot) ? (
        <Touchable style={styles.opener} onPress={() => navigation.navigate('Spot', { spotId: spot.id })}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <OwnSpotMenu title={`Options for ${spot.name}`} spot={spot} editable={canOpen(spot)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row' },
  thumb: { ...THUMB, borderRadius: RADIUS.input },
});
