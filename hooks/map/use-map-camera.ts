import { type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { PIN_SIZES } from '@/constants/pin-sizes';
import { SPACE } from '@/constants/tokens';
import type { Camera, MapControl, Viewport } from '@/contexts/map-view';
import type { Point } from '@/domain/geo/point';
import { centreShowing, screenOffset } from '@/domain/map/projection';

export interface MapCamera {
  /** Null until the map is ready. */
  viewport: Viewport | null;
  onViewportChange(viewport: Viewport): void;
  onMapLayout(event: LayoutChangeEvent): void;
  onControlsLayout(event: LayoutChangeEvent): void;
  moveTo(camera: Camera): void;
  /** Puts a point in the middle of what the controls and a sheet of some height leave free. */
  showAbove(sheetHeight: number, point: Point, zoom?: number): void;
  /** Like `showAbove`, unless a pin there is in plain sight already. */
  keepAbove(sheetHeight: number, point: Point): void;
}

const PIN = PIN_SIZES.selected;

/** Moves the home map, which has controls over its top and may have a sheet over its foot. */
export function useMapCamera(map: RefObject<MapControl | null>): MapCamera {
  const screen = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  /** Where the map is, or is on its way to. */
  const aim = useRef<Camera>(null);
  const layout = useRef({ mapHeight: screen.height, controlsEnd: 0 });

  function moveTo({ lat, lng, zoom }: Camera): void {
    aim.current = { lat, lng, zoom };
    map.current?.moveTo({ lat, lng, zoom });
  }

  /** Where a pin's tip may be, in points below the map's centre. */
  function freeBand(sheetHeight: number): { top: number; bottom: number } {
    const { mapHeight, controlsEnd } = layout.current;
    return {
      top: controlsEnd + PIN.height - mapHeight / 2,
      bottom: screen.height - sheetHeight - SPACE.section - mapHeight / 2,
    };
  }

  function showAbove(sheetHeight: number, point: Point, zoom = aim.current?.zoom): void {
    const { top, bottom } = freeBand(sheetHeight);
    if (zoom !== undefined)
      moveTo({ ...centreShowing(point, Math.min(bottom, (top + bottom) / 2), zoom), zoom });
  }

  return {
    viewport,
    moveTo,
    showAbove,
    keepAbove(sheetHeight, point) {
      if (!aim.current) return;
      const { top, bottom } = freeBand(sheetHeight);
      const { x, y } = screenOffset(point, aim.current, aim.current.zoom);
      if (y < top || y > bottom || Math.abs(x) > (screen.width - PIN.width) / 2)
        showAbove(sheetHeight, point);
    },
    onViewportChange(reached) {
      aim.current = reached;
      setViewport(reached);
    },
    // In a browser, a screen that another covers has no size.
    onMapLayout({ nativeEvent: { layout: box } }) {
      if (box.height > 0) layout.current.mapHeight = box.height;
    },
    onControlsLayout({ nativeEvent: { layout: box } }) {
      if (box.height > 0) layout.current.controlsEnd = box.y + box.height;
    },
  };
}
