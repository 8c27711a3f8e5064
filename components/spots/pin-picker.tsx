import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import type { MapControl, Viewport } from '@/contexts/map-view';
import type { Point } from '@/domain/geo/point';
import { ZOOMS } from '@/domain/map/zooms';
import { CATEGORIES } from '@/domain/spots/spot';
import type { ZoneShape } from '@/domain/zones/zone';
import { useRange } from '@/hooks/check-ins/use-range';
import { showFailure } from '@/hooks/feedback/toast';
import { useFreshFix, usePosition } from '@/hooks/location/use-position';
import { useMarkers } from '@/hooks/map/use-markers';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/icon-button';
import { Card, Row } from '../ui/layout';
import { coordinatesText, PlaceFact } from './place-fact';

/** On phones, Google Maps lifts a marker only after a long press. */
const HINT = Platform.OS === 'web' ? 'Drag the pin, or tap the map' : 'Tap the map, or hold the pin to drag';

interface Props {
  pin: Point;
  zones?: ZoneShape[];
  lookup: { address: string | null; looking: boolean };
  onMove(to: Point): void;
}

/** Places a new spot among the spots and zones around it. */
export function PinPicker({ pin, zones, lookup, onMove }: Props): ReactNode {
  const { MapView } = useAdapters();
  const map = useRef<MapControl>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const fix = usePosition((position) => position.fix);
  const freshFix = useFreshFix();
  const neighbours = useMarkers(viewport, CATEGORIES).data?.pins;
  const range = useRange(pin);
  const { lat, lng } = pin;

  const ready = viewport !== null;
  const centreOn = useEffectEvent(
    (point: Point) => viewport && map.current?.moveTo({ ...point, zoom: viewport.zoom }),
  );
  useEffect(() => {
    if (ready) centreOn({ lat, lng });
  }, [ready, lat, lng]);

  return (
    <Card gap={0} style={styles.card}>
      <View style={styles.map}>
        <MapView
          ref={map}
          initialCamera={{ lat, lng, zoom: ZOOMS.spot }}
          pins={neighbours}
          zones={zones}
          position={fix}
          handles={[{ id: 'pin', lat, lng, look: 'pin', label: 'Pin of the new spot' }]}
          onViewportChange={setViewport}
          onPress={onMove}
          onHandleMove={(_id, to) => onMove(to)}
        />
        <Row style={styles.hint}>
          <Badge icon="hand-left-outline" color="text" title={HINT} />
        </Row>
        <IconButton
          kind="floating"
          icon="locate"
          color="primary"
          label="Move the pin to my position"
          onPress={() => void freshFix().then(onMove, showFailure)}
          style={styles.locate}
        />
      </View>
      <View style={styles.address}>
        <PlaceFact
          icon="location-outline"
          title={lookup.looking ? 'Finding the address…' : (lookup.address ?? coordinatesText(pin))}
          detail={range.text}
          detailColor={range.color}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden', borderRadius: RADIUS.hero },
  map: { height: 220 },
  hint: {
    position: 'absolute',
    top: SPACE.gap,
    left: SPACE.gap,
    right: SPACE.gap,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  locate: { position: 'absolute', right: SPACE.gap, bottom: SPACE.gap },
  address: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.gap },
});
