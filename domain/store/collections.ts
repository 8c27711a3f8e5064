import { type Millis, WEEK, weekStart } from '../time';

export interface Collection {
  id: string;
  name: string;
  tagline: string;
  /** The banner that stands for the collection. */
  coverItemId: string;
}

export const COLLECTIONS = [
  {
    id: 'golden-hour',
    name: 'Golden Hour',
    tagline: 'The last warm light of the day.',
    coverItemId: 'balloon-rise',
  },
  {
    id: 'forest-floor',
    name: 'Forest Floor',
    tagline: 'What grows where the path ends.',
    coverItemId: 'glowcap-hollow',
  },
  {
    id: 'night-sky',
    name: 'Night Sky',
    tagline: 'For those who stay out and look up.',
    coverItemId: 'ringed-world',
  },
  {
    id: 'riverside',
    name: 'Riverside',
    tagline: 'Slow water and good company.',
    coverItemId: 'lantern-night',
  },
  { id: 'neon-city', name: 'Neon City', tagline: 'The long way home, lit in pink.', coverItemId: 'downtown' },
  { id: 'summit', name: 'Summit', tagline: 'Thin air and the whole view.', coverItemId: 'aurora-camp' },
] as const satisfies readonly Collection[];

export type CollectionId = (typeof COLLECTIONS)[number]['id'];

/** The collections take turns, changing on Monday at 00:00 UTC. */
export function featuredCollection(now: Millis): Collection {
  return COLLECTIONS[Math.floor(weekStart(now) / WEEK) % COLLECTIONS.length] ?? COLLECTIONS[0];
}
