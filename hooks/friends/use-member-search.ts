import { keepPreviousData } from '@tanstack/react-query';
import { useMember } from '@/contexts/member';
import type { Profile } from '@/domain/accounts/user';
import { handlePrefix, SEARCH_LENGTH, searchProblem } from '@/domain/friends/handle-search';
import type { Loaded } from '../data/loaded';
import { useActionResult } from '../data/use-action';
import { useDebounced } from '../use-debounced';

export function useMemberSearch(typed: string): Loaded<Profile[]> {
  const { hiddenIds } = useMember().circle;
  const query = useDebounced(handlePrefix(typed).slice(0, SEARCH_LENGTH.max));
  const found = useActionResult(
    'searchMembers',
    { query },
    { enabled: searchProblem(query) === null, placeholderData: keepPreviousData },
  );
  return { ...found, data: found.data?.filter(({ id }) => !hiddenIds.includes(id)) };
}
