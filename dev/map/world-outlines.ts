import { readFile } from 'node:fs/promises';
import type { FeatureCollection, GeoJSON, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

/** The atlas is drawn for a globe. On a flat map, a ring that crosses 180° has to run on past it. */
function flattened(ring: Position[]): Position[] {
  const crosses = ring.some(([lng = 0], index) => Math.abs(lng - (ring[index - 1]?.[0] ?? lng)) > 180);
  return ring.map(([lng = 0, lat = 0]) => [
    +(crosses && lng < 0 && lat > -60 ? lng + 360 : lng).toFixed(2),
    +lat.toFixed(2),
  ]);
}

/** Coasts and borders, from Natural Earth. */
export async function worldOutlines(): Promise<FeatureCollection> {
  const atlas = JSON.parse(
    await readFile(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
  ) as Parameters<typeof feature>[0];
  const { features } = feature(atlas, 'countries') as GeoJSON as FeatureCollection<Polygon | MultiPolygon>;
  const polygons = features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
  return {
    type: 'FeatureCollection',
    features: polygons.map((rings) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: rings.map(flattened) },
    })),
  };
}
