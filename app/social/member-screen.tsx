import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SuspensionNotice } from '@/components/accounts/posting-notice';
import { FriendButtons } from '@/components/friends/friend-buttons';
import { MemberMenu } from '@/components/friends/member-menu';
import { MemberPosts } from '@/components/friends/member-posts';
import { OfflineBadge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useProfile } from '@/hooks/accounts/use-profile';
import { useRelation } from '@/hooks/friends/use-friendship';
import { useOpenMember } from '@/hooks/friends/use-open-member';

export function MemberScreen({ route, navigation }: ScreenProps<'Member'>): ReactNode {
  const { userId } = route.params;
  const own = useMember().me.id === userId;
  const card = useProfile(userId);
  const relation = useRelation(userId);
  const openMember = useOpenMember();

  useEffect(() => {
    if (own) openMember(userId);
  }, [own, openMember, userId]);
  if (own) return null;

  const friend = relation === 'friend';
  return (
    <Screen
      body="fixed"
      header={
        <BackHeader title={card.data ? `@${card.data.handle}` : ''}>
          {card.offline && <OfflineBadge />}
          {card.data && (
            <MemberMenu
              kind="outlined"
              person={card.data}
              onBlocked={() => navigation.isFocused() && navigation.goBack()}
            />
          )}
        </BackHeader>
      }
      footer={
        card.data &&
        !friend && (
          <>
            <SuspensionNotice />
            {relation === 'received' && (
              <Text variant="label" centred>
                {card.data.displayName} would like to be your friend.
              </Text>
            )}
            <FriendButtons person={card.data} place="bar" />
          </>
        )
      }
    >
      <WhenLoaded
        from={card}
        skeleton={
          <Column style={styles.waiting}>
            <Skeleton height={124} radius={RADIUS.hero} />
            <SkeletonRows count={1} />
          </Column>
        }
      >
        {(person) =>
          person ? (
            <MemberPosts key={userId} person={person} friend={friend} />
          ) : (
            <EmptyState
              icon="person"
              title="This member isn't available"
              body="The account may have been deleted."
            />
          )
        }
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tight } });
