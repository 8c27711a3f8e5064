import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapFilters } from '@/components/map/map-filters';
import { SpotSheet } from '@/components/spots/spot-sheet';
import { OfflineBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { FLOATING, SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import type { MapControl, Viewport } from '@/contexts/map-view';
import type { Pin } from '@/domain/map/pin';
import { showFailure } from '@/hooks/feedback/toast';
import { useFreshFix, usePosition } from '@/hooks/location/use-position';
import { useMapFilters, useShownCategories } from '@/hooks/map/use-map-filters';
import { useMarkers } from '@/hooks/map/use-markers';
import { LEAST_ZONE_ZOOM, useZones } from '@/hooks/map/use-zones';

const STREET_ZOOM = 15.5;
const WORLD = { lat: 30, lng: 0, zoom: 2 };

export function MapScreen(): ReactNode {
  const { MapView } = useAdapters();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const map = useRef<MapControl>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selected, setSelected] = useState<Pin | null>(null);
  const { fix } = usePosition();
  const freshFix = useFreshFix();
  const { showZones } = useMapFilters();
  const markers = useMarkers(viewport, useShownCategories());
  const zones = useZones(showZones && viewport && viewport.zoom >= LEAST_ZONE_ZOOM ? viewport.bounds : null);

  const centred = useRef(false);
  useEffect(() => {
    if (!fix || !viewport || centred.current) return;
    centred.current = true;
    map.current?.moveTo({ ...fix, zoom: STREET_ZOOM });
  }, [fix, viewport]);

  return (
    <View style={styles.screen}>
      <MapView
        ref={map}
        initialCamera={fix ? { ...fix, zoom: STREET_ZOOM } : WORLD}
        {...markers.data}
        zones={zones.data}
        position={fix}
        selectedPinId={selected?.id}
        onViewportChange={setViewport}
        onPinPress={setSelected}
        onPress={() => setSelected(null)}
        onClusterPress={(cluster) => map.current?.moveTo({ ...cluster, zoom: cluster.opensAt })}
      />
      <Column gap={SPACE.small} style={[styles.top, { top: top + SPACE.gap }]}>
        <MapFilters />
        {markers.offline && (
          <Row>
            <OfflineBadge />
          </Row>
        )}
      </Column>
      <Button
        icon="navigate"
        title="Near me"
        style={[styles.nearMe, FLOATING]}
        onPress={() =>
          freshFix().then((here) => map.current?.moveTo({ ...here, zoom: STREET_ZOOM }), showFailure)
        }
      />
      {selected && focused && <SpotSheet pin={selected} onClose={() => setSelected(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { position: 'absolute', left: SPACE.gutter, right: SPACE.gutter, pointerEvents: 'box-none' },
  nearMe: { position: 'absolute', bottom: SPACE.section, alignSelf: 'center' },
});
