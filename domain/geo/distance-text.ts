import { grouped } from '../text';

type Units = 'metric' | 'imperial';

const METRES_PER_MILE = 1609.344;
const FEET_PER_METRE = 3.28084;

function coarse(value: number): string {
  return value < 9.95 ? value.toFixed(1) : grouped(Math.round(value));
}

export function distanceText(metres: number, units: Units): string {
  if (units === 'imperial') {
    const feet = Math.round((metres * FEET_PER_METRE) / 10) * 10;
    return feet < 1000 ? `${feet} ft` : `${coarse(metres / METRES_PER_MILE)} mi`;
  }
  return Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${coarse(metres / 1000)} km`;
}
