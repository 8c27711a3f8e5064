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

export function rankTitle(rank: number): string {
  return TITLES[rank - 1] ?? 'Legend';
}
