import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { RANGE_M } from '@/domain/geo/presence';
import type { Pin } from '@/domain/map/pin';
import type { Picture } from '@/domain/photos/photo';
import { walkMinutes, walkText } from '@/domain/places/directions';
import { useDistanceTo, usePosition } from '@/hooks/location/use-position';
import { formatDistance } from '@/services/locale';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { SpotRow } from './spot-row';

interface Props {
  pin: Pin;
  cover: Picture | null | undefined;
  onPress(): void;
}

function wayText(metres: number): string {
  const minutes = walkMinutes(metres);
  return minutes === null ? formatDistance(metres) : `${formatDistance(metres)} · ${walkText(minutes)}`;
}

/** A spot in the Near me list, with its live distance, and Check in once that is short enough. */
export function NearRow({ pin, cover, onPress }: Props): ReactNode {
  const navigation = useNavigation();
  const distance = useDistanceTo(pin);
  const precise = usePosition(({ access }) => access === 'precise');
  return (
    <Row>
      <SpotRow
        pin={pin}
        cover={cover}
        detail={distance === null ? null : wayText(distance)}
        onPress={onPress}
      />
      {precise && distance !== null && distance <= RANGE_M && (
        <Button
          small
          kind="secondary"
          title="Check in"
          label={`Check in at ${pin.name}`}
          onPress={() => navigation.navigate('CheckIn', { spotId: pin.id })}
          style={styles.checkIn}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ checkIn: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.gap } });
