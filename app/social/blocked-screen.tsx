import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/paged-list';
import { BlockedRow } from '@/components/friends/blocked-row';
import { OfflineBadge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useActionResult } from '@/hooks/data/use-action';

export function BlockedScreen(): ReactNode {
  const blocked = useActionResult('listBlocked', {}, { staleTime: 0 });
  return (
    <Screen
      body="fixed"
      header={
        <>
          <BackHeader title="Blocked">{blocked.offline && <OfflineBadge />}</BackHeader>
          {Boolean(blocked.data?.length) && (
            <Text color="muted">You and these members are hidden from each other everywhere.</Text>
          )}
        </>
      }
    >
      <PagedList
        from={blocked}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BlockedRow key={item.userId} {...item} />}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title="You haven't blocked anyone"
            body="You can block a member from their profile or one of their check-ins."
          />
        }
      />
    </Screen>
  );
}
