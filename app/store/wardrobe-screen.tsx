import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PostingNotice } from '@/components/accounts/posting-notice';
import { ProfileHeader } from '@/components/profile/profile-header';
import { ItemTile } from '@/components/store/item-tile';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row, Section } from '@/components/ui/layout';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/tokens';
import { ITEM_TYPE_PLURALS, ITEM_TYPES, type ItemType, SLOTS } from '@/domain/store/item';
import { isOwned, type Offer } from '@/domain/store/shelves';
import { useCanPost } from '@/hooks/accounts/use-account';
import { useOffers } from '@/hooks/store/use-offers';
import { useOutfit } from '@/hooks/store/use-outfit';

interface DrawerProps {
  type: ItemType;
  offers: Offer[];
  wornId: string | null;
  onEquip(itemId: string | null): void;
}

function Drawer({ type, offers, wornId, onEquip }: DrawerProps): ReactNode {
  const canEquip = useCanPost();
  const all = offers.filter(({ item }) => item.type === type);
  const owned = all.filter(isOwned).map(({ item }) => item);
  return (
    <Section
      title={ITEM_TYPE_PLURALS[type]}
      aside={
        <Text variant="caption" color="muted">
          {owned.length} of {all.length}
        </Text>
      }
    >
      <Row wrap role="radiogroup" aria-label={ITEM_TYPE_PLURALS[type]} style={styles.tiles}>
        {[null, ...owned].map((item) => {
          const id = item?.id ?? null;
          return (
            <ItemTile
              key={id ?? ''}
              captioned
              item={item}
              chosen={id === wornId}
              disabled={!canEquip}
              onPress={() => id !== wornId && onEquip(id)}
            />
          );
        })}
      </Row>
    </Section>
  );
}

export function WardrobeScreen({ navigation }: ScreenProps<'Wardrobe'>): ReactNode {
  const offers = useOffers();
  const { person, equip } = useOutfit();
  const toStore = { title: 'Browse the Store', onPress: () => navigation.popTo('Tabs', { screen: 'Store' }) };
  return (
    <Screen header={<BackHeader title="Wardrobe" />}>
      <PostingNotice offlineBody="Changing what you wear needs a connection." />
      <ProfileHeader preview person={person} />
      <WhenLoaded from={offers} skeleton={<Skeleton height={136} radius={RADIUS.card} />}>
        {(all) =>
          all.some(isOwned) ? (
            <>
              {ITEM_TYPES.map((type) => (
                <Drawer
                  key={type}
                  type={type}
                  offers={all}
                  wornId={person[SLOTS[type]]}
                  onEquip={(itemId) => equip(type, itemId)}
                />
              ))}
              <Button kind="secondary" {...toStore} />
            </>
          ) : (
            <EmptyState
              icon="shirt"
              title="Your wardrobe is empty"
              body="Frames, banners and name styles that you buy with Buds are kept here."
              action={toStore}
            />
          )
        }
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'flex-start' } });
