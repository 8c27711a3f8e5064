import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyBoard, NoFriendsNotice, OffBoardNotice } from '@/components/leaderboard/absences';
import { Podium, PODIUM_PLACES } from '@/components/leaderboard/podium';
import { PinnedStanding, Standing } from '@/components/leaderboard/standing';
import { OfflineBadge } from '@/components/ui/badge';
import { ChipChoice, Segmented } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { Headline, Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { type Board, BOARD_NAMES, type BoardRow, type Scope, SCOPE_NAMES } from '@/domain/leaderboard/board';
import { WEEK, weekId, weekStart } from '@/domain/time';
import { useLeaderboard } from '@/hooks/leaderboard/use-leaderboard';
import { useNow } from '@/hooks/use-now';
import { formatDateTime } from '@/services/locale';

const LOADING = (
  <>
    <Skeleton height={230} radius={RADIUS.hero} />
    <SkeletonRows count={3} />
  </>
);

export function LeaderboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const now = useNow();
  const [board, setBoard] = useState<Board>('weekly');
  const [scope, setScope] = useState<Scope>('everyone');
  const { own, position, ...rows } = useLeaderboard({ board, week: weekId(now) }, scope);
  const list = useRef<FlashListRef<BoardRow>>(null);
  useScrollToTop(list);

  function open(userId: string): void {
    if (userId === own?.id) navigation.navigate('Tabs', { screen: 'Profile' });
    else navigation.navigate('Member', { userId });
  }

  return (
    <Screen
      body="fixed"
      header={
        <>
          <Headline eyebrow="XP earned" title="Leaderboard" />
          <Segmented label="Period" options={BOARD_NAMES} value={board} onChange={setBoard} />
        </>
      }
    >
      <FlashList
        ref={list}
        data={rows.data?.slice(PODIUM_PLACES)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <Standing
            row={item}
            position={PODIUM_PLACES + index + 1}
            own={item.id === own?.id}
            onPress={() => open(item.id)}
          />
        )}
        ListHeaderComponent={
          <Column gap={SPACE.small} style={styles.top}>
            <Row wrap style={styles.scopes}>
              <ChipChoice label="Among" options={SCOPE_NAMES} value={scope} onChange={setScope} />
              {rows.offline && <OfflineBadge />}
            </Row>
            <WhenLoaded from={rows} skeleton={LOADING}>
              {(top) =>
                top.length > 0 ? (
                  <Podium leaders={top} onOpen={open} />
                ) : (
                  <EmptyBoard board={board} scope={scope} />
                )
              }
            </WhenLoaded>
            {rows.data && (
              <Text variant="small" color="muted" centred>
                {"Your XP is live. Others' XP follows hourly."}
                {board === 'weekly' && `\nNext week starts ${formatDateTime(weekStart(now) + WEEK)}.`}
              </Text>
            )}
          </Column>
        }
        ListFooterComponent={scope === 'friends' && rows.data?.length ? NoFriendsNotice : null}
      />
      <View style={[styles.pinned, { borderColor: colors.border }]}>
        {own ? <PinnedStanding row={own} position={position} /> : <OffBoardNotice board={board} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  top: { paddingBottom: SPACE.small },
  scopes: { justifyContent: 'space-between' },
  pinned: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
