import { useCallback, useMemo, useState } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { reaches } from '@/domain/feed/audience';
import { FeedReader } from '@/services/feed';
import { PROFILES_KEY, usePrefetchProfile } from '../accounts/use-profile';
import { useOutdate } from '../data/use-action';
import { useLive } from '../data/use-live';
import type { Paged } from '../data/use-paged';
import { useInView } from '../use-in-view';

interface Feed extends Omit<Paged<CheckIn>, 'loadingMore'> {
  refreshing: boolean;
  /** Starts again from the first page, and reads all of it afresh. */
  refresh(): void;
}

export function useFeed(): Feed {
  const { connection } = useAdapters();
  const { me, circle } = useMember();
  const outdate = useOutdate();
  const prefetchProfile = usePrefetchProfile();
  const [reader, setReader] = useState(() => new FeedReader(connection, me.id, prefetchProfile));
  const live = useLive('feed', reader.watch, { active: useInView() });
  const view = live.data;
  const [pulledOn, setPulledOn] = useState<typeof view | null>(null);

  return {
    ...live,
    // The circle changes with the unfriending or block itself. The entries follow a moment later.
    data: useMemo(
      () => view?.checkIns.filter((checkIn) => reaches(checkIn, { ...circle, id: me.id })),
      [view, circle, me.id],
    ),
    hasMore: view?.hasMore ?? false,
    loadMore: reader.loadMore,
    refreshing: pulledOn === view && !live.offline && !live.error,
    refresh: useCallback(() => {
      setPulledOn(view);
      setReader(new FeedReader(connection, me.id, prefetchProfile));
      outdate(PROFILES_KEY);
    }, [view, connection, me.id, prefetchProfile, outdate]),
  };
}
