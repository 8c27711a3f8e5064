import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { Pin } from '@/domain/map/pin';
import type { Picture } from '@/domain/photos/photo';
import { CATEGORY_NAMES } from '@/domain/spots/spot';
import { SpotCover } from '../spots/spot-cover';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const THUMB = { width: 60, height: 60 };

interface Props {
  pin: Pin;
  /** Undefined while it is on its way. */
  cover: Picture | null | undefined;
  detail: string | null;
  onPress(): void;
}

/** A spot in a list. It fills the row that it is put in. */
export function SpotRow({ pin, cover, detail, onPress }: Props): ReactNode {
  const category = CATEGORY_NAMES[pin.category];
  const rating = pin.ratingCount > 0 && pin.ratingAvg.toFixed(1);
  return (
    <Touchable
      label={[pin.name, category, rating ? `rated ${rating}` : 'not rated yet', detail]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {cover === undefined ? (
        <Skeleton {...THUMB} radius={RADIUS.input} />
      ) : (
        <SpotCover spot={{ category: pin.category, cover }} box={THUMB} style={styles.thumb} />
      )}
      <Column grow gap={1}>
        <Text variant="strong" numberOfLines={2}>
          {pin.name}
        </Text>
        <Row gap={SPACE.tight}>
          {rating && <Icon name="star" size={13} color="gold" />}
          {rating && <Text variant="label">{rating}</Text>}
          <Text variant="small" color="muted" numberOfLines={1} style={styles.category}>
            {rating ? `(${pin.ratingCount}) · ${category}` : category}
          </Text>
        </Row>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  thumb: { ...THUMB, borderRadius: RADIUS.input },
  category: { flexShrink: 1 },
});
