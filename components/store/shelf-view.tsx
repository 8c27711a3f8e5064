import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Shelf } from '@/domain/store/shelves';
import { Row, Section } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { ItemCard } from './item-card';

/** A collection's items, under its name and how much of it the member owns. */
export function ShelfView({
  shelf: { name, owned, total, offers },
  onOpen,
}: {
  shelf: Shelf;
  onOpen(itemId: string): void;
}): ReactNode {
  const progress = (
    <Row>
      <View style={styles.bar}>
        <ProgressBar
          value={owned / total}
          color={owned === total ? 'gold' : 'primary'}
          label={`${name} collected`}
        />
      </View>
      <Text variant="caption" color="muted">
        {owned} of {total}
      </Text>
    </Row>
  );
  return (
    <View style={styles.shelf}>
      <Section title={name} aside={progress}>
        <View style={styles.grid}>
          {offers.map((offer) => (
            <View key={offer.item.id} style={styles.cell}>
              <ItemCard offer={offer} onPress={() => onOpen(offer.item.id)} />
            </View>
          ))}
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.wide },
  bar: { width: 56 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.gap / 2 },
  cell: { width: '50%', padding: SPACE.gap / 2 },
});
