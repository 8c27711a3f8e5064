import type { Position } from 'geojson';
import { memo, type ReactNode, useImperativeHandle, useMemo, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { type LatLng, type MapMarker, Marker, Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { tint } from '@/constants/theme';
import { DURATION } from '@/constants/tokens';
import type { MapViewProps } from '@/contexts/map-view';
import { useTheme } from '@/contexts/theme';
import type { Cluster } from '@/domain/map/markers';
import { ClusterBubble, clusterLabel } from './cluster-bubble';
import { GOOGLE_STYLES } from './google-style';
import { HANDLE_IMAGES, PIN_IMAGES, pinLabel, POSITION_IMAGE, POSITION_LABEL } from './pin-art';
import { regionBetween, toLatLng, toNativeCamera, toPoint, toViewport } from './region';
import { type ShadedZone, shadeZones } from './zone-shade';

const CENTRED = { x: 0.5, y: 0.5 };

function toPath(ring: Position[]): LatLng[] {
  return ring.map(([lng = 0, lat = 0]) => toLatLng({ lat, lng }));
}

const Zone = memo(function Zone({ zone, fill, edge }: ShadedZone): ReactNode {
  const { danger } = useTheme().colors;
  const [outline = [], ...holes] = zone.polygon.coordinates.map(toPath);
  return (
    <Polygon
      // On iOS a polygon takes new corners only when their number changes.
      key={String(zone.polygon.coordinates)}
      coordinates={outline}
      holes={holes}
      fillColor={tint(danger, fill)}
      strokeColor={tint(danger, edge)}
      strokeWidth={1}
    />
  );
});

function ClusterMarker({ cluster, onPress }: { cluster: Cluster; onPress(): void }): ReactNode {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker
      ref={marker}
      coordinate={toLatLng(cluster)}
      anchor={CENTRED}
      accessibilityLabel={clusterLabel(cluster.count)}
      onPress={onPress}
      // Tracking redraws a marker on every frame; once, when its view has a size, is enough.
      tracksViewChanges={false}
      onLayout={() => marker.current?.redraw()}
    >
      <ClusterBubble count={cluster.count} />
    </Marker>
  );
}

/** The map on phones. */
export function GoogleMap({
  ref,
  initialCamera,
  still = false,
  pins,
  selectedPinId,
  clusters,
  zones,
  handles,
  position,
  place,
  ...on
}: MapViewProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { width } = useWindowDimensions();
  const map = useRef<MapView>(null);
  const shaded = useMemo(() => shadeZones(zones ?? []), [zones]);

  useImperativeHandle(ref, () => ({
    async moveTo(camera) {
      if (await AccessibilityInfo.isReduceMotionEnabled()) map.current?.setCamera(toNativeCamera(camera));
      else map.current?.animateCamera(toNativeCamera(camera), { duration: DURATION.mapMove });
    },
  }));

  async function reportFirstViewport(): Promise<void> {
    const corners = await map.current?.getMapBoundaries();
    if (corners) on.onViewportChange?.(toViewport(regionBetween(corners), width));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      customMapStyle={GOOGLE_STYLES[scheme]}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={reportFirstViewport}
      onRegionChangeComplete={(region) => on.onViewportChange?.(toViewport(region, width))}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && on.onPress?.(toPoint(nativeEvent.coordinate))
      }
      onPoiClick={({ nativeEvent }) => on.onPress?.(toPoint(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => on.onLongPress?.(toPoint(nativeEvent.coordinate))}
    >
      {shaded.map((each) => (
        <Zone key={each.zone.id} {...each} />
      ))}
      {position && (
        <Marker
          coordinate={toLatLng(position)}
          image={POSITION_IMAGE}
          anchor={CENTRED}
          accessibilityLabel={POSITION_LABEL}
          tappable={false}
          // Android's markers always take the tap.
          onPress={() => on.onPress?.({ lat: position.lat, lng: position.lng })}
        />
      )}
      {place && (
        <Marker
          coordinate={toLatLng(place)}
          pinColor={colors.primary}
          title={place.name}
          accessibilityLabel={place.name}
        />
      )}
      {pins?.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pinLabel(pin)}
          onPress={() => on.onPinPress?.(pin)}
          image={PIN_IMAGES[pin.category][pin.id === selectedPinId ? 'selected' : 'plain']}
          zIndex={pin.id === selectedPinId ? 2 : 1}
        />
      ))}
      {clusters?.map((cluster) => (
        <ClusterMarker
          key={cluster.id + scheme}
          cluster={cluster}
          onPress={() => on.onClusterPress?.(cluster)}
        />
      ))}
      {handles?.map((handle) => (
        <Marker
          key={handle.id}
          draggable
          zIndex={3}
          coordinate={toLatLng(handle)}
          image={HANDLE_IMAGES[handle.look]}
          accessibilityLabel={handle.label}
          anchor={handle.look === 'corner' ? CENTRED : undefined}
          onDragEnd={({ nativeEvent }) => on.onHandleMove?.(handle.id, toPoint(nativeEvent.coordinate))}
        />
      ))}
    </MapView>
  );
}
