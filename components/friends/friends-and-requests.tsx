import type { ReactNode } from 'react';
import type { Profile } from '@/domain/accounts/user';
import { useFriendRequests, useFriends } from '@/hooks/friends/use-friends';
import { SuspensionNotice } from '../accounts/posting-notice';
import { EmptyState } from '../ui/empty-state';
import { Column } from '../ui/layout';
import { Notice } from '../ui/notice';
import { HandleCard } from './handle-card';
import { PeopleList } from './people-list';

function section(title: string, people: Profile[] = []): (Profile | string)[] {
  return people.length > 0 ? [`${title} · ${people.length}`, ...people] : [];
}

export function FriendsAndRequests(): ReactNode {
  const friends = useFriends();
  const requests = useFriendRequests(0);
  // The two lists load apart, and for a moment a new friend can be in both.
  const notYetFriend = ({ id }: Profile): boolean => !friends.data?.some((friend) => friend.id === id);
  const data =
    friends.data && (requests.data || requests.error)
      ? [
          ...section('Requests', requests.data?.received.filter(notYetFriend)),
          ...section('Sent', requests.data?.sent.filter(notYetFriend)),
          ...section('Friends', friends.data),
        ]
      : undefined;

  return (
    <PeopleList
      from={{ ...friends, data }}
      ListHeaderComponent={
        <Column gap={8}>
          <SuspensionNotice />
          <HandleCard />
          {requests.error && !requests.offline && (
            <Notice
              tone="warning"
              title="Your requests didn't load"
              action={{ title: 'Try again', onPress: requests.retry }}
            />
          )}
        </Column>
      }
      empty={
        <EmptyState
          icon="person-add"
          title="No friends yet"
          body="Search for someone's handle to send them a request."
        />
      }
    />
  );
}
