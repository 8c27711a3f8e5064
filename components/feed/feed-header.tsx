import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { counted } from '@/domain/text';
import { useFriendRequests } from '@/hooks/friends/use-friends';
import { useUnreadCount } from '@/hooks/notifications/use-unread';
import { IconButton } from '../ui/icon-button';
import { Headline } from '../ui/screen';

export function FeedHeader(): ReactNode {
  const navigation = useNavigation();
  const requests = useFriendRequests().data?.received.length ?? 0;
  const unread = useUnreadCount();
  return (
    <Headline eyebrow="Out and about" title="Feed">
      <IconButton
        kind="outlined"
        icon="person-add-outline"
        label={requests > 0 ? `Friends, ${counted(requests, 'request')}` : 'Friends'}
        count={requests}
        onPress={() => navigation.navigate('Friends')}
      />
      <IconButton
        kind="outlined"
        icon="notifications-outline"
        label={unread > 0 ? `Inbox, ${unread > 9 ? 'over 9' : unread} unread` : 'Inbox'}
        count={unread}
        onPress={() => navigation.navigate('Inbox')}
      />
    </Headline>
  );
}
