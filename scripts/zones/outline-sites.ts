import { buffer } from '@turf/buffer';
import { kinks } from '@turf/kinks';
import { simplify } from '@turf/simplify';
import type { LineString, Point, Polygon, Position } from 'geojson';
import { z } from 'zod/v3';
import {
  cornerCount,
  MOST_CORNERS,
  outlineProblem,
  outlineRefusals,
  polygonOf,
  tidyRing,
} from '@/domain/zones/outline';
import { boundsOf, type ZoneShape } from '@/domain/zones/zone';
import type { Progress } from '@/functions/zones/import-zones';
import { idFrom } from '@/functions/zones/imports';
import { isOnEarth, positionsIn, type Site, siteOf } from './site';

type Part = Point | LineString | Polygon;

interface Outlined {
  zones: ZoneShape[];
  skipped: { feature: string; cause: string }[];
}

/** About half a metre. */
const SIMPLIFY_DEGREES = 0.000005;
const CROSSES_ITSELF = 'Its outline crosses itself.';

const position = z
  .tuple([z.number().finite(), z.number().finite()])
  .rest(z.unknown())
  .transform(([lng, lat]): Position => [lng, lat]);
const path = z.array(position).min(2);
const rings = z.array(path).min(1);
const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(position) }),
  z.object({ type: z.literal('LineString'), coordinates: path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(path) }),
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(z.unknown()) }),
]);

function withinCornerLimit(polygon: Polygon): Polygon {
  if (cornerCount(polygon) <= MOST_CORNERS) return polygon;
  const simpler = simplify(polygon, { tolerance: SIMPLIFY_DEGREES, highQuality: true });
  if (cornerCount(simpler) > MOST_CORNERS) throw new Error(outlineRefusals['zone-too-detailed']);
  return simpler;
}

function area(coordinates: Position[][]): Polygon {
  const polygon = withinCornerLimit(polygonOf(coordinates));
  if (polygon.coordinates.some((ring) => ring.length < 4)) throw new Error(outlineRefusals['zone-flat']);
  // Buffering a figure of eight would silently drop one of its loops.
  if (kinks({ ...polygon, coordinates: polygon.coordinates.slice(0, 1) }).features.length > 0)
    throw new Error(CROSSES_ITSELF);
  return polygon;
}

function partsOf(value: unknown, site: Site): Part[] {
  const shape = geometry.safeParse(value).data;
  const point = (coordinates: Position): Part => ({ type: 'Point', coordinates });
  // Exports give some closed ways, such as a school's grounds, as lines. What they enclose is protected too.
  const line = (coordinates: Position[]): Part =>
    coordinates.length > 3 &&
    String(coordinates[0]) === String(coordinates.at(-1)) &&
    site.tags.get('area') !== 'no'
      ? area([coordinates])
      : { type: 'LineString', coordinates };

  switch (shape?.type) {
    case undefined:
      throw new Error(
        value
          ? 'Its geometry is not valid: check its type, and that its coordinates are numbers.'
          : 'It has no geometry.',
      );
    case 'Point':
      return [point(shape.coordinates)];
    case 'MultiPoint':
      return shape.coordinates.map(point);
    case 'LineString':
      return [line(shape.coordinates)];
    case 'MultiLineString':
      return shape.coordinates.map(line);
    case 'Polygon':
      return [area(shape.coordinates)];
    case 'MultiPolygon':
      return shape.coordinates.map(area);
    case 'GeometryCollection':
      return shape.geometries.flatMap((each) => partsOf(each, site));
  }
}

function widened(part: Part, bufferM: number): Polygon[] {
  if (bufferM === 0 && part.type !== 'Polygon') throw new Error('A point or line needs a buffer above 0.');
  const wide = bufferM === 0 ? part : buffer(part, bufferM, { units: 'meters' })?.geometry;
  if (wide?.type === 'Polygon') return [polygonOf(wide.coordinates)];
  if (wide?.type === 'MultiPolygon') return wide.coordinates.map(polygonOf);
  throw new Error(outlineRefusals['zone-flat']);
}

/** OpenStreetMap's ids are the same in every file. Other ids are not, so those sites go by their corners. */
function keyOf({ osmId }: Site, parts: Part[]): string {
  return osmId ?? idFrom([...new Set(tidyRing(positionsIn(parts)).map(String))].sort().join(' '));
}

function outline(site: Site, bufferM: number): { key: string; polygons: Polygon[] } {
  const stray = positionsIn(site.geometry).find((each) => !isOnEarth(each));
  if (stray) throw new Error(`${JSON.stringify(stray)} is not a longitude and a latitude.`);
  const parts = partsOf(site.geometry, site);
  if (parts.length === 0) throw new Error('Its geometry is empty.');

  const polygons = parts.flatMap((part) => widened(part, bufferM)).map(withinCornerLimit);
  const problem = polygons.map(outlineProblem).find(Boolean);
  if (problem) throw new Error(problem === 'zone-crosses-itself' ? CROSSES_ITSELF : outlineRefusals[problem]);
  return { key: keyOf(site, parts), polygons };
}

/** A zone around each part of each feature. A site gets the same zone ids whenever it is imported. */
export function outlineSites(features: unknown[], bufferM: number, onProgress?: Progress): Outlined {
  const outlined: Outlined = { zones: [], skipped: [] };
  const partsSoFar = new Map<string, number>();
  for (const [index, feature] of features.entries()) {
    const site = siteOf(feature);
    try {
      const { key, polygons } = outline(site, bufferM);
      for (const polygon of polygons) {
        const part = partsSoFar.get(key) ?? 0;
        partsSoFar.set(key, part + 1);
        outlined.zones.push({
          id: idFrom(`${key}#${part}`),
          name: site.name,
          polygon,
          bounds: boundsOf(polygon),
        });
      }
    } catch (error) {
      const names = [site.osmId, site.name].filter(Boolean).join(', ');
      outlined.skipped.push({ feature: `feature ${index + 1} (${names})`, cause: (error as Error).message });
    }
    onProgress?.(index + 1, features.length);
  }
  return outlined;
}
