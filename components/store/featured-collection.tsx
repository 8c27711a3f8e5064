import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import type { Collection } from '@/domain/store/collections';
import { type StoreItem, wearing } from '@/domain/store/item';
import { Avatar } from '../cosmetics/avatar';
import { Banner } from '../cosmetics/banner';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  collection: Collection;
  /** Shown on the member. */
  items: StoreItem[];
  onPress(): void;
}

export function FeaturedCollection({ collection, items, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const person = wearing(useMember().me, ...items);
  return (
    <Touchable
      label={`Featured this week: ${collection.name}. Try it on`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Banner animated person={person} height={140} />
      <Row gap={SPACE.gutter} style={styles.foot}>
        <View style={styles.avatar}>
          <Avatar animated person={person} size={76} />
        </View>
        <Column grow gap={0}>
          <Text variant="eyebrow" color="primary">
            This week
          </Text>
          <Text variant="title">{collection.name}</Text>
          <Text variant="small" color="muted">
            {collection.tagline}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  foot: { alignItems: 'flex-start', padding: SPACE.gap, paddingLeft: SPACE.section },
  avatar: { marginTop: -SPACE.wide, marginRight: SPACE.tight },
});
