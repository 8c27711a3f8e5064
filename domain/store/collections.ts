import { type Millis, WEEK, weekStart } from '../time';

export interface Collection {
  id: string;
  name: string;
  tagline: string;
}

export const COLLECTIONS = [
  { id: 'golden-hour', name: 'Golden Hour', tagline: 'The last warm light of the day.' },
  { id: 'forest-floor', name: 'Forest Floor', tagline: 'What grows where the path ends.' },
  { id: 'night-sky', name: 'Night Sky', tagline: 'For those who stay out and look up.' },
  { id: 'riverside', name: 'Riverside', tagline: 'Slow water and good company.' },
  { id: 'neon-city', name: 'Neon City', tagline: 'The long way home, lit in pink.' },
  { id: 'summit', name: 'Summit', tagline: 'Thin air and the whole view.' },
] as const satisfies readonly Collection[];

export type CollectionId = (typeof COLLECTIONS)[number]['id'];

/** The collections take turns, changing on Monday at 00:00 UTC. */
export function featuredCollection(now: Millis): Collection {
  return COLLECTIONS[Math.floor(weekStart(now) / WEEK) % COLLECTIONS.length] ?? COLLECTIONS[0];
}
