import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/paged-list';
import { NotificationRow } from '@/components/notifications/notification-row';
import { OfflineBadge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { BackHeader, Screen } from '@/components/ui/screen';
import { useInbox } from '@/hooks/notifications/use-inbox';

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  return (
    <Screen body="fixed" header={<BackHeader title="Inbox">{inbox.offline && <OfflineBadge />}</BackHeader>}>
      <PagedList
        from={inbox}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState
            icon="notifications"
            title="All quiet"
            body="Friend requests, tags, achievements and notices from moderators arrive here."
          />
        }
      />
    </Screen>
  );
}
