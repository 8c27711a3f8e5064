import type { ReactNode } from 'react';
import type { FromCells } from '@/hooks/map/use-from-cells';
import type { MapCamera } from '@/hooks/map/use-map-camera';
import { LEAST_ZONE_ZOOM } from '@/hooks/map/use-zones';
import { MapPill } from './map-pill';

/** Says why zones that are switched on are not drawn, so that a clean map is never taken for a free one. */
export function ZoneLayerHint({
  zones,
  camera,
}: {
  zones: FromCells<unknown>;
  camera: MapCamera;
}): ReactNode {
  const { viewport } = camera;
  if (viewport && viewport.zoom < LEAST_ZONE_ZOOM)
    return (
      <MapPill
        icon="ban"
        iconColor="danger"
        title="Zoom in to see restricted zones"
        onPress={() => camera.moveTo({ ...viewport, zoom: LEAST_ZONE_ZOOM + 1 })}
      />
    );
  if (!zones.error || zones.complete) return null;
  return <MapPill icon="warning" iconColor="gold" title="Zones may be missing here" onPress={zones.retry} />;
}
