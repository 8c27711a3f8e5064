import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { around } from 'geokdbush';
import { point } from '@/domain/fields';
import type { Point } from '@/domain/geo/point';
import { PLACE_KINDS, type PlaceKind } from '@/domain/places/place';
import { fold, tidyLine } from '@/domain/text';
import { treeOf } from './gazetteer';

/** A feature of an operator's GeoJSON. An address goes by the name of its street. */
export interface LocalFeature extends Point {
  kind: PlaceKind;
  name: string;
  /** A house number, or empty. */
  number: string;
  /** Empty where the data names none. */
  town: string;
  vertices: Point[];
}

const TOWN_REACH_KM = 15;

function verticesOf(geometry: Geometry | null): Point[] {
  if (!geometry) return [];
  if (geometry.type === 'GeometryCollection') return geometry.geometries.flatMap(verticesOf);
  const within = (nested: unknown[]): Point[] =>
    Array.isArray(nested[0]) || nested.length === 0
      ? (nested as unknown[][]).flatMap(within)
      : [{ lng: Number(nested[0]), lat: Number(nested[1]) }];
  return within(geometry.coordinates);
}

function middleOf(vertices: Point[]): Point {
  const mean = (axis: keyof Point): number =>
    vertices.reduce((sum, vertex) => sum + vertex[axis], 0) / vertices.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

function readFeature({ geometry, properties }: Feature<Geometry | null>): LocalFeature[] {
  const text = (key: string): string => (properties?.[key] ? tidyLine(String(properties[key])) : '');
  const givenKind = text('kind').toLowerCase();
  const kind = PLACE_KINDS.find((known) => known === givenKind) ?? 'landmark';
  const name = text(kind === 'address' ? 'street' : 'name');
  const vertices = verticesOf(geometry);
  const halfway = vertices[vertices.length >> 1];
  if (!halfway || !name) return [];
  if (!point.safeParse(halfway).success)
    throw new RangeError(`The local place "${name}" is not given as WGS 84 longitude and latitude`);
  // The middle of a bent street need not lie on it.
  const { lat, lng } = kind === 'street' ? halfway : middleOf(vertices);
  return [{ lat, lng, kind, name, number: text('number'), town: text('town'), vertices }];
}

/** The named features of one file. One without a `town` belongs to the nearest `city` of the same file. */
export function readFeatures(collection: FeatureCollection): LocalFeature[] {
  const features = collection.features.flatMap(readFeature);
  const towns = features.filter((feature) => feature.kind === 'city');
  const tree = treeOf(towns);
  for (const feature of features) {
    feature.town ||= towns[around(tree, feature.lng, feature.lat, 1, TOWN_REACH_KM)[0] ?? -1]?.name ?? '';
  }
  return features;
}

/** "12 A" and "12a" are one house. */
export function houseKey(number: string): string {
  return fold(number).replace(/ (?=\D)/g, '');
}
