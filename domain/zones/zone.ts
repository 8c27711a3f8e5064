import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import { type Bounds, contains } from '../geo/bounds';
import type { Point } from '../geo/point';
import type { Millis } from '../time';

export const ZONE_SOURCES = ['moderator', 'community'] as const;
export const ZONE_NAME_MAX = 80;

/** `restrictedZones/{id}`. */
export interface RestrictedZone {
  id: string;
  name: string;
  /** A GeoJSON Polygon as JSON, since Firestore refuses nested arrays. */
  polygon: string;
  bounds: Bounds;
  source: (typeof ZONE_SOURCES)[number];
  active: boolean;
  updatedAt: Millis;
}

/** What is needed of an active zone to draw it and to test a point against it. */
export interface ZoneShape {
  id: string;
  name: string;
  polygon: Polygon;
  bounds: Bounds;
}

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

export function zoneAt(zones: ZoneShape[], point: Point): ZoneShape | undefined {
  return zones.find(
    (zone) => contains(zone.bounds, point) && booleanPointInPolygon([point.lng, point.lat], zone.polygon),
  );
}
