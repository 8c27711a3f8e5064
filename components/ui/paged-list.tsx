import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { messageOf } from '@/domain/refusal';
import type { Loaded } from '@/hooks/data/loaded';
import type { Paged } from '@/hooks/data/use-paged';
import { Notice } from './notice';
import { WhenLoaded } from './when-loaded';

type Source<Item> = Loaded<Item[]> & Partial<Pick<Paged<Item>, 'hasMore' | 'loadMore'>>;

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  from: Source<Item>;
  skeleton?: ReactNode;
  empty?: ReactNode;
}

/** Otherwise a new first row would be put above the visible ones, out of sight. */
const SHOW_NEW_ROWS = { disabled: true };

function Foot({ hasMore, error, retry }: Source<unknown>): ReactNode {
  const { colors } = useTheme();
  if (!hasMore) return null;
  return (
    <View style={styles.foot}>
      {error ? (
        <Notice tone="warning" title={messageOf(error)} action={{ title: 'Try again', onPress: retry }} />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      )}
    </View>
  );
}

/** A list inside the gutters that loads more near its end, with its loading, empty and failed states. */
export function PagedList<Item>({ from, skeleton, empty, ...list }: Props<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      contentContainerStyle={{ ...styles.content, paddingBottom: SPACE.card + bottom }}
      data={from.data}
      onEndReached={from.loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <WhenLoaded from={from} skeleton={skeleton}>
          {() => empty}
        </WhenLoaded>
      }
      ListFooterComponent={<Foot {...from} />}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tight },
  foot: { paddingVertical: SPACE.card },
});
