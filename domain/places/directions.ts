import { distanceM, type Point } from '../geo/point';

export const MAPS_APPS = ['apple', 'google'] as const;
type MapsApp = (typeof MAPS_APPS)[number];

interface Way {
  /** In a straight line. */
  distanceM: number;
  /** Degrees clockwise from north. */
  bearing: number;
  /** Null when it is too far to walk. */
  walkMinutes: number | null;
}

export interface Directions {
  /** Null without a position to start from. */
  way: Way | null;
  /** Opens the route in the system's maps app. It carries neither the spot's name nor the start. */
  url: string;
}

const METRES_A_MINUTE = 80;
/** Streets make a walk about a quarter longer than the straight line. */
const DETOUR = 1.25;
const LONGEST_WALK_MINUTES = 180;
const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

export function walkMinutes(metres: number): number | null {
  const minutes = Math.max(1, Math.round((metres * DETOUR) / METRES_A_MINUTE));
  return minutes <= LONGEST_WALK_MINUTES ? minutes : null;
}

export function walkText(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`, 'walk'].filter(Boolean).join(' ');
}

export function compassText(bearing: number): string {
  return COMPASS[Math.round(bearing / 45) % COMPASS.length] ?? '';
}

function bearingOf(from: Point, to: Point): number {
  const radians = Math.PI / 180;
  const [start, end, turn] = [from.lat * radians, to.lat * radians, (to.lng - from.lng) * radians];
  const east = Math.sin(turn) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(turn);
  return Math.round(Math.atan2(east, north) / radians + 360) % 360;
}

function wayBetween(from: Point, to: Point): Way {
  const metres = Math.round(distanceM(from, to));
  return { distanceM: metres, bearing: bearingOf(from, to), walkMinutes: walkMinutes(metres) };
}

export function directionsFor({
  from,
  to,
  app,
}: {
  from?: Point | null;
  to: Point;
  app: MapsApp;
}): Directions {
  const way = from ? wayBetween(from, to) : null;
  const onFoot = way?.walkMinutes !== null;
  const goal = `${to.lat.toFixed(6)},${to.lng.toFixed(6)}`;
  return {
    way,
    url:
      app === 'apple'
        ? `https://maps.apple.com/?daddr=${goal}${onFoot ? '&dirflg=w' : ''}`
        : `https://www.google.com/maps/dir/?api=1&destination=${goal}${onFoot ? '&travelmode=walking' : ''}`,
  };
}
