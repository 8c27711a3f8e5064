import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { SpotDetail } from '@/domain/spots/contract';
import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { RateSheet } from './rate-sheet';

function Tile({ icon, title, onPress }: { icon: IconName; title: string; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tint(colors.primary, 0.1) }]}>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="label" color="primary" centred>
        {title}
      </Text>
    </Touchable>
  );
}

export function SpotActions({
  detail,
  onDirections,
}: {
  detail: SpotDetail;
  onDirections(): void;
}): ReactNode {
  const navigation = useNavigation();
  const [rating, setRating] = useState(false);
  const { spot, myStars } = detail;
  return (
    <Row style={styles.tiles}>
      <Tile icon="navigate-outline" title="Directions" onPress={onDirections} />
      <Tile
        icon={myStars ? 'star' : 'star-outline'}
        title={myStars ? `Rated ${myStars}` : 'Rate'}
        onPress={() => setRating(true)}
      />
      <Tile
        icon="camera-outline"
        title="Add photo"
        onPress={() => navigation.navigate('AddPhotos', { spotId: spot.id })}
      />
      {rating && <RateSheet detail={detail} onClose={() => setRating(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, alignItems: 'center', gap: 2, borderRadius: RADIUS.card, paddingVertical: 10 },
});
