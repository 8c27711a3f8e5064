import { useMemo } from 'react';
import { useMember } from '@/contexts/member';
import { type Found, withRecent } from '@/domain/search/recent';
import { memberStorage } from '@/storage/member-storage';
import { useFetched } from '../data/use-fetched';
import { showFailure } from '../feedback/toast';

const KEY = 'recentSearches';

interface RecentSearches {
  /** Undefined until read. */
  recent: Found[] | undefined;
  remember(found: Found): void;
  forget(): void;
}

/** The results that the member chose. They stay on this device, until sign-out. */
export function useRecentSearches(): RecentSearches {
  const { me, cache } = useMember();
  const storage = useMemo(() => memberStorage(me.id, 'search'), [me.id]);
  const { data, error } = useFetched(
    [KEY],
    async () => JSON.parse((await storage.getItem(KEY)) ?? '[]') as Found[],
    { staleTime: Infinity },
  );

  function keep(recent: Found[]): void {
    cache.queries.setQueryData([KEY], recent);
    storage.setItem(KEY, JSON.stringify(recent)).catch(showFailure);
  }

  return {
    recent: data ?? (error ? [] : undefined),
    remember: (found) => keep(withRecent(data ?? [], found)),
    forget: () => keep([]),
  };
}
