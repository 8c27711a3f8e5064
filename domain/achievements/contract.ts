import { z } from 'zod/v3';
import { action } from '../action';
import { id } from '../fields';

export const achievementActions = {
  /** Another member's badges as of the last publication, with no hint of when each was earned. */
  getAchievements: action('member', z.object({ userId: id })).returns<{ achievementIds: string[] }>(),
};
