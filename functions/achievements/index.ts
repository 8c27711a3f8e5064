import type { Area } from '../core/area';
import { awardAchievements } from './award';
import { getAchievements } from './get-achievements';

export const achievements: Area = { actions: { getAchievements }, triggers: { users: awardAchievements } };
