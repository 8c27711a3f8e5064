import 'maplibre-gl/dist/maplibre-gl.css';
import { type GeoJSONSource, Map as LibreGl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Image } from 'react-native';
import { ClusterBubble, clusterLabel } from '@/components/map/cluster-bubble';
import {
  HANDLE_IMAGES,
  PIN_IMAGES,
  pinLabel,
  POSITION_IMAGE,
  POSITION_LABEL,
} from '@/components/map/pin-art';
import { Icon } from '@/components/ui/icon';
import { PIN_SIZES } from '@/constants/pin-sizes';
import { DURATION } from '@/constants/tokens';
import type { Camera, MapViewProps } from '@/contexts/map-view';
import { useTheme } from '@/contexts/theme';
import { normaliseBounds } from '@/domain/geo/bounds';
import type { Point } from '@/domain/geo/point';
import { listenForPresses } from './libre-gestures';
import { LibreMarker } from './libre-marker';
import { libreStyle, townsIn, zoneFeatures } from './libre-style';

/** MapLibre's tiles are twice the size of Google's, so its zoom is one less. */
function toLibre({ lat, lng, zoom }: Camera): { center: Point; zoom: number } {
  return { center: { lat, lng }, zoom: zoom - 1 };
}

/** Stands in for Google Maps in a browser. */
export function LibreMap({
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
  const { scheme } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const instance = useRef<LibreGl>(null);
  const [map, setMap] = useState<LibreGl | null>(null);
  const [opening] = useState({
    ...toLibre(initialCamera),
    interactive: !still,
    style: libreStyle(scheme),
  });

  const reportPress = useEffectEvent((kind: 'onPress' | 'onLongPress', point: Point) => on[kind]?.(point));
  const reportViewport = useEffectEvent((from: LibreGl) => {
    if (from.getContainer().clientWidth === 0) return;
    const edges = from.getBounds();
    const bounds = normaliseBounds({
      south: edges.getSouth(),
      west: edges.getWest(),
      north: edges.getNorth(),
      east: edges.getEast(),
    });
    from.getSource<GeoJSONSource>('towns')?.setData(townsIn(bounds));
    on.onViewportChange?.({ ...from.getCenter().wrap(), zoom: from.getZoom() + 1, bounds });
  });

  useEffect(() => {
    if (!container.current) return;
    const created = new LibreGl({
      ...opening,
      container: container.current,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      maxZoom: 20,
      trackResize: false,
    });
    // A covered screen has no size. Left to itself, MapLibre would draw everything again at a default size.
    const resizing = new ResizeObserver(() => {
      const [{ clientWidth, clientHeight }, { style }] = [created.getContainer(), created.getCanvas()];
      if (clientWidth > 0 && (style.width !== `${clientWidth}px` || style.height !== `${clientHeight}px`))
        created.resize();
    });
    resizing.observe(container.current);
    instance.current = created;
    created.touchZoomRotate.disableRotation();
    listenForPresses(created, reportPress);
    created.on('moveend', () => reportViewport(created));
    // Offline, the layers cannot be fetched, just as a phone's map would stay blank.
    created.on('error', ({ error }) => console.warn(error.message));
    void created.once('styledata', () => {
      setMap(created);
      reportViewport(created);
    });
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, [opening]);

  // The sources stay, or the whole town would be fetched and tiled again.
  useEffect(() => {
    map?.setStyle(libreStyle(scheme), {
      transformStyle: (old, next) => ({ ...next, sources: (old ?? next).sources }),
    });
  }, [map, scheme]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>('zones')?.setData(zoneFeatures(zones ?? []));
  }, [map, zones]);

  useImperativeHandle(ref, () => ({
    moveTo: (camera) => instance.current?.easeTo({ ...toLibre(camera), duration: DURATION.mapMove }),
  }));

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map && (
        <>
          {position && (
            <LibreMarker map={map} at={position} label={POSITION_LABEL} anchor="center" layer={2}>
              <Image source={POSITION_IMAGE} style={PIN_SIZES.position} />
            </LibreMarker>
          )}
          {place && (
            <LibreMarker map={map} at={place} label={place.name} anchor="bottom" layer={0}>
              <Icon name="location" size={40} color="primary" />
            </LibreMarker>
          )}
          {pins?.map((pin) => {
            const look = pin.id === selectedPinId ? 'selected' : 'plain';
            return (
              <LibreMarker
                key={pin.id}
                map={map}
                at={pin}
                label={pinLabel(pin)}
                anchor="bottom"
                layer={look === 'selected' ? 3 : 1}
                onPress={on.onPinPress && (() => on.onPinPress?.(pin))}
              >
                <Image source={PIN_IMAGES[pin.category][look]} style={PIN_SIZES[look]} />
              </LibreMarker>
            );
          })}
          {clusters?.map((cluster) => (
            <LibreMarker
              key={cluster.id}
              map={map}
              at={cluster}
              label={clusterLabel(cluster.count)}
              anchor="center"
              layer={1}
              onPress={() => on.onClusterPress?.(cluster)}
            >
              <ClusterBubble count={cluster.count} />
            </LibreMarker>
          ))}
          {handles?.map((handle) => (
            <LibreMarker
              key={handle.id}
              map={map}
              at={handle}
              label={handle.label}
              anchor={handle.look === 'pin' ? 'bottom' : 'center'}
              layer={4}
              onDragEnd={(to) => on.onHandleMove?.(handle.id, to)}
            >
              <Image source={HANDLE_IMAGES[handle.look]} style={PIN_SIZES[handle.look]} />
            </LibreMarker>
          ))}
        </>
      )}
    </div>
  );
}
