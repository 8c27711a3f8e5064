import { AchievementHerald } from '@/components/achievements/achievement-herald';
import type { AppArea } from '../navigation/area';
import { AchievementsScreen } from './achievements-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { LeaderboardScreen } from './leaderboard-screen';
import { ProfileScreen } from './profile-screen';

export const profile: AppArea = {
  tabs: { Leaderboard: () => LeaderboardScreen, Profile: () => ProfileScreen },
  screens: {
    Achievements: { screen: () => AchievementsScreen, path: 'achievements' },
    EditProfile: { screen: () => EditProfileScreen, path: 'profile/edit', rises: true },
  },
  Resident: AchievementHerald,
};
