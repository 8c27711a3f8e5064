import { useFollowCircle } from '@/hooks/friends/use-follow-circle';
import { usePush } from '@/hooks/notifications/use-push';
import { useFollowUnread } from '@/hooks/notifications/use-unread';
import type { AppArea } from '../navigation/area';
import { BlockedScreen } from './blocked-screen';
import { FeedScreen } from './feed-screen';
import { FriendsScreen } from './friends-screen';
import { InboxScreen } from './inbox-screen';
import { MemberScreen } from './member-screen';
import { PostScreen } from './post-screen';

function Resident(): null {
  useFollowCircle();
  useFollowUnread();
  usePush();
  return null;
}

export const social: AppArea = {
  tabs: { Feed: () => FeedScreen },
  screens: {
    Friends: { screen: () => FriendsScreen, path: 'friends' },
    Blocked: { screen: () => BlockedScreen, path: 'blocked' },
    Member: { screen: () => MemberScreen, path: 'member/:userId' },
    Post: { screen: () => PostScreen, path: 'check-in/:checkInId' },
    Inbox: { screen: () => InboxScreen, path: 'inbox' },
  },
  Resident,
};
