import type { ReactNode } from 'react';
import { handlePrefix, searchProblem } from '@/domain/friends/handle-search';
import { useMemberSearch } from '@/hooks/friends/use-member-search';
import { EmptyState } from '../ui/empty-state';
import { PeopleList } from './people-list';

export function SearchResults({ typed }: { typed: string }): ReactNode {
  const found = useMemberSearch(typed);
  const problem = searchProblem(typed);
  return (
    <PeopleList
      from={problem ? { ...found, data: [] } : found}
      empty={
        <EmptyState
          icon="at"
          title={problem ? 'Search by handle' : 'Nobody found'}
          body={problem ?? `No other handle begins with @${handlePrefix(typed)}.`}
        />
      }
    />
  );
}
