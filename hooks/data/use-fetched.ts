import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMember } from '@/contexts/member';
import { isRefusal, isUnreachable } from '@/domain/refusal';
import { type Loaded, retryWhileUnreachable, useIsOnline } from './loaded';

export interface FetchOptions<T> extends Pick<
  UseQueryOptions<T>,
  'enabled' | 'staleTime' | 'gcTime' | 'placeholderData'
> {
  /** Keeps a copy on the device, which paints first and stands in when offline. */
  keepCopy?: boolean;
}

/** A read from the server. What the server says is gone or withheld also leaves the device. */
export function useFetched<T>(
  queryKey: QueryKey,
  queryFn: () => Promise<T>,
  { keepCopy, ...options }: FetchOptions<T> = {},
): Loaded<T> {
  const { persister } = useMember().cache;
  const online = useIsOnline();
  const { data, error, refetch } = useQuery<T>({
    ...options,
    queryKey,
    queryFn,
    persister: keepCopy ? persister.persisterFn : undefined,
    refetchInterval: retryWhileUnreachable,
  });

  const gone = isRefusal(error, 'not-found');
  useEffect(() => {
    if (gone && keepCopy) void persister.removeQueries({ queryKey, exact: true });
  }, [gone, keepCopy, persister, queryKey]);

  return {
    data: gone ? undefined : data,
    error,
    offline: !online || isUnreachable(error),
    retry: () => void refetch(),
  };
}
