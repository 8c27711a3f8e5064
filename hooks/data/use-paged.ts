import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMember } from '@/contexts/member';
import type { Page } from '@/domain/page';
import { isUnreachable } from '@/domain/refusal';
import { type Loaded, retryWhileUnreachable, useIsOnline } from './loaded';

export interface Paged<Item> extends Loaded<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** A list that is read a page at a time. The first page's cursor is null. */
export function usePaged<Item, Cursor>(
  queryKey: QueryKey,
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
  { keepCopy, enabled }: { keepCopy?: boolean; enabled?: boolean } = {},
): Paged<Item> {
  const { persister } = useMember().cache;
  const online = useIsOnline();
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => readPage(pageParam as Cursor | null),
    initialPageParam: null as unknown,
    getNextPageParam: (page: Page<Item, Cursor>) => page.next,
    persister: keepCopy ? (persister.persisterFn as never) : undefined,
    refetchInterval: retryWhileUnreachable,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    offline: !online || isUnreachable(error),
    retry: () => void refetch(),
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
  };
}
