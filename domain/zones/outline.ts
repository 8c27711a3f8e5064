import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';
import type { Polygon, Position } from 'geojson';
import type { Bounds } from '../geo/bounds';
import { METRES_PER_DEGREE } from '../geo/point';
import { boundsOf, centreOf, DECIMALS } from './zone';

export const MOST_CORNERS = 2000;
const WIDEST_KM = 50;
/** Near a pole, a few kilometres span so many degrees that the zone would be filed in too many cells. */
const WIDEST_DEGREES = 3;

export const outlineRefusals = {
  'zone-flat': 'A zone needs at least three corners that are not in one line.',
  'zone-crosses-itself': 'The outline crosses itself. Move a corner so that no two sides cross.',
  'zone-stray-hole': 'A hole lies outside the outline.',
  'zone-too-large': `A zone can be at most ${WIDEST_KM} km across, and cannot cross the 180th meridian.`,
  'zone-too-detailed': `A zone can have at most ${MOST_CORNERS} corners.`,
};

export type OutlineProblem = keyof typeof outlineRefusals;

/** Closed, rounded as zones are stored, and without altitudes or repeated corners. */
export function tidyRing(ring: Position[]): [number, number][] {
  const round = (degrees: number): number => Math.round(degrees * 10 ** DECIMALS) / 10 ** DECIMALS + 0;
  const rounded = [...ring, ...ring.slice(0, 1)].map(([lng = 0, lat = 0]): [number, number] => [
    round(lng),
    round(lat),
  ]);
  return rounded.filter(
    ([lng, lat], index) => lng !== rounded[index - 1]?.[0] || lat !== rounded[index - 1]?.[1],
  );
}

export function polygonOf(rings: Position[][]): { type: 'Polygon'; coordinates: [number, number][][] } {
  return { type: 'Polygon', coordinates: rings.map(tidyRing) };
}

export function cornerCount({ coordinates }: Polygon): number {
  return coordinates.reduce((sum, ring) => sum + ring.length - 1, 0);
}

export function sizeOf(bounds: Bounds): { widthM: number; heightM: number } {
  const shrink = Math.cos((centreOf(bounds).lat * Math.PI) / 180);
  return {
    widthM: (bounds.east - bounds.west) * METRES_PER_DEGREE * shrink,
    heightM: (bounds.north - bounds.south) * METRES_PER_DEGREE,
  };
}

function isFlat([[ax = 0, ay = 0] = [], [bx = 0, by = 0] = [], ...rest]: Position[]): boolean {
  const halfAStep = 0.5 / 100 ** DECIMALS;
  return rest.every(([x = 0, y = 0]) => Math.abs((bx - ax) * (y - ay) - (by - ay) * (x - ax)) < halfAStep);
}

/** Why a polygon from `polygonOf` cannot be a zone, if it cannot. */
export function outlineProblem(polygon: Polygon): OutlineProblem | null {
  const [outline = [], ...holes] = polygon.coordinates;
  if (cornerCount(polygon) > MOST_CORNERS) return 'zone-too-detailed';
  if ([outline, ...holes].some(isFlat)) return 'zone-flat';

  const bounds = boundsOf(polygon);
  const { widthM, heightM } = sizeOf(bounds);
  if (Math.max(widthM, heightM) > WIDEST_KM * 1000 || bounds.east - bounds.west > WIDEST_DEGREES)
    return 'zone-too-large';
  if (kinks(polygon).features.length > 0) return 'zone-crosses-itself';

  const filled: Polygon = { type: 'Polygon', coordinates: [outline] };
  return holes.flat().every((corner) => booleanPointInPolygon(corner, filled)) ? null : 'zone-stray-hole';
}
