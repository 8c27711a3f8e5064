import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import { ZOOMS } from '@/domain/map/zooms';
import type { SpotDetail } from '@/domain/spots/contract';
import { usePosition } from '@/hooks/location/use-position';
import { useShowOnMap } from '@/hooks/spots/use-show-on-map';
import { useZonesAround } from '@/hooks/spots/use-zones-around';
import { Card, Column } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { coordinatesText, PlaceFact } from './place-fact';

/** Where a spot is: a map that leads to the full one, its address, the way there and whether a zone holds it. */
export function SpotLocation({
  detail: { spot, zoneName },
  way,
}: {
  detail: SpotDetail;
  way: string | null;
}): ReactNode {
  const { MapView } = useAdapters();
  const fix = usePosition((position) => position.fix);
  const zones = useZonesAround(spot);
  const showOnMap = useShowOnMap();
  const { lat, lng } = spot;
  return (
    <Card gap={0} style={styles.card}>
      <Column style={styles.facts}>
        <PlaceFact icon="location-outline" title={spot.address ?? coordinatesText(spot)} detail={way} />
        {zoneName === null && (
          <PlaceFact
            icon="shield-outline"
            title="No known restriction"
            detail="Local law and signs still apply."
          />
        )}
      </Column>
      <View style={styles.map}>
        <View aria-hidden style={styles.picture}>
          <MapView
            still
            initialCamera={{ lat, lng, zoom: ZOOMS.street }}
            pins={[spot]}
            zones={zones.data}
            position={fix}
          />
        </View>
        <Touchable label="Show on the map" onPress={() => showOnMap(spot)} style={StyleSheet.absoluteFill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 150 },
  picture: { flex: 1, pointerEvents: 'none' },
  facts: { padding: SPACE.card },
});
