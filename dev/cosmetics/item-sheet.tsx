import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/cosmetics/avatar';
import { Banner } from '@/components/cosmetics/banner';
import { StyledName } from '@/components/cosmetics/styled-name';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/tokens';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { ITEM_TYPES, type StoreItem, wearing } from '@/domain/store/item';
import { nth, times } from '../world/dice';
import { model } from './models';

const BY_TYPE = ITEM_TYPES.map((type) => STORE_ITEMS.filter((item) => item.type === type));

/** A frame, a banner and a name style. Counting up goes through the whole catalogue. */
export function outfit(index: number): StoreItem[] {
  return BY_TYPE.map((items) => nth(items, index));
}

/** Every item, large and moving, and again at list size. */
export function ItemSheet(): ReactNode {
  return (
    <ScrollView>
      <Row wrap testID="item-sheet" gap={SPACE.gutter} style={styles.sheet}>
        {times(Math.max(...BY_TYPE.map(({ length }) => length)), (index) => {
          const person = wearing(model(index), ...outfit(index));
          return (
            <Column key={index} style={styles.outfit}>
              <View style={styles.banner}>
                <Banner animated person={person} height={136} />
              </View>
              <Row gap={SPACE.wide} style={styles.person}>
                <View style={styles.avatar}>
                  <Avatar animated person={person} size={88} />
                </View>
                <Column grow>
                  <StyledName animated person={person} variant="title" />
                  <Row gap={SPACE.gap}>
                    <Avatar person={person} size={28} />
                    <StyledName person={person} variant="label" />
                  </Row>
                </Column>
              </Row>
              <Text variant="small" color="muted" centred>
                {outfit(index)
                  .map(({ name }) => name)
                  .join(' · ')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: SPACE.gutter },
  outfit: { width: 350 },
  banner: { borderRadius: RADIUS.card, overflow: 'hidden' },
  person: { paddingLeft: SPACE.gutter },
  avatar: { marginTop: -SPACE.wide },
});
