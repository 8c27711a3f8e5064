import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import type { CaseSummary, LogLine, MemberRecord } from '@/domain/moderation/console';
import type { Bookmark } from '@/domain/moderation/contract';
import type { QueueFilter } from '@/domain/moderation/report-case';
import { obtainModeratorClaim } from '@/services/moderation';
import type { Loaded } from '../data/loaded';
import { actionKey, useCaller } from '../data/use-action';
import { useFetched } from '../data/use-fetched';
import { type Paged, usePaged } from '../data/use-paged';

/** Everything that the console shows, for a decision to outdate. */
export const CONSOLE_KEYS = (
  ['listCases', 'getCase', 'listModerationLog', 'listSuspended', 'listModerators'] as const
).map((name) => actionKey(name));

/** Has data once the member's token lets them act as a moderator. */
export function useModeratorClaim(): Loaded<true> {
  const { connection } = useAdapters();
  return useFetched(['moderatorClaim'], () => obtainModeratorClaim(connection).then(() => true as const), {
    enabled: useMember().me.role === 'moderator',
    gcTime: 0,
  });
}

export function useCases(filter: QueueFilter): Paged<CaseSummary> {
  const call = useCaller();
  return usePaged(actionKey('listCases', filter), (cursor: Bookmark | null) =>
    call('listCases', { ...filter, cursor }),
  );
}

export function useModerationLog(): Paged<LogLine> {
  const call = useCaller();
  return usePaged(actionKey('listModerationLog'), (cursor: Bookmark | null) =>
    call('listModerationLog', { cursor }),
  );
}

export function useSuspended(): Paged<MemberRecord> {
  const call = useCaller();
  return usePaged(actionKey('listSuspended'), (cursor: Bookmark | null) => call('listSuspended', { cursor }));
}
