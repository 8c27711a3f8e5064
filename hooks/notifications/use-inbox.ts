import { useCallback, useState } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { InboxNotification } from '@/domain/notifications/notification';
import type { Watch } from '@/services/firestore';
import { markInboxRead, watchInbox } from '@/services/inbox';
import { useLive } from '../data/use-live';
import type { Paged } from '../data/use-paged';
import { useInView } from '../use-in-view';

const PAGE = 30;

/** The inbox, live. Seeing it marks all of it as read, but what was new stays marked until the screen closes. */
export function useInbox(): Omit<Paged<InboxNotification>, 'loadingMore'> {
  const { connection } = useAdapters();
  const userId = useMember().me.id;
  const [most, setMost] = useState(PAGE);
  const [newIds] = useState(() => new Set<string>());

  const watch = useCallback<Watch<{ items: InboxNotification[]; hasMore: boolean }>>(
    (onData, onError) => {
      const newest = watchInbox(connection, userId, most);
      return newest((found) => {
        const arrived = found.filter(({ id, read }) => !read && !newIds.has(id));
        for (const { id } of arrived) newIds.add(id);
        // If this fails they stay unread, and the next visit tries again.
        if (arrived.length > 0) void Promise.allSettled([markInboxRead(connection, userId)]);
        onData({
          items: found.map((item) => ({ ...item, read: !newIds.has(item.id) })),
          hasMore: found.length === most,
        });
      }, onError);
    },
    [connection, userId, most, newIds],
  );
  const { data, ...live } = useLive('inbox', watch, { active: useInView() });

  return {
    ...live,
    data: data?.items,
    hasMore: data?.hasMore ?? false,
    // A longer list is read from its start, so doubling keeps the reads in proportion to what is shown.
    loadMore: () => data?.hasMore && setMost(data.items.length * 2),
  };
}
