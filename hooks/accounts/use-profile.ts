import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { Profile } from '@/domain/accounts/user';
import { readDoc } from '@/services/firestore';
import type { Loaded } from '../data/loaded';
import { useFetched } from '../data/use-fetched';

export const PROFILES_KEY = ['profile'];

/** A member's card: live for oneself, and null for someone who is blocked or gone. */
export function useProfile(userId: string): Loaded<Profile | null> {
  const { connection } = useAdapters();
  const { me, circle } = useMember();
  const known = userId === me.id ? me : circle.hiddenIds.includes(userId) ? null : undefined;
  const card = useFetched(
    [...PROFILES_KEY, userId],
    () => readDoc<Profile>(connection, `profiles/${userId}`),
    {
      enabled: known === undefined,
    },
  );
  return known === undefined ? card : { ...card, data: known, error: null };
}
