import type { Position } from 'geojson';
import { z } from 'zod/v3';
import { tidyLine } from '@/domain/text';
import { ZONE_NAME_MAX } from '@/domain/zones/zone';

/** What a feature says about itself, whatever else is wrong with it. */
export interface Site {
  /** As `way/123`, if it came from OpenStreetMap. */
  osmId: string | null;
  name: string;
  /** Its properties that are text or numbers, under lower-case keys. */
  tags: Map<string, string>;
  geometry: unknown;
}

const record = z.record(z.string(), z.unknown()).catch({});
const OSM_ID = /^((node|way|relation)\/|[nwra])\d+$/;
const KIND_TAGS = ['amenity', 'leisure', 'social_facility', 'club', 'landuse', 'building'];
const KIND_NAMES = new Map([
  ['pitch', 'sports pitch'],
  ['track', 'sports track'],
]);

export function isOnEarth([lng = NaN, lat = NaN]: Position): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
}

/** Every position of anything that looks like a geometry. */
export function positionsIn(value: unknown): Position[] {
  if (Array.isArray(value))
    return typeof value[0] === 'number' ? [value as Position] : value.flatMap(positionsIn);
  const { coordinates, geometries } = record.parse(value);
  const inner = coordinates ?? geometries;
  return inner ? positionsIn(inner) : [];
}

/** An unnamed site is called after its kind: "Playground". */
function nameFrom(tags: Site['tags']): string {
  const kind =
    KIND_TAGS.map((key) => tags.get(key)).find((value) => value && value !== 'yes') ?? 'protected site';
  const words = KIND_NAMES.get(kind) ?? kind.replaceAll('_', ' ');
  const name = tags.get('name') || words.charAt(0).toUpperCase() + words.slice(1);
  return Array.from(name).slice(0, ZONE_NAME_MAX).join('').trim();
}

export function siteOf(feature: unknown): Site {
  const { id, geometry, properties } = record.parse(feature);
  const flat = record.parse(properties);
  const tags = new Map(
    // Some exporters keep OpenStreetMap's tags one level down.
    Object.entries({ ...flat, ...record.parse(flat.tags) }).flatMap(([key, value]) =>
      ['string', 'number'].includes(typeof value)
        ? [[key.trim().toLowerCase(), tidyLine(String(value))]]
        : [],
    ),
  );
  const ids = [
    id,
    tags.get('@id'),
    tags.get('id'),
    tags.get('full_id'),
    `${tags.get('osm_type')}/${tags.get('osm_id')}`,
  ];
  return {
    osmId: ids.map(String).find((each) => OSM_ID.test(each)) ?? null,
    name: nameFrom(tags),
    tags,
    geometry,
  };
}
