import { AchievementHerald } from '@/components/achievements/achievement-herald';
import type { AppArea } from '../navigation/area';
import { AchievementsScreen } from './achievements-screen';
import { LeaderboardScreen } from './leaderboard-screen';

export const profile: AppArea = {
  tabs: { Leaderboard: () => LeaderboardScreen },
  screens: { Achievements: { screen: () => AchievementsScreen, path: 'achievements' } },
  Resident: AchievementHerald,
};
