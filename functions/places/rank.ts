import { distance } from 'geokdbush';
import type { Point } from '@/domain/geo/point';
import { type Entry, entryAt, type Gazetteer } from './gazetteer';
import { lookUp, type Match } from './name-index';
import { typedKeys } from './name-keys';

// Scores are powers of ten of population: a cost of 2 lets a place win only if it is 100 times as large.
const NAME_COSTS: Record<Match, number> = { exact: 0, prefix: 2.2, typo: 3.2 };
const REGION_COSTS: Record<Match, number> = { exact: 0.2, prefix: 1.2, typo: 2.5 };
const OTHER_NAME_COST = 1.2;
/** A large city has so many other names that most shorter words are one slip away from one of them. */
const SHORTEST_OTHER_NAME_WITH_TYPO = 6;
/** Beyond about this distance, ten times as far counts like a tenth of the size. */
const NEARBY_KM = 20;
const MOST_REGION_WORDS = 7;

export interface Ranked extends Entry {
  score: number;
}

/** The regions that some words may name, each with the cost of reading them so. */
function regionsNamed(gazetteer: Gazetteer, words: string[]): Map<number, number> {
  const costs = new Map<number, number>();
  for (const key of typedKeys(words)) {
    lookUp(gazetteer.regionsByName, key, (id, match) =>
      costs.set(id, Math.min(REGION_COSTS[match], costs.get(id) ?? Infinity)),
    );
  }
  return costs;
}

/** The best places for some words, read in every way as a name followed by its region or country. */
export function rank(gazetteer: Gazetteer, words: string[], near: Point | null, most: number): Ranked[] {
  const { lats, lngs, weights, regionIds } = gazetteer;
  let best: { id: number; score: number }[] = [];

  function consider(id: number, cost: number): void {
    const bar = best[most - 1]?.score ?? -Infinity;
    let score = (weights[id] ?? 0) - cost;
    if (near && score > bar)
      score -= Math.log10(1 + distance(near.lng, near.lat, lngs[id] ?? 0, lats[id] ?? 0) / NEARBY_KM);
    if (score <= bar || best.some((other) => other.id === id && other.score >= score)) return;
    best = [...best.filter((other) => other.id !== id), { id, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, most);
  }

  for (let cut = words.length; cut > 0 && words.length - cut <= MOST_REGION_WORDS; cut--) {
    const regions = cut < words.length ? regionsNamed(gazetteer, words.slice(cut)) : null;
    if (regions?.size === 0) continue;
    for (const key of typedKeys(words.slice(0, cut))) {
      lookUp(gazetteer.byName, key, (value, match) => {
        const [id, byOtherName] = [value >>> 1, value % 2 === 1];
        if (byOtherName && match === 'typo' && key.length < SHORTEST_OTHER_NAME_WITH_TYPO) return;
        const regionCost = regions ? regions.get(regionIds[id] ?? 0) : 0;
        if (regionCost !== undefined)
          consider(id, NAME_COSTS[match] + (byOtherName ? OTHER_NAME_COST : 0) + regionCost);
      });
    }
  }
  return best.map(({ id, score }) => ({ ...entryAt(gazetteer, id), score }));
}
