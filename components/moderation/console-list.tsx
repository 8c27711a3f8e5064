import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/tokens';
import type { Paged } from '@/hooks/data/use-paged';
import { Column } from '../ui/layout';
import { Failure } from '../ui/notice';
import { SkeletonRows } from '../ui/skeleton';
import { WhenLoaded } from '../ui/when-loaded';

interface Props<Item> {
  list: Paged<Item>;
  header?: ReactElement;
  empty: ReactNode;
  children(item: Item): ReactElement;
}

/** The server drops rows from its pages, so a list this short may not reach the end of the screen. */
const FEW = 10;

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

export function ConsoleList<Item extends { id: string }>({
  list,
  header,
  empty,
  children,
}: Props<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { data = [], error, hasMore, loadingMore, loadMore } = list;
  const short = data.length < FEW && hasMore && !loadingMore && !error;
  useEffect(() => {
    if (short) loadMore();
  }, [short, loadMore]);

  return (
    <FlashList
      tabIndex={0}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => children(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={<WhenLoaded from={list}>{() => !hasMore && empty}</WhenLoaded>}
      ListFooterComponent={
        <Column style={styles.footer}>
          {list.data && <Failure error={error} />}
          {loadingMore && <SkeletonRows count={1} />}
        </Column>
      }
      refreshing={false}
      onRefresh={list.retry}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom: bottom + SPACE.gap }}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACE.gap }, footer: { paddingTop: SPACE.gap } });
