import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Paged } from '@/hooks/data/use-paged';
import { PagedList } from '../ui/paged-list';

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
  const { data = [], error, hasMore, loadingMore, loadMore } = list;
  const short = data.length < FEW && hasMore && !loadingMore && !error;
  useEffect(() => {
    if (short) loadMore();
  }, [short, loadMore]);

  return (
    <PagedList
      from={list}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => children(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      empty={!hasMore && empty}
      refreshing={false}
      onRefresh={list.retry}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACE.gap } });
