import type { Criterion } from './criterion';

export const GROUP_NAMES = {
  exploring: 'Exploring',
  contributing: 'Contributing',
  belonging: 'Friends and style',
} as const;

export type AchievementGroup = keyof typeof GROUP_NAMES;

type Entry = readonly [id: string, title: string, description: string, criterion: Criterion, buds: number];

/** Accounts and ledgers hold these ids: never rename or reuse one. */
const ENTRIES = {
  exploring: [
    ['first-steps', 'First Steps', 'Check in for the first time.', 'checkins>=1', 0],
    ['settled-in', 'Settled In', 'Check in 10 times.', 'checkins>=10', 15],
    ['all-rounder', 'All-Rounder', 'Check in at all 5 kinds of spot.', 'categories>=5', 30],
    ['park-life', 'Park Life', 'Check in at 5 different parks.', 'parks>=5', 20],
    ['above-it-all', 'Above It All', 'Check in at 5 different viewpoints.', 'viewpoints>=5', 20],
    ['hideaway', 'Hideaway', 'Check in at 5 different quiet corners.', 'quietcorners>=5', 20],
    ['best-seat', 'Best Seat', 'Check in at 10 different benches.', 'benches>=10', 30],
    ['setting-sail', 'Setting Sail', 'Check in at 15 different spots.', 'places>=15', 30],
    ['far-and-wide', 'Far and Wide', 'Check in at 50 different spots.', 'places>=50', 100],
  ],
  contributing: [
    ['flag-planter', 'Flag Planter', 'Add a spot that stays on the map for a day.', 'spots>=1', 0],
    ['local-guide', 'Local Guide', 'Add 3 spots that stay on the map.', 'spots>=3', 25],
    ['mapmaker', 'Mapmaker', 'Add 15 spots that stay on the map.', 'spots>=15', 75],
    ['first-light', 'First Light', 'Rate a spot.', 'ratings>=1', 0],
    ['stargazer', 'Stargazer', 'Rate 25 spots.', 'ratings>=25', 25],
    ['snapshot', 'Snapshot', 'Share a photo of a spot.', 'photos>=1', 0],
    ['full-album', 'Full Album', 'Share 25 photos of spots.', 'photos>=25', 30],
    ['good-eye', 'Good Eye', 'Have your photos marked helpful 10 times.', 'helpfulvotes>=10', 25],
    ['golden-hour', 'Golden Hour', 'Have your photos marked helpful 100 times.', 'helpfulvotes>=100', 100],
  ],
  belonging: [
    ['good-company', 'Good Company', 'Make a friend.', 'friends>=1', 0],
    ['campfire', 'Campfire', 'Make 10 friends.', 'friends>=10', 25],
    ['matching-set', 'Matching Set', 'Own a whole collection from the Store.', 'collections>=1', 50],
  ],
} as const satisfies Record<AchievementGroup, readonly Entry[]>;

/** The same rate as check-ins and new spots. */
const XP_PER_BUD = 2;

export type AchievementId = (typeof ENTRIES)[AchievementGroup][number][0];

/** `achievements/{id}`. One without a reward is a badge alone. */
export interface Achievement {
  id: AchievementId;
  code: string;
  group: AchievementGroup;
  title: string;
  description: string;
  criterion: Criterion;
  rewardBuds: number;
  rewardXp: number;
}

export const GROUPS = Object.keys(GROUP_NAMES) as AchievementGroup[];

export const ACHIEVEMENTS: readonly Achievement[] = GROUPS.flatMap((group) =>
  ENTRIES[group].map(([id, title, description, criterion, buds]) => ({
    id,
    code: id,
    group,
    title,
    description,
    criterion,
    rewardBuds: buds,
    rewardXp: buds * XP_PER_BUD,
  })),
);

/** In the catalogue's order, whatever the order of `ids`. */
export function achievementsAmong(ids: readonly string[]): Achievement[] {
  return ACHIEVEMENTS.filter(({ id }) => ids.includes(id));
}
