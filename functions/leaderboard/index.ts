import type { Area } from '../core/area';

export const leaderboard: Area = {};
