import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SpotCover } from '@/components/spots/spot-cover';
import { SpotFacts } from '@/components/spots/spot-facts';
import { OfflineBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/tokens';
import { useSpot } from '@/hooks/spots/use-spot';

export function SpotScreen({ route: { params }, navigation }: ScreenProps<'Spot'>): ReactNode {
  const detail = useSpot(params.spotId);
  return (
    <Screen
      header={<BackHeader title="">{detail.offline && <OfflineBadge />}</BackHeader>}
      footer={
        detail.data && (
          <Button icon="location" title="Check in" onPress={() => navigation.navigate('CheckIn', params)} />
        )
      }
    >
      <WhenLoaded from={detail}>
        {({ spot }) => (
          <>
            <SpotCover spot={spot} box={{ width: 350, height: 260 }} style={styles.cover} />
            <Text role="heading" variant="headline">
              {spot.name}
            </Text>
            <SpotFacts spot={spot} />
            {spot.description ? <Text>{spot.description}</Text> : null}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { height: 260, borderRadius: RADIUS.hero } });
