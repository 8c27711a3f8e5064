import { HOUR, type Millis } from '../time';
import { zoneAt, type ZoneShape } from '../zones/zone';
import { distanceM, type Fix, type Point } from './point';

/** How near a member must be to check in at a spot or to add one. */
export const RANGE_M = 200;
const MAX_SPEED_KMH = 300;

export const locationRefusals = {
  'restricted-zone': "Smoking isn't allowed here.",
  'too-far': `You're not close enough. Move within ${RANGE_M} m of the spot.`,
  'implausible-location': "Your location doesn't look right. Turn off any mock location and try again later.",
  'location-denied': 'Highground needs your location for this. Allow it in Settings.',
  'location-approximate': 'Your location is only approximate. Turn on Precise Location in Settings.',
  'location-unavailable': "Your position couldn't be found. Move into the open and try again.",
};

export interface Sighting extends Point {
  at: Millis;
}

type PresenceProblem =
  | { code: 'restricted-zone'; zone: ZoneShape }
  | { code: 'too-far'; distanceM: number }
  | { code: 'implausible-location' };

interface Claim {
  target: Point;
  fix: Fix;
  now: Millis;
  zones: ZoneShape[];
  /** Where the member last posted from. Only the server knows. */
  lastSeen?: Sighting | null;
}

export function inRange(position: Point, target: Point): boolean {
  return distanceM(position, target) <= RANGE_M;
}

/** A move within the check-in range is GPS noise, however sudden. */
export function isJump(from: Sighting, to: Sighting): boolean {
  const reachM = (MAX_SPEED_KMH * 1000 * (to.at - from.at)) / HOUR;
  return distanceM(from, to) > Math.max(RANGE_M, reachM);
}

/** Why a member may not post at `target`, if anything: zones first, then range, then plausibility. */
export function presenceProblem({ target, fix, now, zones, lastSeen }: Claim): PresenceProblem | null {
  const zone = zoneAt(zones, target) ?? zoneAt(zones, fix);
  if (zone) return { code: 'restricted-zone', zone };
  if (!inRange(fix, target)) return { code: 'too-far', distanceM: Math.round(distanceM(fix, target)) };
  if (fix.mocked || (lastSeen && isJump(lastSeen, { ...fix, at: now })))
    return { code: 'implausible-location' };
  return null;
}
