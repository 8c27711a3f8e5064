import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckInList } from '@/components/feed/check-in-list';
import { FeedHeader } from '@/components/feed/feed-header';
import { OfflineBadge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import type { CheckIn } from '@/domain/check-ins/check-in';
import { counted } from '@/domain/text';
import { useFeed } from '@/hooks/feed/use-feed';
import { useHeldBack } from '@/hooks/feed/use-held-back';

/** Scrolled further than this, in points, new check-ins wait behind the pill. */
const AT_THE_TOP = 80;

export function FeedScreen(): ReactNode {
  const navigation = useNavigation();
  const { me, circle } = useMember();
  const feed = useFeed();
  const { shown, waiting, setHolding } = useHeldBack(feed.data);
  const list = useRef<FlashListRef<CheckIn>>(null);
  useScrollToTop(list);

  const invitation = (
    <EmptyState
      icon="people"
      title="Add friends to see their check-ins"
      body={
        circle.friendIds.length > 0
          ? "Your friends haven't shared anything lately."
          : `Find them by their handle. Yours is @${me.handle}.`
      }
      action={{ title: 'Find friends', onPress: () => navigation.navigate('Friends') }}
    />
  );

  return (
    <Screen body="fixed" header={<FeedHeader />}>
      <CheckInList
        ref={list}
        from={{ ...feed, data: shown }}
        refreshing={feed.refreshing}
        onRefresh={feed.refresh}
        onScroll={({ nativeEvent }) => setHolding(nativeEvent.contentOffset.y > AT_THE_TOP)}
        ListHeaderComponent={shown?.every(({ userId }) => userId === me.id) ? invitation : null}
      />
      <View aria-live="polite" style={styles.overlay}>
        {feed.offline && shown && <OfflineBadge />}
        {waiting > 0 && (
          <Chip
            chosen
            floating
            role="button"
            title={counted(waiting, 'new check-in')}
            leading={<Icon name="arrow-up" size={16} color="onPrimary" />}
            onPress={() => {
              setHolding(false);
              list.current?.scrollToTop({ animated: false });
            }}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: -SPACE.small,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
