import { type QueryKey, useQueries } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { Profile } from '@/domain/accounts/user';
import type { Connection } from '@/services/connection';
import { readIfAllowed } from '@/services/firestore';
import type { Loaded } from '../data/loaded';
import { useFetched } from '../data/use-fetched';

export const PROFILES_KEY = ['profile'];

function cardQuery(
  connection: Connection,
  userId: string,
): { queryKey: QueryKey; queryFn(): Promise<Profile | null> } {
  return {
    queryKey: [...PROFILES_KEY, userId],
    queryFn: () => readIfAllowed<Profile>(connection, `profiles/${userId}`),
  };
}

/** Answers for the cards that need no read, and with undefined for the rest. */
function useKnownCard(): (userId: string) => Profile | null | undefined {
  const { me, circle } = useMember();
  return (userId) => (userId === me.id ? me : circle.hiddenIds.includes(userId) ? null : undefined);
}

/** A member's card: live for oneself, and null for someone who is blocked or gone. */
export function useProfile(userId: string): Loaded<Profile | null> {
  const { queryKey, queryFn } = cardQuery(useAdapters().connection, userId);
  const known = useKnownCard()(userId);
  const card = useFetched(queryKey, queryFn, { enabled: known === undefined });
  return known === undefined ? card : { ...card, data: known, error: null };
}

/** Returns a function that starts reading a card which is about to be shown. */
export function usePrefetchProfile(): (userId: string) => void {
  const { connection } = useAdapters();
  const { me, cache } = useMember();
  return useCallback(
    (userId) => {
      if (userId !== me.id) void cache.queries.prefetchQuery(cardQuery(connection, userId));
    },
    [connection, cache, me.id],
  );
}

/** The cards that have loaded so far, without those of members who are blocked or gone. */
export function useProfiles(userIds: string[]): Profile[] {
  const { connection } = useAdapters();
  const known = userIds.map(useKnownCard());
  const cards = useQueries({
    queries: userIds.map((id, index) => ({
      ...cardQuery(connection, id),
      enabled: known[index] === undefined,
    })),
  });
  return known.flatMap((card, index) => (card === undefined ? cards[index]?.data : card) ?? []);
}
