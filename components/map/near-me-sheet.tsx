import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Point } from '@/domain/geo/point';
import { NEAR_ORDERS, nearList } from '@/domain/map/near-list';
import { type Nearby, NEARBY_M } from '@/domain/map/nearby';
import type { Pin } from '@/domain/map/pin';
import { counted } from '@/domain/text';
import { useAddSpotAt } from '@/hooks/map/use-add-spot-at';
import { useMapFilters, useShownCategories } from '@/hooks/map/use-map-filters';
import { useCovers, useNearby } from '@/hooks/map/use-nearby';
import { formatDistance } from '@/services/locale';
import { Button } from '../ui/button';
import { Segmented } from '../ui/choices';
import { Column } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { WhenLoaded } from '../ui/when-loaded';
import { NearRow } from './near-row';

interface Props {
  from: Point;
  height: number;
  onSpotPress(pin: Pin): void;
  onClose(): void;
}

/** These are drawn first, so that the sheet need not wait for rows that are out of sight. */
const FIRST_ROWS = 6;

function NearList({
  pins,
  beyond,
  from,
  onSpotPress,
}: Nearby & Pick<Props, 'from' | 'onSpotPress'>): ReactNode {
  const { order, chosen } = useMapFilters();
  const addSpotAt = useAddSpotAt();
  const groups = beyond ? [{ title: 'Nearest beyond', pins: [beyond] }] : nearList(pins, from, order);
  const listed = groups.flatMap((group) => group.pins);
  const drawn = listed.slice(0, useDeferredValue(Infinity, FIRST_ROWS));
  const coverOf = useCovers(listed);
  const reach = formatDistance(NEARBY_M).replace('.0 ', ' ');

  return (
    <>
      {pins.length > 0 ? (
        <Segmented
          label="Order"
          options={NEAR_ORDERS}
          value={order}
          onChange={(next) => useMapFilters.setState({ order: next })}
        />
      ) : (
        <Text color="muted">
          {chosen.length > 0 ? `No spot of that kind within ${reach}.` : `No spots within ${reach} yet.`} Know
          a good one? Put it on the map.
        </Text>
      )}
      {groups.map((group) => (
        <Column key={group.title} style={styles.group}>
          <Text role="heading" variant="eyebrow" color="muted">
            {group.title}
          </Text>
          {group.pins
            .filter((pin) => drawn.includes(pin))
            .map((pin) => (
              <NearRow key={pin.id} pin={pin} cover={coverOf(pin)} onPress={() => onSpotPress(pin)} />
            ))}
        </Column>
      ))}
      {pins.length > listed.length ? (
        <Text variant="small" color="muted" centred>
          The map has {counted(pins.length - listed.length, 'more spot')} within {reach}.
        </Text>
      ) : (
        <Button
          kind={pins.length > 0 ? 'secondary' : 'primary'}
          icon="add"
          title="Add spot"
          onPress={() => addSpotAt(from)}
        />
      )}
    </>
  );
}

/** The spots around where the member stood when they asked. Rows keep their order while distances change. */
export function NearMeSheet({ height, onClose, ...list }: Props): ReactNode {
  const nearby = useNearby(list.from, useShownCategories());
  return (
    <Sheet seeThrough title="Near me" mostHeight={height} onClose={onClose}>
      <WhenLoaded from={nearby}>{(found) => <NearList {...found} {...list} />}</WhenLoaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { marginVertical: SPACE.tight } });
