import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { shadeZones } from '@/components/map/zone-shade';
import { MAP_COLORS } from '@/constants/map-colors';
import { COLORS, type Scheme } from '@/constants/theme';
import { FONT } from '@/constants/tokens';
import type { Bounds } from '@/domain/geo/bounds';
import type { ZoneShape } from '@/domain/zones/zone';
import { FILE_SERVER } from '../client/address';

function only(
  geometry: 'Polygon' | 'LineString',
  layer: string,
  ...classes: string[]
): ExpressionSpecification {
  const ofClass: ExpressionSpecification | true =
    classes.length > 0 ? ['in', ['get', 'class'], ['literal', classes]] : true;
  return ['all', ['==', ['geometry-type'], geometry], ['==', ['get', 'layer'], layer], ofClass];
}

function area(id: string, filter: ExpressionSpecification, color: string): LayerSpecification {
  return { id, type: 'fill', source: 'town', filter, paint: { 'fill-color': color } };
}

function line(
  id: string,
  filter: ExpressionSpecification,
  color: string,
  width: number,
  minzoom = 9,
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'town',
    filter,
    minzoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], 11, width / 8, 15, width, 19, width * 9],
    },
  };
}

const NOTHING_YET: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** The data of the style's `towns` source. */
export function townsIn({ west, south, east, north }: Bounds): string {
  return `${FILE_SERVER}/towns/${[west, south, east, north].join()}`;
}

/** The data of the style's `zones` source. */
export function zoneFeatures(zones: ZoneShape[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: shadeZones(zones).map(({ zone, ...properties }) => ({
      type: 'Feature',
      geometry: zone.polygon,
      properties,
    })),
  };
}

/** The browser map: the sample folder's layers over the world's coasts, borders and towns, and the zones on top. */
export function libreStyle(scheme: Scheme): StyleSpecification {
  const paint = MAP_COLORS[scheme];
  const { danger } = COLORS[scheme];
  const streets = only('LineString', 'road', 'residential', 'pedestrian', 'tertiary');
  const mainRoads = only('LineString', 'road', 'secondary', 'primary', 'motorway');
  const lettering = { 'text-color': paint.label, 'text-halo-color': paint.land, 'text-halo-width': 1.2 };
  const names = (
    id: string,
    filter: ExpressionSpecification,
    placement: 'line' | 'point',
    minzoom: number,
  ): LayerSpecification => ({
    id,
    type: 'symbol',
    source: 'town',
    filter,
    minzoom,
    layout: {
      'symbol-placement': placement,
      'text-field': ['get', 'name'],
      'text-font': [FONT.semibold],
      'text-size': 11,
      'text-padding': 14,
    },
    paint: lettering,
  });

  return {
    version: 8,
    sources: {
      world: { type: 'geojson', data: `${FILE_SERVER}/world.geojson`, maxzoom: 7 },
      town: { type: 'geojson', data: `${FILE_SERVER}/sample/basemap.geojson`, maxzoom: 15 },
      buildings: { type: 'geojson', data: `${FILE_SERVER}/sample/buildings.geojson`, maxzoom: 15 },
      zones: { type: 'geojson', data: NOTHING_YET },
      towns: { type: 'geojson', data: NOTHING_YET },
    },
    layers: [
      // Close up, the coarse coastline would put harbour towns in the sea.
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': ['step', ['zoom'], paint.water, 12, paint.land] },
      },
      { id: 'land', type: 'fill', source: 'world', paint: { 'fill-color': paint.land } },
      {
        id: 'borders',
        type: 'line',
        source: 'world',
        maxzoom: 11,
        paint: { 'line-color': paint.label, 'line-opacity': 0.3 },
      },
      area('green', only('Polygon', 'green'), paint.green),
      area('wood', only('Polygon', 'green', 'wood'), paint.wood),
      area('plazas', only('Polygon', 'road'), paint.road),
      {
        id: 'buildings',
        type: 'fill',
        source: 'buildings',
        minzoom: 13,
        paint: { 'fill-color': paint.building },
      },
      line('paths', only('LineString', 'road', 'path', 'service'), paint.road, 2, 13),
      line('street-edges', streets, paint.roadEdge, 8),
      line('streets', streets, paint.road, 6),
      area('water', only('Polygon', 'water'), paint.water),
      line('streams', only('LineString', 'water'), paint.water, 3),
      line('rail', only('LineString', 'rail', 'rail'), paint.roadEdge, 3),
      line('main-road-edges', mainRoads, paint.roadEdge, 13),
      line('main-roads', mainRoads, paint.road, 10.5),
      {
        id: 'zones',
        type: 'fill',
        source: 'zones',
        paint: { 'fill-color': danger, 'fill-opacity': ['get', 'fill'] },
      },
      {
        id: 'zone-edges',
        type: 'line',
        source: 'zones',
        paint: { 'line-color': danger, 'line-width': 1, 'line-opacity': ['get', 'edge'] },
      },
      names('street-names', ['any', only('LineString', 'road'), only('LineString', 'water')], 'line', 14),
      names('park-names', only('Polygon', 'green'), 'point', 12.5),
      {
        id: 'town-names',
        type: 'symbol',
        source: 'towns',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [FONT.semibold],
          'text-size': ['interpolate', ['linear'], ['get', 'weight'], 5, 12, 6.5, 18],
          'text-padding': 10,
        },
        paint: lettering,
      },
    ],
  };
}
