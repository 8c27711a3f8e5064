import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Profile } from '@/domain/accounts/user';
import { usePosts } from '@/hooks/feed/use-posts';
import { AchievementShelf } from '../achievements/achievement-shelf';
import { CheckInList } from '../feed/check-in-list';
import { ProfileHeader } from '../profile/profile-header';
import { Badge } from '../ui/badge';
import { EmptyState } from '../ui/empty-state';
import { Column, Section } from '../ui/layout';

/** Another member's header and achievements, above the check-ins that one may see. */
export function MemberPosts({ person, friend }: { person: Profile; friend: boolean }): ReactNode {
  const posts = usePosts(person.id);
  return (
    <CheckInList
      from={posts}
      ListHeaderComponent={
        <Column gap={SPACE.section} style={styles.header}>
          <ProfileHeader person={person} />
          <AchievementShelf userId={person.id} />
          <Section
            title="Check-ins"
            aside={friend && <Badge title="Your friend" icon="people" color="primary" />}
          >
            {null}
          </Section>
        </Column>
      }
      empty={
        friend ? (
          <EmptyState
            icon="footsteps"
            title="Nothing shared yet"
            body="Their check-ins will show here and in your feed."
          />
        ) : (
          <EmptyState
            icon="lock-closed"
            title="No public check-ins"
            body="Friends can see each other's friends-only check-ins."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.gap } });
