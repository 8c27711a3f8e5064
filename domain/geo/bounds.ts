import { offsetBy, type Point, wrapLng } from './point';

/** A rectangle on the map. `west` is greater than `east` when it crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Map views report longitudes beyond ±180 once they have been panned around the globe. */
export function normaliseBounds({ south, west, north, east }: Bounds): Bounds {
  const wholeWorld = east - west >= 360;
  return {
    south: Math.max(-90, south),
    north: Math.min(90, north),
    west: wholeWorld ? -180 : wrapLng(west),
    east: wholeWorld ? 180 : wrapLng(east),
  };
}

/** One rectangle, or two that meet at the antimeridian. */
export function splitBounds(bounds: Bounds): Bounds[] {
  return bounds.west <= bounds.east
    ? [bounds]
    : [
        { ...bounds, east: 180 },
        { ...bounds, west: -180 },
      ];
}

export function boundsAround(centre: Point, radiusM: number): Bounds {
  const southWest = offsetBy(centre, -radiusM, -radiusM);
  const northEast = offsetBy(centre, radiusM, radiusM);
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}

/** Whether `view` holds all of `box`, which must not cross the antimeridian. */
export function encloses(view: Bounds, box: Bounds): boolean {
  return splitBounds(view).some(
    (part) =>
      box.south >= part.south && box.north <= part.north && box.west >= part.west && box.east <= part.east,
  );
}

/** Whether `view` touches `box`, which must not cross the antimeridian. */
export function overlaps(view: Bounds, box: Bounds): boolean {
  return splitBounds(view).some(
    (part) =>
      box.north >= part.south && box.south <= part.north && box.east >= part.west && box.west <= part.east,
  );
}

export function contains(view: Bounds, { lat, lng }: Point): boolean {
  return overlaps(view, { south: lat, north: lat, west: lng, east: lng });
}
