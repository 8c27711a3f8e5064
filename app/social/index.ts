import { useFollowCircle } from '@/hooks/friends/use-follow-circle';
import { usePush } from '@/hooks/notifications/use-push';
import { useFollowUnread } from '@/hooks/notifications/use-unread';
import type { AppArea } from '../navigation/area';

function Resident(): null {
  useFollowCircle();
  useFollowUnread();
  usePush();
  return null;
}

export const social: AppArea = {
  tabs: { Feed: () => (require('./feed-screen') as typeof import('./feed-screen')).FeedScreen },
  screens: {
    Friends: {
      screen: () => (require('./friends-screen') as typeof import('./friends-screen')).FriendsScreen,
      path: 'friends',
    },
    Blocked: {
      screen: () => (require('./blocked-screen') as typeof import('./blocked-screen')).BlockedScreen,
      path: 'blocked',
    },
    Member: {
      screen: () => (require('./member-screen') as typeof import('./member-screen')).MemberScreen,
      path: 'member/:userId',
    },
    Post: {
      screen: () => (require('./post-screen') as typeof import('./post-screen')).PostScreen,
      path: 'check-in/:checkInId',
    },
    Inbox: {
      screen: () => (require('./inbox-screen') as typeof import('./inbox-screen')).InboxScreen,
      path: 'inbox',
    },
  },
  Resident,
};
