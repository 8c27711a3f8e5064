import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { Column } from '../ui/layout';
import { CheckInCard, CheckInSkeleton } from './check-in-card';
import { PagedList } from '../ui/paged-list';

function renderCheckIn({ item }: { item: CheckIn }): ReactElement {
  return (
    <View style={styles.item}>
      <CheckInCard checkIn={item} />
    </View>
  );
}

export function CheckInList(props: Omit<ComponentProps<typeof PagedList<CheckIn>>, 'renderItem'>): ReactNode {
  return (
    <PagedList
      {...props}
      renderItem={renderCheckIn}
      keyExtractor={({ id }) => id}
      getItemType={({ photo }) => (photo ? 'photo' : 'plain')}
      skeleton={
        <Column>
          <CheckInSkeleton />
          <CheckInSkeleton />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACE.gap } });
