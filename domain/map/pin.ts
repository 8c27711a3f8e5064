import type { Point } from '../geo/point';
import { type Category, CATEGORIES } from '../spots/spot';

/** What the map knows of a spot. Every member can read it, so it has no creator and no cover. */
export interface Pin extends Point {
  id: string;
  name: string;
  category: Category;
  ratingAvg: number;
  ratingCount: number;
}

export type PackedPin = [
  id: string,
  lat: number,
  lng: number,
  category: number,
  ratingAvg: number,
  ratingCount: number,
  name: string,
];

export function packPin({ id, lat, lng, category, ratingAvg, ratingCount, name }: Pin): PackedPin {
  return [
    id,
    +lat.toFixed(6),
    +lng.toFixed(6),
    CATEGORIES.indexOf(category),
    +ratingAvg.toFixed(3),
    ratingCount,
    name,
  ];
}

/** A spot's pin as tiles store it. Its rounded position, not the spot's own, decides its cell. */
export function asPin(spot: Pin): Pin {
  return unpackPin(packPin(spot));
}

export function unpackPin([id, lat, lng, category, ratingAvg, ratingCount, name]: PackedPin): Pin {
  return { id, lat, lng, category: CATEGORIES[category] ?? 'other', ratingAvg, ratingCount, name };
}
