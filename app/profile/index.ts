import { AchievementHerald } from '@/components/achievements/achievement-herald';
import type { AppArea } from '../navigation/area';

export const profile: AppArea = {
  tabs: {
    Leaderboard: () =>
      (require('./leaderboard-screen') as typeof import('./leaderboard-screen')).LeaderboardScreen,
    Profile: () => (require('./profile-screen') as typeof import('./profile-screen')).ProfileScreen,
  },
  screens: {
    Achievements: {
      screen: () =>
        (require('./achievements-screen') as typeof import('./achievements-screen')).AchievementsScreen,
      path: 'achievements',
    },
    EditProfile: {
      screen: () =>
        (require('./edit-profile-screen') as typeof import('./edit-profile-screen')).EditProfileScreen,
      path: 'profile/edit',
      rises: true,
    },
  },
  Resident: AchievementHerald,
};
