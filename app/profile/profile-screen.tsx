import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckInSkeleton } from '@/components/feed/check-in-card';
import { PagedList } from '@/components/ui/paged-list';
import { OwnOverview } from '@/components/profile/own-overview';
import { RECORD_PART_NAMES, RecordRow, RowlessRecord } from '@/components/profile/record';
import { StrainLogHeader } from '@/components/strains/strain-log-header';
import { Segmented } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { type RecordEntry, type RecordPart, useRecord } from '@/hooks/profile/use-record';

const drawEntry: ListRenderItem<RecordEntry> = ({ item }) => (
  <View style={styles.spaced}>
    <RecordRow entry={item} />
  </View>
);

export function ProfileScreen(): ReactNode {
  const { offline } = useMember();
  const insets = useSafeAreaInsets();
  const [part, setPart] = useState<RecordPart>('checkIns');
  const record = useRecord(part);
  const list = useRef<FlashListRef<RecordEntry>>(null);
  useScrollToTop(list);

  // The record always has a screenful of room, so that a short part or a search does not pull the list back down.
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const animated = !useReducedMotion();
  const raiseRecord = (): void => list.current?.scrollToOffset({ offset: overviewHeight, animated });

  return (
    <Screen body="fixed">
      <View
        style={[styles.fill, { marginTop: insets.top }]}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      >
        <PagedList
          ref={list}
          from={record}
          skeleton={part === 'checkIns' ? <CheckInSkeleton /> : undefined}
          empty={<RowlessRecord part={part} searching={record.strainLog.typed !== ''} />}
          renderItem={drawEntry}
          keyExtractor={(entry) => `${entry.part}/${entry.item.id}`}
          getItemType={(entry) => entry.part}
          refreshing={false}
          onRefresh={record.retry}
          contentContainerStyle={[styles.list, { minHeight: overviewHeight + listHeight }]}
          ListHeaderComponent={
            <Column style={styles.spaced}>
              <View
                style={styles.overview}
                onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}
              >
                <OwnOverview offline={offline || record.offline} />
              </View>
              <Segmented
                label="Your record"
                options={RECORD_PART_NAMES}
                value={part}
                onChange={(chosen) => {
                  setPart(chosen);
                  raiseRecord();
                }}
              />
              {part === 'strains' && <StrainLogHeader log={record.strainLog} onSearch={raiseRecord} />}
            </Column>
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  overview: { paddingTop: SPACE.gap, paddingBottom: SPACE.small },
  spaced: { paddingBottom: SPACE.card },
});
