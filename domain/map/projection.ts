import type { Point } from '../geo/point';

const TILE_POINTS = 256;
const RADIANS = Math.PI / 180;

function pointsPerRadian(zoom: number): number {
  return (TILE_POINTS * 2 ** zoom) / (2 * Math.PI);
}

function northing(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS));
}

/** How many points right of and below a map's centre a place is drawn. */
export function screenOffset(place: Point, centre: Point, zoom: number): { x: number; y: number } {
  const eastward = ((place.lng - centre.lng + 540) % 360) - 180;
  return {
    x: eastward * RADIANS * pointsPerRadian(zoom),
    y: (northing(centre.lat) - northing(place.lat)) * pointsPerRadian(zoom),
  };
}

/** Leaves out each place that would be drawn within `gap` points of one kept before it. */
export function spacedOut<Place extends Point>(places: Place[], zoom: number, gap: number): Place[] {
  const kept: Place[] = [];
  for (const place of places) {
    const offsets = kept.map((other) => screenOffset(place, other, zoom));
    if (offsets.every(({ x, y }) => Math.hypot(x, y) >= gap)) kept.push(place);
  }
  return kept;
}

/** The centre at which a place is drawn `y` points below it. */
export function centreShowing(place: Point, y: number, zoom: number): Point {
  const lat = Math.atan(Math.sinh(northing(place.lat) + y / pointsPerRadian(zoom))) / RADIANS;
  return { lat, lng: place.lng };
}
