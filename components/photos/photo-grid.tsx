import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { Paged } from '@/hooks/data/use-paged';
import { useViewerOver, type ViewedPhoto } from '@/hooks/photos/viewer';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { WhenLoaded } from '../ui/when-loaded';
import { PhotoTile } from './photo-tile';

interface Props<Item> {
  photos: Paged<Item>;
  /** Each photo keeps its own shape; otherwise all are square. */
  masonry?: boolean;
  empty: ReactNode;
  below?(photo: Item): ReactNode;
}

const COLUMNS = 2;
const HALF_GAP = SPACE.small / 2;
/** A panorama would be a sliver, and a screenshot a tower. */
const SHAPES = { tallest: 0.62, widest: 1.8 };
const SKELETON_HEIGHTS = [
  [130, 220, 170],
  [210, 130, 180],
];

function GridSkeleton(): ReactNode {
  return (
    <Row role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {SKELETON_HEIGHTS.map((heights, column) => (
        <Column key={column} grow gap={SPACE.small}>
          {heights.map((height) => (
            <Skeleton key={height} height={height} radius={RADIUS.card} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

function More({
  photos: { hasMore, loadingMore, error, loadMore },
}: Pick<Props<unknown>, 'photos'>): ReactNode {
  const { colors } = useTheme();
  if (!hasMore) return null;
  return (
    <View style={styles.more}>
      {loadingMore ? (
        <ActivityIndicator aria-label="Loading more photos" color={colors.primary} />
      ) : (
        <Button
          small
          kind="quiet"
          title={error ? "That didn't load. Try again" : 'Show more'}
          onPress={loadMore}
        />
      )}
    </View>
  );
}

/** A paged grid whose photos open in the viewer. */
export function PhotoGrid<Item extends ViewedPhoto>({
  photos,
  masonry = false,
  empty,
  below,
}: Props<Item>): ReactNode {
  const { data, hasMore, loadingMore, error, loadMore } = photos;
  const { bottom } = useSafeAreaInsets();
  const width = (useSafeAreaFrame().width - 2 * SPACE.gutter - SPACE.small) / COLUMNS;
  const view = useViewerOver(photos);

  // A page whose uploaders are all blocked comes back empty, with nothing to scroll to the end of.
  const stalled = data?.length === 0 && hasMore && !loadingMore && !error;
  useEffect(() => {
    if (stalled) loadMore();
  }, [stalled, loadMore]);

  const renderItem = ({ item }: { item: Item }): ReactElement => (
    <View style={styles.cell}>
      <PhotoTile
        photo={item}
        width={width}
        shape={masonry ? Math.max(SHAPES.tallest, Math.min(SHAPES.widest, item.width / item.height)) : 1}
        onOpen={view}
      />
      {below?.(item)}
    </View>
  );

  return (
    <WhenLoaded from={photos} skeleton={<GridSkeleton />}>
      {(loaded) =>
        loaded.length === 0 && !hasMore ? (
          empty
        ) : (
          <FlashList
            data={loaded}
            masonry={masonry}
            numColumns={COLUMNS}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            ListFooterComponent={<More photos={photos} />}
            contentContainerStyle={{
              paddingHorizontal: SPACE.gutter - HALF_GAP,
              paddingBottom: bottom + SPACE.card,
            }}
          />
        )
      }
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({
  cell: { padding: HALF_GAP },
  skeleton: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.gutter,
    paddingTop: HALF_GAP,
    flex: 1,
    overflow: 'hidden',
  },
  more: { height: 64, justifyContent: 'center' },
});
