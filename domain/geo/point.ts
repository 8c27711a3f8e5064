import { distanceBetween } from 'geofire-common';

export interface Point {
  lat: number;
  lng: number;
}

/** A position as the device measured it. */
export interface Fix extends Point {
  accuracyM: number;
  mocked: boolean;
}

export const METRES_PER_DEGREE = 111_195;

export function distanceM(from: Point, to: Point): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]) * 1000;
}

export function rounded({ lat, lng }: Point, decimals: number): Point {
  return { lat: Number(lat.toFixed(decimals)), lng: Number(lng.toFixed(decimals)) };
}

/** Brings any longitude into -180…180. */
export function wrapLng(lng: number): number {
  return lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** The point so many metres north and east. Exact enough within a city. */
export function offsetBy(from: Point, northM: number, eastM: number): Point {
  return {
    lat: Math.max(-90, Math.min(90, from.lat + northM / METRES_PER_DEGREE)),
    lng: wrapLng(from.lng + eastM / (METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180))),
  };
}
