import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SCRIM, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { StoreItem } from '@/domain/store/item';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ItemPreview } from './item-preview';

export const TILE_WIDTH = 80;

const MARKS = { owned: 'checkmark', locked: 'lock-closed' } as const;

interface Props {
  /** Null stands for wearing nothing. */
  item: StoreItem | null;
  chosen: boolean;
  mark?: keyof typeof MARKS;
  captioned?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** One of several items to choose from. */
export function ItemTile({ item, chosen, mark, captioned, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const name = item?.name ?? 'None';
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={chosen}
      label={mark ? `${name}, ${mark}` : name}
      style={styles.tile}
    >
      <View style={[styles.outline, chosen && { borderColor: colors.primary }]}>
        <View style={[styles.picture, !item && { backgroundColor: colors.fill }]}>
          {item ? (
            <ItemPreview item={item} size="thumb" />
          ) : (
            <Icon name="ban-outline" size={26} color="muted" />
          )}
        </View>
        {mark && (
          <View style={styles.mark}>
            <Icon name={MARKS[mark]} size={11} color="onMedia" />
          </View>
        )}
      </View>
      {captioned && (
        <Text
          variant="caption"
          color={chosen ? 'primary' : 'muted'}
          maxFontSizeMultiplier={1.2}
          centred
          style={styles.name}
        >
          {name}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, justifyContent: 'flex-start', gap: SPACE.tight },
  name: { marginHorizontal: -SPACE.tight },
  outline: {
    height: TILE_WIDTH,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input + 4,
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: SCRIM,
  },
});
