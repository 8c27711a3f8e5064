import type { Polygon } from 'geojson';
import { distanceM, offsetBy, type Point } from '../geo/point';
import { polygonOf } from './outline';

export type Tool = 'corners' | 'circle' | 'hole';

/** A zone in the making. */
export interface Drawing {
  tool: Tool;
  /** The outline, and then any holes. They are not closed. */
  rings: Point[][];
  /** Set while the outline is an untouched circle. */
  centre: Point | null;
  radiusM: number;
  /** The outline came whole, so a new corner goes into its nearest side instead of at its end. */
  whole: boolean;
}

export const RADIUS_M = { min: 5, max: 20_000 } as const;
const CIRCLE_CORNERS = 48;

export function drawingOf(polygon?: Polygon): Drawing {
  const rings = polygon?.coordinates.map((ring) =>
    ring.slice(0, -1).map(([lng = 0, lat = 0]) => ({ lat, lng })),
  );
  return { tool: 'corners', rings: rings ?? [[]], centre: null, radiusM: 100, whole: Boolean(rings) };
}

/** A hole counts from its third corner on. Null until the outline has three. */
export function polygonFrom({
  rings: [outline = [], ...holes],
}: Drawing): ReturnType<typeof polygonOf> | null {
  if (outline.length < 3) return null;
  const rings = [outline, ...holes.filter((hole) => hole.length >= 3)];
  return polygonOf(rings.map((ring) => ring.map(({ lat, lng }) => [lng, lat])));
}

/** Its sides touch the true circle from outside, so that nothing within the radius is left out. */
function circleAround(centre: Point, radiusM: number): Point[] {
  const step = (2 * Math.PI) / CIRCLE_CORNERS;
  const reach = radiusM / Math.cos(step / 2);
  return Array.from({ length: CIRCLE_CORNERS }, (_, index) =>
    offsetBy(centre, reach * Math.sin(index * step), reach * Math.cos(index * step)),
  );
}

export function withRadius(drawing: Drawing, radiusM: number): Drawing {
  const { centre, rings } = drawing;
  return { ...drawing, radiusM, rings: centre ? [circleAround(centre, radiusM), ...rings.slice(1)] : rings };
}

/** Choosing the hole tool begins a new hole. */
export function withTool(drawing: Drawing, tool: Tool): Drawing {
  const kept = drawing.rings.filter((ring, index) => index === 0 || ring.length >= 3);
  return { ...drawing, tool, rings: tool === 'hole' ? [...kept, []] : kept };
}

function intoNearestSide(ring: Point[], corner: Point): Point[] {
  const detours = ring.map((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    return distanceM(from, corner) + distanceM(corner, to) - distanceM(from, to);
  });
  const place = detours.indexOf(Math.min(...detours)) + 1;
  return [...ring.slice(0, place), corner, ...ring.slice(place)];
}

export function withTap(drawing: Drawing, { lat, lng }: Point): Drawing {
  const point = { lat, lng };
  const [outline = [], ...holes] = drawing.rings;
  switch (drawing.tool) {
    case 'circle':
      return withRadius({ ...drawing, centre: point, whole: true }, drawing.radiusM);
    case 'hole':
      return { ...drawing, rings: [outline, ...holes.slice(0, -1), [...(holes.at(-1) ?? []), point]] };
    case 'corners':
      return {
        ...drawing,
        centre: null,
        rings: [drawing.whole ? intoNearestSide(outline, point) : [...outline, point], ...holes],
      };
  }
}

export function withCornerAt(drawing: Drawing, [ring, corner]: number[], to: Point): Drawing {
  return {
    ...drawing,
    centre: ring === 0 ? null : drawing.centre,
    rings: drawing.rings.map((corners, index) =>
      index === ring ? corners.map((each, place) => (place === corner ? to : each)) : corners,
    ),
  };
}
