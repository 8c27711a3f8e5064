import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PostingNotice } from '@/components/accounts/posting-notice';
import { BalanceButton } from '@/components/store/balance-button';
import { FeaturedCollection } from '@/components/store/featured-collection';
import { GoalCard } from '@/components/store/goal-card';
import { ShelfView } from '@/components/store/shelf-view';
import { StoreFilters } from '@/components/store/store-filters';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Headline, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { WhenLoaded } from '@/components/ui/when-loaded';
import { RADIUS, SPACE, TOUCH } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { CHECK_IN_REWARD } from '@/domain/rewards/rewards';
import { featuredCollection } from '@/domain/store/collections';
import { isOwned, NO_FILTER, type Offer, type Shelf, shelvesOf, showpieces } from '@/domain/store/shelves';
import { useOffers } from '@/hooks/store/use-offers';
import { useNow } from '@/hooks/use-now';

function Shelves({ offers }: { offers: Offer[] }): ReactNode {
  const navigation = useNavigation();
  const { goalItemId } = useMember().me;
  const [filter, setFilter] = useState(NO_FILTER);
  const list = useRef<FlashListRef<Shelf>>(null);
  useScrollToTop(list);

  const featured = featuredCollection(useNow());
  const set = showpieces(offers, featured.id);
  const goal = offers.find((offer) => offer.item.id === goalItemId && !isOwned(offer))?.item;
  const tryOn = (itemId: string): void => navigation.navigate('FittingRoom', { itemId });

  return (
    <FlashList
      ref={list}
      data={shelvesOf(offers, filter, featured.id)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ShelfView shelf={item} onOpen={tryOn} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column style={styles.top}>
          <PostingNotice offlineBody="Look around and try things on. Buying needs a connection." />
          {set.length > 0 && (
            <FeaturedCollection collection={featured} items={set} onPress={() => tryOn(featured.id)} />
          )}
          {goal && <GoalCard item={goal} onPress={() => tryOn(goal.id)} />}
          <StoreFilters filter={filter} onChange={setFilter} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="bag-handle"
          title={filter.only === 'affordable' ? 'Nothing within reach yet' : 'Nothing here yet'}
          body={`A check-in earns ${CHECK_IN_REWARD.buds} Buds, and trying things on is free.`}
          action={{ title: 'Show everything', onPress: () => setFilter(NO_FILTER) }}
        />
      }
    />
  );
}

function StoreSkeleton(): ReactNode {
  return (
    <Column role="progressbar" aria-label="Loading" style={styles.top}>
      <Skeleton height={226} radius={RADIUS.hero} />
      <Skeleton height={TOUCH.least} radius={RADIUS.pill} />
      <Skeleton width="40%" height={24} />
      <Row gap={SPACE.gap}>
        <Skeleton width="48%" height={210} radius={RADIUS.card} />
        <Skeleton width="48%" height={210} radius={RADIUS.card} />
      </Row>
    </Column>
  );
}

export function StoreScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      body="fixed"
      header={
        <Headline eyebrow="Make it yours" title="Store">
          <BalanceButton />
          <IconButton
            kind="outlined"
            icon="shirt-outline"
            label="Wardrobe"
            onPress={() => navigation.navigate('Wardrobe')}
          />
        </Headline>
      }
    >
      <WhenLoaded from={useOffers()} skeleton={<StoreSkeleton />}>
        {(offers) => <Shelves offers={offers} />}
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap } });
