import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapActions } from '@/components/map/map-actions';
import { MapHeader } from '@/components/map/map-header';
import { MapSheets } from '@/components/map/map-sheets';
import { ZoneLayerHint } from '@/components/map/zone-layer-hint';
import { USUAL_SPOT_SHEET_HEIGHT } from '@/components/spots/spot-sheet';
import { MAP_COLORS } from '@/constants/map-colors';
import { useAdapters } from '@/contexts/adapters';
import type { MapControl } from '@/contexts/map-view';
import { useTheme } from '@/contexts/theme';
import type { Point } from '@/domain/geo/point';
import { ZOOMS } from '@/domain/map/zooms';
import { zoneAt } from '@/domain/zones/zone';
import { usePosition } from '@/hooks/location/use-position';
import { useAddSpotAt } from '@/hooks/map/use-add-spot-at';
import { useFreshCellsOnFocus } from '@/hooks/map/use-from-cells';
import { useLiveTiles } from '@/hooks/map/use-live-tiles';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useMapDestination } from '@/hooks/map/use-map-destination';
import { useMapFilters, useShownCategories } from '@/hooks/map/use-map-filters';
import { useMapSheet } from '@/hooks/map/use-map-sheet';
import { useMarkers } from '@/hooks/map/use-markers';
import { useSearchedPlace } from '@/hooks/map/use-searched-place';
import { useSelectedPin } from '@/hooks/map/use-selected-pin';
import { LEAST_ZONE_ZOOM, useZones } from '@/hooks/map/use-zones';
import { haptic } from '@/services/haptics';

export function MapScreen(): ReactNode {
  const { MapView } = useAdapters();
  const { scheme } = useTheme();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const fix = usePosition((position) => position.fix);
  const showZones = useMapFilters((filters) => filters.showZones);
  const addSpotAt = useAddSpotAt();

  const map = useRef<MapControl>(null);
  const camera = useMapCamera(map);
  const sheets = useMapSheet(camera);
  const { viewport } = camera;
  const { sheet } = sheets;
  const opening = useMapDestination(camera, (at, spotId) => {
    if (spotId) {
      camera.showAbove(USUAL_SPOT_SHEET_HEIGHT, at, at.zoom);
      sheets.open({ kind: 'spot', spotId });
    } else {
      camera.moveTo(at);
      sheets.close();
    }
  });

  const selected = useSelectedPin(sheet?.kind === 'spot' ? sheet : null, sheets.close);
  const place = useSearchedPlace(viewport);
  const markers = useMarkers(viewport, useShownCategories(), selected);
  const zones = useZones(showZones && viewport && viewport.zoom >= LEAST_ZONE_ZOOM ? viewport.bounds : null);
  useLiveTiles(focused && viewport && viewport.zoom >= ZOOMS.town ? viewport.bounds : null);
  useFreshCellsOnFocus();

  function nameZoneAt(point: Point): void {
    const zone = zoneAt(zones.data ?? [], point);
    if (zone) sheets.open({ kind: 'zone', zone });
    else sheets.close();
  }

  return (
    <View onLayout={camera.onMapLayout} style={[styles.screen, { backgroundColor: MAP_COLORS[scheme].land }]}>
      {opening && (
        <MapView
          ref={map}
          initialCamera={opening}
          {...markers.data}
          zones={zones.data}
          position={fix}
          place={place}
          selectedPinId={selected?.id}
          onViewportChange={camera.onViewportChange}
          onPress={nameZoneAt}
          onPinPress={(pin) => sheets.open({ kind: 'spot', spotId: pin.id, pin })}
          onClusterPress={(cluster) => camera.moveTo({ ...cluster, zoom: cluster.opensAt })}
          onLongPress={(point) => {
            haptic('tap');
            addSpotAt(point);
          }}
        />
      )}
      <MapHeader
        view={viewport?.bounds}
        spots={markers}
        found={place?.name}
        sheets={sheets}
        onLayout={camera.onControlsLayout}
        onSearch={() =>
          navigation.navigate(
            'Search',
            viewport ? { near: { lat: viewport.lat, lng: viewport.lng } } : undefined,
          )
        }
      />
      {!sheet && (
        <MapActions
          locating={sheets.locating}
          findMe={sheets.findMe}
          onAddSpot={() => addSpotAt(fix ?? viewport)}
        >
          {showZones && <ZoneLayerHint zones={zones} camera={camera} />}
        </MapActions>
      )}
      {focused && <MapSheets sheets={sheets} camera={camera} selected={selected} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
