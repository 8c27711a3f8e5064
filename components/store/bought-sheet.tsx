import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { ITEM_TYPE_NAMES, type StoreItem } from '@/domain/store/item';
import { useCounted } from '@/hooks/store/use-counted';
import { haptic } from '@/services/haptics';
import { Confetti } from '../feedback/confetti';
import { BudsAmount } from '../ui/buds';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { ItemPreview } from './item-preview';
import { RarityLabel } from './rarity';

interface Props {
  item: StoreItem;
  /** The balance afterwards. */
  buds: number;
  onEquip(): void;
  onClose(): void;
}

function FallingBalance({ item, buds }: Pick<Props, 'item' | 'buds'>): ReactNode {
  return (
    <Row gap={6}>
      <BudsAmount amount={useCounted(buds, buds + item.priceBuds)} />
      <Text color="muted">left</Text>
    </Row>
  );
}

export function BoughtSheet({ item, buds, onEquip, onClose }: Props): ReactNode {
  const title = `${item.name} is yours`;
  useEffect(() => {
    haptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Sheet bare title={title} onClose={onClose}>
      <View style={styles.stage}>
        <ItemPreview item={item} size="stage" />
      </View>
      <Column gap={SPACE.tight} style={styles.words}>
        <RarityLabel rarity={item.rarity} after={ITEM_TYPE_NAMES[item.type]} />
        <Text role="heading" variant="headline" centred>
          {title}
        </Text>
        <FallingBalance item={item} buds={buds} />
      </Column>
      <Button
        title="Equip now"
        onPress={() => {
          onEquip();
          onClose();
        }}
      />
      <Button small kind="quiet" title="Not now" onPress={onClose} />
      <Confetti />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { marginTop: SPACE.small, borderRadius: RADIUS.hero, overflow: 'hidden' },
  words: { alignItems: 'center', paddingVertical: SPACE.small },
});
