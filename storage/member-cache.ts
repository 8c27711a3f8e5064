import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { DAY, MINUTE } from '@/domain/time';
import type { MemberStorage } from './member-storage';
import { openOfflineCache } from './offline-cache';

export interface MemberCache {
  queries: QueryClient;
  /** Saves queries into `copies`, and restores them. */
  persister: ReturnType<typeof experimental_createQueryPersister<string>>;
  copies: MemberStorage;
  /** The account and circle, kept apart so that browsing never evicts them. */
  essentials: MemberStorage;
  /** Drops the saved queries that hold something which was deleted. */
  forgetCopiesOf(id: string): Promise<void>;
}

const QUERY_PREFIX = 'query';

/** Requests run, and fail, at once when offline: nothing waits in a queue for the network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export function openMemberCache(userId: string): MemberCache {
  const copies = openOfflineCache(userId, 'copies');
  return {
    queries: createQueryClient(),
    persister: experimental_createQueryPersister({
      storage: copies,
      prefix: QUERY_PREFIX,
      maxAge: 30 * DAY,
      refetchOnRestore: 'always',
    }),
    copies,
    essentials: openOfflineCache(userId, 'essentials'),
    async forgetCopiesOf(id) {
      for (const [key, copy] of await copies.entries()) {
        if (key.startsWith(QUERY_PREFIX) && copy.includes(`"id":"${id}"`)) await copies.removeItem(key);
      }
    },
  };
}
