import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import type { Viewport } from '@/contexts/map-view';
import type { Point } from '@/domain/geo/point';
import { zoneAt, type ZoneShape } from '@/domain/zones/zone';
import { usePosition } from '@/hooks/location/use-position';
import { useStartCamera } from '@/hooks/map/use-start-camera';
import { LEAST_ZONE_ZOOM, useZones } from '@/hooks/map/use-zones';
import { Badge } from '../ui/badge';
import { Row } from '../ui/layout';
import { ListGroup, ListRow } from '../ui/list';
import { Sheet } from '../ui/sheet';

interface Props {
  viewport: Viewport | null;
  onViewportChange(viewport: Viewport): void;
}

/** The active zones. Most imported ones have no name of their own, so this is how to find them. */
export function ZoneMap({ viewport, onViewportChange }: Props): ReactNode {
  const { MapView } = useAdapters();
  const navigation = useNavigation();
  const start = useStartCamera();
  const { fix } = usePosition();
  const tooFar = viewport !== null && viewport.zoom < LEAST_ZONE_ZOOM;
  const zones = useZones(viewport && !tooFar ? viewport.bounds : null).data;
  const [overlapping, setOverlapping] = useState<ZoneShape[]>([]);
  const camera = viewport ?? start;

  function edit({ id }: ZoneShape): void {
    setOverlapping([]);
    navigation.navigate('ZoneEditor', { zoneId: id });
  }

  function choose(point: Point): void {
    const here = zones?.filter((zone) => zoneAt([zone], point)) ?? [];
    if (here[0] && here.length === 1) edit(here[0]);
    else setOverlapping(here);
  }

  return (
    <>
      {camera && (
        <MapView
          initialCamera={camera}
          zones={zones}
          position={fix}
          onViewportChange={onViewportChange}
          onPress={choose}
        />
      )}
      <Row style={styles.hint}>
        <Badge color="text" title={tooFar ? 'Zoom in to see zones' : 'Tap a zone to edit it'} />
      </Row>
      {overlapping.length > 0 && (
        <Sheet title="Which zone?" onClose={() => setOverlapping([])}>
          <ListGroup>
            {overlapping.map((zone) => (
              <ListRow key={zone.id} title={zone.name} onPress={() => edit(zone)} />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: SPACE.gap, alignSelf: 'center', pointerEvents: 'none' },
});
