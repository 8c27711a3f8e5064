import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Rect, Text as SvgText } from 'react-native-svg';
import { FONT, RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { BoardRow } from '@/domain/leaderboard/board';
import { xpText } from '@/domain/rewards/ranks';
import { Avatar } from '../cosmetics/avatar';
import { StyledName } from '../cosmetics/styled-name';
import { Fade, type Metal, METALS } from '../rewards/metals';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { standingLabel } from './standing';

const HILLS_HEIGHT = 96;

/** Screen readers meet them in this order, and `left` then swaps the first into the middle. */
const PLACES = [
  { metal: METALS.gold, avatar: 72, height: 84, left: '33.33%' },
  { metal: METALS.silver, avatar: 56, height: 62, left: '-33.33%' },
  { metal: METALS.bronze, avatar: 56, height: 50, left: '0%' },
] as const;

const DUSK = {
  light: {
    sky: ['#EDE5FF', '#F8F1FF', '#FFF6F6', '#FFF3E4', '#FDBA74'],
    hills: ['#DDD0FB', '#A78BFA', '#8B5CF6', '#6D28D9'],
  },
  dark: {
    sky: ['#0B0818', '#110B24', '#190F30', '#2E1640', '#B4486A'],
    hills: ['#2A1A55', '#3F2386', '#4C27A6', '#6D28D9'],
  },
};

/** From the far range to the winner's hill, in a box of 300 by `HILLS_HEIGHT`. */
const HILLS = [
  'M0 52c30-14 70 10 100-6s70 6 100 2 70 16 100 4v44H0z',
  'M176 96c36-10 40-48 74-48 26 0 34 22 50 34v14z',
  'M0 76c18-14 22-40 50-40 36 0 38 48 76 60H0z',
  'M62 96c48-10 50-82 88-82s40 72 88 82z',
];

function Landscape(): ReactNode {
  const id = useId();
  const { sky, hills } = DUSK[useTheme().scheme];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <Fade id={id} colors={sky} />
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
      <Svg
        width="100%"
        height={HILLS_HEIGHT}
        viewBox={`0 0 300 ${HILLS_HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.hills}
      >
        {HILLS.map((hill, index) => (
          <Path key={hill} d={hill} fill={hills[index]} />
        ))}
      </Svg>
    </View>
  );
}

function Medal({ place, metal }: { place: number; metal: Metal }): ReactNode {
  const id = useId();
  return (
    <Svg aria-hidden width={32} height={32}>
      <Defs>
        <Fade id={id} colors={metal.slice(0, 2)} />
      </Defs>
      <Circle cx={16} cy={16} r={15} fill={`url(#${id})`} />
      <Circle cx={16} cy={16} r={12} fill="none" stroke={metal[2]} opacity={0.6} />
      <SvgText x={16} y={21.4} fontFamily={FONT.heavy} fontSize={15} textAnchor="middle" fill="#1E1245">
        {place}
      </SvgText>
    </Svg>
  );
}

/** The first three, each on a hill. */
export function Podium({
  leaders,
  onOpen,
}: {
  leaders: BoardRow[];
  onOpen(userId: string): void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.podium, { borderColor: colors.border }]}>
      <Landscape />
      {PLACES.map(({ metal, avatar, height, left }, index) => {
        const leader = leaders[index];
        return (
          <View key={index} style={[styles.place, { left }]}>
            {leader && (
              <Touchable
                label={standingLabel(leader, index + 1)}
                onPress={() => onOpen(leader.id)}
                style={styles.leader}
              >
                <Avatar animated person={leader} size={avatar} />
                <View style={[styles.name, { marginTop: avatar / 6 }]}>
                  <StyledName animated person={leader} variant="label" />
                </View>
                <Text variant="caption" color="gold" centred>
                  {xpText(leader.xp)}
                </Text>
              </Touchable>
            )}
            <View style={[styles.summit, { height }]}>
              {leader && <Medal place={index + 1} metal={metal} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

export const PODIUM_PLACES = PLACES.length;

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  hills: { position: 'absolute', bottom: 0 },
  place: { flex: 1, minWidth: 0, paddingTop: SPACE.section },
  leader: { alignItems: 'center', paddingHorizontal: SPACE.tight, paddingBottom: SPACE.tight },
  name: { maxWidth: '100%' },
  summit: { alignItems: 'center', paddingTop: SPACE.gap },
});
