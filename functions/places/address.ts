import type { Point } from '@/domain/geo/point';
import type { Atlas } from './atlas';
import { nearestTown } from './nearest-town';

/** Null far from any town. It has no house number, which would point at somebody's home. */
export function addressAt({ world, local }: Atlas, point: Point): string | null {
  const street = local.streetAt(point);
  if (street?.town) return `${street.name}, ${street.town}`;

  const town = nearestTown([world, local.gazetteer], point);
  if (street) return town ? `${street.name}, near ${town.name}` : street.name;
  if (!town) return null;
  const wider = [town.region.name, town.region.country].find((name) => name && name !== town.name);
  return wider ? `Near ${town.name}, ${wider}` : `Near ${town.name}`;
}
