import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import { ITEM_TYPE_NAMES, RARITY_NAMES } from '@/domain/store/item';
import { type ItemState, stateText } from '@/domain/store/purchase';
import type { Offer } from '@/domain/store/shelves';
import { BudsIcon } from '../ui/buds';
import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ItemPreview } from './item-preview';
import { RarityLabel } from './rarity';

/** A state without an icon shows the Buds coin. */
const STATES: Record<ItemState, { color: ColorName; icon?: IconName }> = {
  equipped: { color: 'primary', icon: 'checkmark-circle' },
  owned: { color: 'text', icon: 'checkmark' },
  affordable: { color: 'success' },
  'insufficient-buds': { color: 'muted' },
  'rank-too-low': { color: 'muted', icon: 'lock-closed' },
  'item-retired': { color: 'muted', icon: 'archive' },
};

export function ItemCard({ offer: { item, state }, onPress }: { offer: Offer; onPress(): void }): ReactNode {
  const { colors } = useTheme();
  const text = stateText(item, state, useMember().me.buds);
  const { color, icon } = STATES[state];
  return (
    <Touchable
      label={`${item.name}, ${RARITY_NAMES[item.rarity]} ${ITEM_TYPE_NAMES[item.type]}, ${text}`}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: state === 'equipped' ? colors.primary : colors.border },
      ]}
    >
      <ItemPreview item={item} size="card" />
      <Column gap={2} style={styles.words}>
        <RarityLabel rarity={item.rarity} />
        <Text variant="strong">{item.name}</Text>
        <Row gap={SPACE.tight}>
          {icon ? <Icon name={icon} size={15} color={color} /> : <BudsIcon size={15} />}
          <Text variant="label" color={color} style={styles.state}>
            {text}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  words: { padding: SPACE.gap, paddingRight: SPACE.tight },
  state: { flexShrink: 1 },
});
