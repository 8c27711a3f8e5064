import { useMember } from '@/contexts/member';
import { type Achievement, achievementsAmong } from '@/domain/achievements/catalogue';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';

/** A member's achievements, the grandest first: live for oneself, and as last published for others. */
export function useEarned(userId: string): Loaded<Achievement[]> {
  const { me } = useMember();
  const published = useActionResult('getAchievements', { userId }, { enabled: userId !== me.id });
  const ids = (userId === me.id ? me : published.data)?.achievementIds;
  return { ...published, data: ids && achievementsAmong(ids).sort((a, b) => b.rewardXp - a.rewardXp) };
}
