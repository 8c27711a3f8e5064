import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import type { Profile } from '@/domain/accounts/user';
import { Byline } from '../feed/byline';
import { PagedList } from '../ui/paged-list';
import { Text } from '../ui/text';
import { FriendButtons } from './friend-buttons';
import { MemberMenu } from './member-menu';

/** A person, or the heading of those who follow. */
type Item = Profile | string;

function PersonRow({ person }: { person: Profile }): ReactNode {
  const friend = useMember().circle.friendIds.includes(person.id);
  // The keys keep a spinner or an open menu from passing to the next person when the row is recycled.
  return (
    <View style={styles.row}>
      <Byline person={person}>
        {friend ? (
          <MemberMenu key={person.id} person={person} />
        ) : (
          <FriendButtons key={person.id} person={person} place="row" />
        )}
      </Byline>
    </View>
  );
}

function renderItem({ item }: { item: Item }): ReactElement {
  if (typeof item !== 'string') return <PersonRow person={item} />;
  return (
    <Text role="heading" variant="eyebrow" color="muted" style={styles.heading}>
      {item}
    </Text>
  );
}

export function PeopleList(props: Omit<ComponentProps<typeof PagedList<Item>>, 'renderItem'>): ReactNode {
  return (
    <PagedList
      {...props}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  heading: { paddingTop: SPACE.gutter, paddingBottom: SPACE.tight },
});
