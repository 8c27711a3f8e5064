import type { Point } from '../geo/point';

export const PLACE_KINDS = [
  'country',
  'city',
  'neighbourhood',
  'street',
  'address',
  'park',
  'landmark',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place extends Point {
  name: string;
  /** Where it lies, such as "Oregon, United States". */
  detail: string;
  kind: PlaceKind;
  /** The zoom at which it fills a phone's map. */
  zoom: number;
}
