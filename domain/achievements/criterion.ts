import type { Stats } from '../accounts/user';

/** What a criterion can count. */
const MEASURES = {
  checkins: (stats) => stats.checkIns,
  places: ({ visited }) => Object.values(visited).reduce((sum, count) => sum + count, 0),
  categories: ({ visited }) => Object.values(visited).filter((count) => count > 0).length,
  parks: ({ visited }) => visited.park ?? 0,
  benches: ({ visited }) => visited.bench ?? 0,
  viewpoints: ({ visited }) => visited.viewpoint ?? 0,
  quietcorners: ({ visited }) => visited.quietCorner ?? 0,
  spots: (stats) => stats.spots,
  ratings: (stats) => stats.ratings,
  photos: (stats) => stats.photos,
  helpfulvotes: (stats) => stats.helpfulVotes,
  friends: (stats) => stats.friends,
  collections: (stats) => stats.collections,
} satisfies Record<string, (stats: Stats) => number>;

type Measure = keyof typeof MEASURES;

export type Criterion = `${Measure}>=${number}`;

interface Progress {
  /** Never more than `needed`. */
  done: number;
  needed: number;
}

export function progressOn(criterion: Criterion, stats: Stats): Progress {
  const [measure, least] = criterion.split('>=') as [Measure, string];
  const needed = Number(least);
  return { done: Math.min(needed, MEASURES[measure](stats)), needed };
}

export function meets(criterion: Criterion, stats: Stats): boolean {
  const { done, needed } = progressOn(criterion, stats);
  return done === needed;
}
