import { grouped } from '../text';

const XP_STEP = 100;

export function rankFor(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_STEP)) + 1;
}

/** The XP at which a rank begins. */
export function xpForRank(rank: number): number {
  return (rank - 1) ** 2 * XP_STEP;
}

const TITLES = [
  'Newcomer',
  'Stroller',
  'Wanderer',
  'Scout',
  'Pathfinder',
  'Ranger',
  'Trailblazer',
  'Highlander',
  'Summiteer',
];

/** Ranks go on for ever, but from this one on they share a title. */
export const TITLED_RANKS = TITLES.length + 1;

export function rankTitle(rank: number): string {
  return TITLES[rank - 1] ?? 'Legend';
}

/** How far `xp` is through its rank, from 0 to just under 1, and the XP still missing for the next. */
export function rankProgress(xp: number): { share: number; missing: number } {
  const rank = rankFor(xp);
  const [from, to] = [xpForRank(rank), xpForRank(rank + 1)];
  return { share: (xp - from) / (to - from), missing: to - xp };
}

export function xpText(xp: number): string {
  return `${grouped(xp)} XP`;
}
