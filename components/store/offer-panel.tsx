import type { ReactNode } from 'react';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { catalogueItem } from '@/domain/store/catalogue';
import { ITEM_TYPE_NAMES } from '@/domain/store/item';
import { stateText } from '@/domain/store/purchase';
import { isOwned, type Offer } from '@/domain/store/shelves';
import { counted } from '@/domain/text';
import { useCanPost } from '@/hooks/accounts/use-account';
import { useChangeSettings } from '@/hooks/accounts/use-settings';
import { useIsOnline } from '@/hooks/data/loaded';
import { PostingNotice } from '../accounts/posting-notice';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RarityLabel } from './rarity';

function GoalButton({ itemId }: { itemId: string }): ReactNode {
  const saved = useMember().me.goalItemId === itemId;
  const changeSettings = useChangeSettings();
  return (
    <Button
      kind="secondary"
      icon={saved ? 'flag' : 'flag-outline'}
      title={saved ? 'Saved' : 'Goal'}
      label={saved ? 'Saved as your goal. Remove' : 'Save as your goal'}
      disabled={!useIsOnline()}
      onPress={() => changeSettings({ goalItemId: saved ? null : itemId })}
    />
  );
}

interface Props {
  offer: Offer;
  equipped: boolean;
  buying: boolean;
  onBuy(): void;
  onEquip(itemId: string | null): void;
}

/** What the item in hand is, and what can be done with it. */
export function OfferPanel({ offer, equipped, buying, onBuy, onEquip }: Props): ReactNode {
  const { item, state } = offer;
  const { buds } = useMember().me;
  const canAct = useCanPost();
  const owned = isOwned(offer);
  return (
    <>
      <Column gap={2}>
        <Row>
          <Column grow gap={0}>
            <RarityLabel rarity={item.rarity} after={ITEM_TYPE_NAMES[item.type]} />
            <Text role="heading" variant="heading">
              {item.name}
            </Text>
          </Column>
          {state !== 'affordable' && (
            <Badge
              title={stateText(item, state, buds)}
              color={owned ? 'primary' : 'muted'}
              icon={state === 'rank-too-low' ? 'lock-closed' : undefined}
            />
          )}
        </Row>
        {canAct && (
          <Text variant="small" color="muted">
            {catalogueItem(item.id) ? item.description : 'Update the app to see how this looks.'}
          </Text>
        )}
      </Column>
      <PostingNotice offlineBody="Buying and equipping need a connection." />
      {owned && (
        <Button
          kind={equipped ? 'secondary' : 'primary'}
          title={equipped ? 'Unequip' : 'Equip'}
          disabled={!canAct}
          onPress={() => onEquip(equipped ? null : item.id)}
        />
      )}
      {!owned && item.active && (
        <Row gap={SPACE.small}>
          <GoalButton itemId={item.id} />
          <Button
            grow
            title={`Buy for ${counted(item.priceBuds, 'Bud')}`}
            disabled={!canAct}
            busy={buying}
            onPress={onBuy}
          />
        </Row>
      )}
    </>
  );
}
