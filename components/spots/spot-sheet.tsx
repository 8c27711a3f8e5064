import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Pin } from '@/domain/map/pin';
import { useSpot } from '@/hooks/spots/use-spot';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { SpotCover } from './spot-cover';
import { SpotFacts } from './spot-facts';

const COVER = { width: 350, height: 150 };

const GRIP_HEIGHT = 21;

/** For making room before the sheet is there to be measured. */
export const USUAL_SPOT_SHEET_HEIGHT = 330;

interface Props {
  pin: Pin;
  /** Tells how much of the screen's foot the sheet covers: for each spot, and when that changes. */
  onCover(height: number): void;
  onClose(): void;
}

/** Opens at once with what the pin knows, and loads Spot detail's data for its cover. */
export function SpotSheet({ pin, onCover, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { data, error } = useSpot(pin.id);
  const spot = data?.spot ?? { ...pin, cover: null };
  const open = (): void => navigation.navigate('Spot', { spotId: pin.id });

  const [contentHeight, setContentHeight] = useState(0);
  const frame = GRIP_HEIGHT + Math.max(useSafeAreaInsets().bottom, SPACE.gutter);
  const reportCover = useEffectEvent(() => onCover(contentHeight + frame));
  useEffect(() => {
    if (contentHeight > 0) reportCover();
  }, [pin.id, contentHeight]);

  return (
    <Sheet bare seeThrough title={spot.name} onClose={onClose}>
      <Column onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}>
        <View>
          <Touchable label={`Open ${spot.name}`} onPress={open}>
            {data || error ? (
              <SpotCover spot={spot} box={COVER} style={styles.cover} />
            ) : (
              <Skeleton height={COVER.height} radius={RADIUS.card} />
            )}
          </Touchable>
          <IconButton kind="onMedia" icon="close" label="Close" onPress={onClose} style={styles.close} />
        </View>
        <Column gap={SPACE.tight}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {spot.name}
          </Text>
          <SpotFacts spot={spot} />
        </Column>
        <Row>
          <Button grow kind="secondary" title="Details" onPress={open} />
          <Button
            grow
            icon="location"
            title="Check in"
            onPress={() => navigation.navigate('CheckIn', { spotId: pin.id })}
          />
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER.height, borderRadius: RADIUS.card },
  close: { position: 'absolute', top: 6, right: 6 },
});
