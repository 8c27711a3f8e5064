import { type RouteProp, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TabRoutes } from '@/constants/routes';
import type { Camera } from '@/contexts/map-view';
import { boundsAround } from '@/domain/geo/bounds';
import { distanceM } from '@/domain/geo/point';
import { screenOffset } from '@/domain/map/projection';
import { ZOOMS } from '@/domain/map/zooms';
import { usePosition } from '../location/use-position';
import { useLiveTiles } from './use-live-tiles';
import type { MapCamera } from './use-map-camera';
import { useStartCamera } from './use-start-camera';

/** A map that has moved fewer points than this has not been touched. */
const UNTOUCHED = 30;

/**
 * Takes the map to wherever its route says, and to the first fix if that comes late. Returns where the map
 * opens, which is null for a moment.
 */
export function useMapDestination(
  camera: MapCamera,
  arrive: (at: Camera, spotId?: string) => void,
): Camera | null {
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const ready = useIsFocused() && camera.viewport !== null;
  const located = usePosition(({ fix }) => fix !== null);
  const start = useStartCamera();

  // A link can carry any parameters, or half of them.
  const asked =
    params?.lat !== undefined && params.lng !== undefined
      ? { lat: params.lat, lng: params.lng, zoom: params.zoom ?? ZOOMS.street }
      : null;
  // The spot may be so new that no tile has it yet.
  useLiveTiles(asked && params?.spotId && ready ? boundsAround(asked, 1) : null);

  const [opening, setOpening] = useState<Camera | null>(null);
  if (!opening && (asked ?? start)) setOpening(asked ?? start);

  const followed = useRef<typeof params>(undefined);
  const followRoute = useEffectEvent(() => {
    if (asked && followed.current !== params) arrive(asked, params?.spotId);
    followed.current = params;
  });
  useEffect(() => {
    if (ready) followRoute();
  }, [params, ready]);

  const followFirstFix = useEffectEvent(() => {
    if (asked || !start || !opening || !camera.viewport) return;
    const { x, y } = screenOffset(opening, camera.viewport, opening.zoom);
    if (Math.hypot(x, y) < UNTOUCHED && distanceM(opening, start) > 0) camera.moveTo(start);
  });
  const mapReady = camera.viewport !== null;
  useEffect(() => {
    if (located && mapReady) followFirstFix();
  }, [located, mapReady]);

  return opening;
}
