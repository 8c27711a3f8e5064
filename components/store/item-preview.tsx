import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import { type StoreItem, wearing } from '@/domain/store/item';
import { Avatar } from '../cosmetics/avatar';
import { Banner } from '../cosmetics/banner';
import { StyledName } from '../cosmetics/styled-name';
import { useRarityInk } from './rarity';

const HEIGHTS = { thumb: 72, card: 124, stage: 176 };

/** One item on the member's own avatar or name. On the `stage` it moves, if it can. */
export function ItemPreview({ item, size }: { item: StoreItem; size: keyof typeof HEIGHTS }): ReactNode {
  const { colors } = useTheme();
  const person = wearing({ ...useMember().me, frameItemId: null }, item);
  const [height, animated, thumb] = [HEIGHTS[size], size === 'stage', size === 'thumb'];
  return (
    <View
      aria-hidden
      style={[styles.ground, { height, backgroundColor: tint(useRarityInk(item.rarity), 0.07) }]}
    >
      {item.type === 'avatarFrame' && (
        <Avatar person={person} size={Math.round(height * 0.62)} animated={animated} />
      )}
      {item.type === 'profileBanner' && <Banner person={person} height={height} animated={animated} />}
      {item.type === 'profileBanner' && !thumb && (
        <View style={[styles.onBanner, { backgroundColor: colors.card }]}>
          <Avatar person={person} size={height / 4} />
        </View>
      )}
      {item.type === 'nameStyle' && (
        <View style={[styles.name, animated && styles.roomy]}>
          {!thumb && <Avatar person={person} size={Math.round(height / 3)} />}
          <StyledName
            person={thumb ? { ...person, displayName: 'Aa' } : person}
            variant={animated ? 'headline' : 'strong'}
            animated={animated}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  onBanner: {
    position: 'absolute',
    left: SPACE.small,
    bottom: SPACE.small,
    padding: 2,
    borderRadius: RADIUS.pill,
  },
  roomy: { paddingHorizontal: SPACE.gutter },
  name: { alignSelf: 'stretch', alignItems: 'center', gap: SPACE.gap, paddingHorizontal: SPACE.tight },
});
