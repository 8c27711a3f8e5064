import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useMember } from '@/contexts/member';
import type { Board, Scope } from '@/domain/leaderboard/board';
import { CHECK_IN_REWARD } from '@/domain/rewards/rewards';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';

/** What to show a member who has no friends yet. */
function useInvitation(): ComponentProps<typeof EmptyState> | null {
  const navigation = useNavigation();
  if (useMember().circle.friendIds.length > 0) return null;
  return {
    icon: 'people',
    title: 'Better with friends',
    body: 'Add friends to see who climbs highest.',
    action: { title: 'Find friends', onPress: () => navigation.navigate('Friends') },
  };
}

export function NoFriendsNotice(): ReactNode {
  const invitation = useInvitation();
  return invitation && <Notice {...invitation} />;
}

export function EmptyBoard({ board, scope }: { board: Board; scope: Scope }): ReactNode {
  const navigation = useNavigation();
  const invitation = useInvitation();
  if (scope === 'friends' && invitation) return <EmptyState {...invitation} />;
  return (
    <EmptyState
      icon="trophy"
      title="The top is still free"
      body={`Nobody here has earned XP ${board === 'weekly' ? 'this week' : 'yet'}.`}
      action={{ title: 'Find a spot', onPress: () => navigation.navigate('Tabs', { screen: 'Map' }) }}
    />
  );
}

/** Says why the member has no position. */
export function OffBoardNotice({ board }: { board: Board }): ReactNode {
  const navigation = useNavigation();
  if (useMember().me.showOnLeaderboard) {
    return (
      <Notice
        icon="footsteps"
        title={board === 'weekly' ? 'You have no XP this week' : 'You have no XP yet'}
        body={`A check-in earns ${CHECK_IN_REWARD.xp} XP and a place here.`}
      />
    );
  }
  return (
    <Notice
      icon="eye-off"
      title="You're off the leaderboard"
      body="Your XP still adds up."
      action={{ title: 'Change', onPress: () => navigation.navigate('Settings') }}
    />
  );
}
