import type { Map as LibreGl, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { Point } from '@/domain/geo/point';

const LONG_PRESS_MS = 500;

function isOnMarker({ originalEvent }: MapMouseEvent | MapTouchEvent): boolean {
  return !(originalEvent.target instanceof HTMLCanvasElement);
}

/** Tells taps from long presses, which MapLibre has no event for. */
export function listenForPresses(
  map: LibreGl,
  listener: (kind: 'onPress' | 'onLongPress', point: Point) => void,
): void {
  let timer: number | undefined;
  let held = false;

  function begin(event: MapMouseEvent | MapTouchEvent): void {
    window.clearTimeout(timer);
    held = false;
    if (isOnMarker(event)) return;
    timer = window.setTimeout(() => {
      held = true;
      listener('onLongPress', { ...event.lngLat.wrap() });
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', begin);
  map.on('touchstart', begin);
  for (const end of ['mouseup', 'touchend', 'movestart', 'remove'])
    map.on(end, () => window.clearTimeout(timer));
  map.on('click', (event) => {
    if (!held && !isOnMarker(event)) listener('onPress', { ...event.lngLat.wrap() });
  });
}
