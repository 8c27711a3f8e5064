import { type Map as LibreGl, Marker } from 'maplibre-gl';
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Point } from '@/domain/geo/point';

interface Props {
  map: LibreGl;
  at: Point;
  label: string;
  anchor: 'center' | 'bottom';
  layer: number;
  onPress?(): void;
  onDragEnd?(to: Point): void;
  children: ReactNode;
}

export function LibreMarker({
  map,
  at,
  label,
  anchor,
  layer,
  onPress,
  onDragEnd,
  children,
}: Props): ReactNode {
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div'), anchor, draggable: Boolean(onDragEnd) }).setLngLat(
      at,
    ),
  );
  const reportDrag = useEffectEvent(() => onDragEnd?.({ ...marker.getLngLat().wrap() }));
  const inert = !onPress && !onDragEnd;

  useEffect(() => {
    const dragging = marker.addTo(map).on('dragend', reportDrag);
    // The content has its own role and label.
    for (const name of ['role', 'aria-label']) marker.getElement().removeAttribute(name);
    return () => {
      dragging.unsubscribe();
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([at.lng, at.lat]);
    Object.assign(marker.getElement().style, { zIndex: layer, pointerEvents: inert ? 'none' : 'auto' });
  }, [marker, at.lat, at.lng, layer, inert]);

  return createPortal(
    onPress ? (
      <button aria-label={label} onClick={onPress} style={BARE_BUTTON}>
        {children}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {children}
      </div>
    ),
    marker.getElement(),
  );
}

const BARE_BUTTON: CSSProperties = {
  display: 'block',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};
