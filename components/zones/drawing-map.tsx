import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useAdapters } from '@/contexts/adapters';
import type { Camera, Handle, Viewport } from '@/contexts/map-view';
import { contains } from '@/domain/geo/bounds';
import { spacedOut } from '@/domain/map/projection';
import { CATEGORIES } from '@/domain/spots/spot';
import { type Drawing, drawingOf, polygonFrom, withCornerAt, withTap } from '@/domain/zones/drawing';
import { boundsOf } from '@/domain/zones/zone';
import { useMarkers } from '@/hooks/map/use-markers';
import { LEAST_ZONE_ZOOM, useZones } from '@/hooks/map/use-zones';
import type { DrawingBoard } from '@/hooks/zones/use-drawing';
import { Badge } from '../ui/badge';
import { Chip } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';

interface Props {
  board: DrawingBoard;
  camera: Camera;
  zoneId?: string;
}

/** Every handle is a native marker. */
const MOST_HANDLES = 150;
/** In points. Closer handles would cover each other. */
const HANDLE_GAP = 28;

function handlesOf({ tool, centre, rings }: Drawing): Handle[] {
  if (tool === 'circle') return centre ? [{ ...centre, id: 'centre', look: 'corner', label: 'Centre' }] : [];
  return rings.flatMap((ring, index) =>
    ring.map((corner, place): Handle => ({
      ...corner,
      id: `${index}/${place}`,
      look: 'corner',
      label: `${index === 0 ? 'Corner' : `Hole ${index}, corner`} ${place + 1}`,
    })),
  );
}

export function DrawingMap({ board, camera, zoneId }: Props): ReactNode {
  const { MapView } = useAdapters();
  const { drawing, draw } = board;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [showOthers, setShowOthers] = useState(false);
  const markers = useMarkers(viewport, CATEGORIES).data;
  const others = useZones(
    showOthers && viewport && viewport.zoom >= LEAST_ZONE_ZOOM ? viewport.bounds : null,
  ).data;
  const zones = useMemo(() => {
    const polygon = polygonFrom(drawing);
    const drawn = polygon ? [{ id: 'drawn', name: '', polygon, bounds: boundsOf(polygon) }] : [];
    return [...(others?.filter(({ id }) => id !== zoneId) ?? []), ...drawn];
  }, [drawing, others, zoneId]);
  const inView = handlesOf(drawing).filter((handle) => viewport && contains(viewport.bounds, handle));
  const handles = spacedOut(inView, (viewport ?? camera).zoom, HANDLE_GAP).slice(0, MOST_HANDLES);

  return (
    <>
      <MapView
        initialCamera={camera}
        {...markers}
        zones={zones}
        handles={handles}
        onViewportChange={setViewport}
        onPress={(point) => draw((old) => withTap(old, point))}
        onHandleMove={(id, to) =>
          draw((old) =>
            old.tool === 'circle' ? withTap(old, to) : withCornerAt(old, id.split('/').map(Number), to),
          )
        }
      />
      <Row style={styles.controls}>
        <Row grow wrap style={styles.through}>
          <Chip floating title="Other zones" chosen={showOthers} onPress={() => setShowOthers(!showOthers)} />
          {handles.length < inView.length && <Badge color="text" title="Zoom in for more corners" />}
        </Row>
        <IconButton
          kind="floating"
          icon="arrow-undo"
          label="Undo"
          disabled={!board.canUndo}
          onPress={board.undo}
        />
        <IconButton
          kind="floating"
          icon="refresh"
          label="Start again"
          disabled={drawing.rings.flat().length === 0}
          onPress={() => draw(() => drawingOf())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: SPACE.gap,
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  through: { pointerEvents: 'box-none' },
});
