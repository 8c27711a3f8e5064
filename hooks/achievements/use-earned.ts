import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { awardId, type UserAchievement } from '@/domain/achievements/awards';
import { type Achievement, achievementsAmong } from '@/domain/achievements/catalogue';
import type { Millis } from '@/domain/time';
import { readDoc } from '@/services/firestore';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';
import { useFetched } from '../data/use-fetched';

/** A member's achievements, the grandest first: live for oneself, and as last published for others. */
export function useEarned(userId: string): Loaded<Achievement[]> {
  const { me } = useMember();
  const published = useActionResult('getAchievements', { userId }, { enabled: userId !== me.id });
  const ids = (userId === me.id ? me : published.data)?.achievementIds;
  return { ...published, data: ids && achievementsAmong(ids).sort((a, b) => b.rewardXp - a.rewardXp) };
}

/** When the member earned one of their own achievements, once that is known. */
export function useEarnedAt({ id }: Achievement): Millis | undefined {
  const { connection } = useAdapters();
  const { me } = useMember();
  const path = `userAchievements/${awardId(me.id, id)}`;
  const options = { enabled: me.achievementIds.includes(id), staleTime: Infinity };
  return useFetched([path], () => readDoc<UserAchievement>(connection, path), options).data?.earnedAt;
}
