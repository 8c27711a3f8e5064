import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HowToEarn } from '@/components/store/how-to-earn';
import { LedgerRow } from '@/components/store/ledger-row';
import { OfflineBadge } from '@/components/ui/badge';
import { BudsAmount } from '@/components/ui/buds';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Card, Column, Row } from '@/components/ui/layout';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { CHECK_IN_REWARD } from '@/domain/rewards/rewards';
import { useLedger } from '@/hooks/store/use-ledger';

export function BudsHistoryScreen(): ReactNode {
  const { me } = useMember();
  const ledger = useLedger();
  const { bottom } = useSafeAreaInsets();
  const [explaining, setExplaining] = useState(false);

  return (
    <Screen
      body="fixed"
      header={<BackHeader title="Buds history">{ledger.offline && <OfflineBadge />}</BackHeader>}
    >
      <FlashList
        data={ledger.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        onEndReached={ledger.loadMore}
        contentContainerStyle={{ paddingHorizontal: SPACE.tight, paddingBottom: bottom + SPACE.section }}
        ListHeaderComponent={
          <Card style={[styles.inset, styles.balance]}>
            <Row wrap style={styles.spread}>
              <Column gap={SPACE.tight}>
                <Text variant="eyebrow" color="muted">
                  Your balance
                </Text>
                <BudsAmount amount={me.buds} variant="headline" />
              </Column>
              <Button small kind="secondary" title="How to earn" onPress={() => setExplaining(true)} />
            </Row>
          </Card>
        }
        ListEmptyComponent={
          <Column style={styles.inset}>
            <WhenLoaded from={ledger}>
              {() => (
                <EmptyState
                  icon="receipt"
                  title="No Buds yet"
                  body={`Your first check-in earns ${CHECK_IN_REWARD.buds}. All that you earn and spend is listed here.`}
                />
              )}
            </WhenLoaded>
          </Column>
        }
        ListFooterComponent={
          ledger.hasMore ? (
            <Button
              small
              kind="quiet"
              title="Show earlier"
              busy={ledger.loadingMore}
              onPress={ledger.loadMore}
            />
          ) : null
        }
      />
      {explaining && <HowToEarn onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.card, marginVertical: SPACE.small },
  balance: { borderRadius: RADIUS.hero },
  spread: { justifyContent: 'space-between' },
});
