import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import { type Bounds, contains } from '../geo/bounds';
import type { Point } from '../geo/point';
import type { Millis } from '../time';

export const ZONE_SOURCES = ['moderator', 'community'] as const;
type ZoneSource = (typeof ZONE_SOURCES)[number];
export const SOURCE_NAMES: Record<ZoneSource, string> = { moderator: 'Moderator', community: 'Community' };

export const ZONE_NAME_MAX = 80;
/** Corners are stored to six decimals, which is about 0.1 m. */
export const DECIMALS = 6;

/** `restrictedZones/{id}`. */
export interface RestrictedZone {
  id: string;
  name: string;
  /** A GeoJSON Polygon as JSON, since Firestore refuses nested arrays. */
  polygon: string;
  bounds: Bounds;
  source: ZoneSource;
  active: boolean;
  /** The import that keeps it up to date. Null once a moderator has saved it. */
  importId: string | null;
  /** Of its centre, so that neighbours can be worked on together. */
  geohash: string;
  /** See `searchKeys`. */
  searchKeys: string[];
  updatedAt: Millis;
}

/** `zoneImports/{id}`: the zones that came from one file. */
export interface ZoneImport {
  id: string;
  name: string;
  bufferM: number;
  active: boolean;
  /** Some of its zones have yet to follow `active`. */
  switching: boolean;
  importedAt: Millis;
}

/** What a change of zones does to the spots under them. */
export interface SpotEffect {
  hidden: number;
  restored: number;
}

/** What is needed of an active zone to draw it and to test a point against it. */
export interface ZoneShape {
  id: string;
  name: string;
  polygon: Polygon;
  bounds: Bounds;
}

/** A zone as moderators and the importer handle it. */
export type Zone = ZoneShape & Pick<RestrictedZone, 'source' | 'active' | 'importId'>;

export function boundsOf({ coordinates: [outline = []] }: Polygon): Bounds {
  const lngs = outline.map(([lng = 0]) => lng);
  const lats = outline.map(([, lat = 0]) => lat);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

export function centreOf({ south, west, north, east }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function zoneAt(zones: ZoneShape[], point: Point): ZoneShape | undefined {
  return zones.find(
    (zone) => contains(zone.bounds, point) && booleanPointInPolygon([point.lng, point.lat], zone.polygon),
  );
}
