// From GeoNames (CC BY 4.0): each country's capital, or its largest town where GeoNames marks none.
import capitals from './capitals.json';
import type { Point } from '../geo/point';

const CAPITALS: Record<string, (string | number)[] | undefined> = capitals;

/** For a device that names no country, or one without towns, it is London. */
export function capitalOf(countryCode: string | null): Point & { name: string } {
  const [name, lat, lng] = CAPITALS[countryCode ?? ''] ?? capitals.GB;
  return { name: String(name), lat: Number(lat), lng: Number(lng) };
}
