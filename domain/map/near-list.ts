import { distanceM, type Point } from '../geo/point';
import { RANGE_M } from '../geo/presence';
import { walkMinutes } from '../places/directions';
import { MOST_LISTED } from '../search/contract';
import type { Pin } from './pin';

export const NEAR_ORDERS = { nearest: 'Nearest', best: 'Best rated' } as const;
export type NearOrder = keyof typeof NEAR_ORDERS;

interface NearGroup {
  title: string;
  pins: Pin[];
}

const WALKS = [5, 15, 30];

function distanceGroup(metres: number): string {
  if (metres <= RANGE_M) return 'Right here';
  const minutes = WALKS.find((most) => (walkMinutes(metres) ?? Infinity) <= most);
  return minutes ? `Within ${minutes} minutes` : 'Further out';
}

/** The top of the Near me list, under its headings. */
export function nearList(pins: Pin[], from: Point, order: NearOrder): NearGroup[] {
  const sorted = pins
    .map((pin) => ({ pin, awayM: distanceM(from, pin) }))
    .sort((a, b) => {
      const byRating = b.pin.ratingAvg - a.pin.ratingAvg || b.pin.ratingCount - a.pin.ratingCount;
      return (order === 'best' && byRating) || a.awayM - b.awayM;
    });
  const groups = new Map<string, Pin[]>();
  for (const { pin, awayM } of sorted.slice(0, MOST_LISTED)) {
    const ratingGroup = pin.ratingCount > 0 ? 'Favourites around you' : 'Waiting for a rating';
    const title = order === 'best' ? ratingGroup : distanceGroup(awayM);
    groups.set(title, [...(groups.get(title) ?? []), pin]);
  }
  return [...groups].map(([title, grouped]) => ({ title, pins: grouped }));
}
