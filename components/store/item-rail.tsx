import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { StoreItem } from '@/domain/store/item';
import { isOwned, type Offer } from '@/domain/store/shelves';
import { ItemTile, TILE_WIDTH } from './item-tile';

interface Props {
  label: string;
  offers: Offer[];
  chosenId: string | null;
  onChoose(item: StoreItem): void;
}

/** A line of items to try on, which opens at the chosen one. */
export function ItemRail({ label, offers, chosenId, onChoose }: Props): ReactNode {
  const rail = useRef<ScrollView>(null);
  const chosenAt = offers.findIndex(({ item }) => item.id === chosenId);
  return (
    <ScrollView
      ref={rail}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        rail.current?.scrollTo({
          x: Math.max(0, chosenAt - 1.5) * (TILE_WIDTH + SPACE.small),
          animated: false,
        })
      }
      style={styles.rail}
      contentContainerStyle={styles.tiles}
    >
      {offers.map((offer) => (
        <ItemTile
          key={offer.item.id}
          item={offer.item}
          chosen={offer.item.id === chosenId}
          mark={isOwned(offer) ? 'owned' : offer.state === 'rank-too-low' ? 'locked' : undefined}
          onPress={() => onChoose(offer.item)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  tiles: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
});
