import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { Profile } from '@/domain/accounts/user';
import { rankTitle } from '@/domain/rewards/ranks';
import { Avatar } from '../cosmetics/avatar';
import { Banner } from '../cosmetics/banner';
import { StyledName } from '../cosmetics/styled-name';
import { RankBadge } from '../rewards/rank-badge';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const BANNER_HEIGHT = 124;
const AVATAR_SIZE = 84;
const RING = 4;

interface WornProps {
  itemId: string | null;
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A part of the header. If it wears an item, a tap tries that on. */
function Worn({ itemId, label, ...props }: WornProps): ReactNode {
  const navigation = useNavigation();
  if (!itemId) return <View {...props} />;
  return (
    <Touchable {...props} label={label} onPress={() => navigation.navigate('FittingRoom', { itemId })} />
  );
}

interface Props {
  person: Profile;
  /** Nothing can be tapped. */
  preview?: boolean;
}

/** A member's banner, avatar, names and rank. Its corners are rounded: put it inside the gutters. */
export function ProfileHeader({ person, preview }: Props): ReactNode {
  const { colors } = useTheme();
  const offered = (itemId: string | null): string | null => (preview ? null : itemId);
  return (
    <View>
      <Worn itemId={offered(person.bannerItemId)} label="Try on this banner" style={styles.banner}>
        <Banner animated person={person} height={BANNER_HEIGHT} />
      </Worn>
      <Row gap={SPACE.gutter} style={styles.portrait}>
        <Worn
          itemId={offered(person.frameItemId)}
          label="Try on this frame"
          style={[styles.ring, { backgroundColor: colors.background }]}
        >
          <Avatar animated person={person} size={AVATAR_SIZE} />
        </Worn>
        <Row gap={6} style={styles.shrink}>
          <Column gap={0} style={[styles.rank, styles.shrink]}>
            <Text variant="eyebrow" color="muted">
              Rank {person.rank}
            </Text>
            <Text variant="label" numberOfLines={1}>
              {rankTitle(person.rank)}
            </Text>
          </Column>
          <RankBadge rank={person.rank} size={52} />
        </Row>
      </Row>
      <Worn
        itemId={offered(person.nameStyleItemId)}
        label={`${person.displayName}, @${person.handle}. Try on this name style`}
        style={styles.names}
      >
        <StyledName animated person={person} variant="title" />
        <Text variant="small" color="muted">
          @{person.handle}
        </Text>
      </Worn>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  portrait: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -SPACE.wide,
    paddingLeft: SPACE.card,
    pointerEvents: 'box-none',
  },
  ring: { padding: RING, borderRadius: RADIUS.pill },
  rank: { alignItems: 'flex-end' },
  shrink: { flexShrink: 1 },
  names: { marginTop: SPACE.card },
});
