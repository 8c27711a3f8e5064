import type { ReactNode } from 'react';
import { ProfileHeader } from '@/components/profile/profile-header';
import { BalanceButton } from '@/components/store/balance-button';
import { BoughtSheet } from '@/components/store/bought-sheet';
import { ItemRail } from '@/components/store/item-rail';
import { OfferPanel } from '@/components/store/offer-panel';
import { RowPreviews } from '@/components/store/row-previews';
import { ShortfallSheet } from '@/components/store/shortfall-sheet';
import { Segmented } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { Routes, ScreenProps } from '@/constants/routes';
import { RADIUS, SPACE } from '@/constants/tokens';
import { ITEM_TYPE_PLURALS, SLOTS } from '@/domain/store/item';
import { useFitting } from '@/hooks/store/use-fitting';
import { useOffers } from '@/hooks/store/use-offers';
import { useOutfit } from '@/hooks/store/use-outfit';
import { usePurchase } from '@/hooks/store/use-purchase';

function FittingRoom({ itemId }: Routes['FittingRoom']): ReactNode {
  const offers = useOffers(itemId);
  const { person: dressed, equip } = useOutfit();
  const { person, inHand, type, showType, tryOn } = useFitting(dressed, offers.data ?? [], itemId);
  const { buy, busy, outcome, dismiss } = usePurchase();

  return (
    <Screen
      header={
        <BackHeader title="Fitting room">
          <BalanceButton />
        </BackHeader>
      }
      footer={
        inHand && (
          <OfferPanel
            offer={inHand}
            equipped={dressed[SLOTS[inHand.item.type]] === inHand.item.id}
            buying={busy}
            onBuy={() => void buy(inHand.item)}
            onEquip={(id) => equip(inHand.item.type, id)}
          />
        )
      }
    >
      <Column>
        <ProfileHeader preview person={person} />
        <WhenLoaded from={offers} skeleton={<Skeleton height={134} radius={RADIUS.card} />}>
          {(all) => (
            <Column gap={SPACE.small}>
              {!inHand && (
                <Notice title="That item isn't in the Store." body="Try on any of these instead." />
              )}
              <Segmented label="Type" options={ITEM_TYPE_PLURALS} value={type} onChange={showType} />
              <ItemRail
                key={type}
                label={ITEM_TYPE_PLURALS[type]}
                offers={all.filter(({ item }) => item.type === type)}
                chosenId={person[SLOTS[type]]}
                onChoose={tryOn}
              />
            </Column>
          )}
        </WhenLoaded>
        <RowPreviews person={person} />
      </Column>
      {outcome?.kind === 'short' && <ShortfallSheet item={outcome.item} onClose={dismiss} />}
      {outcome?.kind === 'bought' && (
        <BoughtSheet
          item={outcome.item}
          buds={outcome.buds}
          onEquip={() => equip(outcome.item.type, outcome.item.id)}
          onClose={dismiss}
        />
      )}
    </Screen>
  );
}

export function FittingRoomScreen({ route: { params } }: ScreenProps<'FittingRoom'>): ReactNode {
  return <FittingRoom key={params.itemId} {...params} />;
}
