import type { ZoneShape } from '@/domain/zones/zone';

/** Opacities from 0 to 1. */
export interface ShadedZone {
  zone: ZoneShape;
  fill: number;
  edge: number;
}

/** Zones that lie on top of each other are drawn fainter, so that a sports ground's twenty are no solid blot. */
export function shadeZones(zones: ZoneShape[]): ShadedZone[] {
  return zones.map((zone) => {
    const lat = (zone.bounds.south + zone.bounds.north) / 2;
    const lng = (zone.bounds.west + zone.bounds.east) / 2;
    const depth = zones.filter(
      ({ bounds }) => bounds.south <= lat && lat <= bounds.north && bounds.west <= lng && lng <= bounds.east,
    ).length;
    return { zone, fill: Math.max(0.02, 0.17 / depth ** 0.7), edge: Math.max(0.2, 0.7 / Math.sqrt(depth)) };
  });
}
