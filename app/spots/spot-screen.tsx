import type { ReactNode } from 'react';
import { SpotPage } from '@/components/spots/spot-page';
import { SpotSkeleton } from '@/components/spots/spot-skeleton';
import { Button } from '@/components/ui/button';
import { BackHeader, Screen } from '@/components/ui/screen';
import { LoadFailure } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { useSpot } from '@/hooks/spots/use-spot';

export function SpotScreen({ route, navigation }: ScreenProps<'Spot'>): ReactNode {
  const { spotId } = route.params;
  const { data, error, offline, retry } = useSpot(spotId);
  if (!data)
    return (
      <Screen header={<BackHeader title="" />}>
        {error ? <LoadFailure error={error} retry={retry} /> : <SpotSkeleton />}
      </Screen>
    );

  return (
    <Screen
      body="fixed"
      footer={
        <Button icon="location" title="Check in" onPress={() => navigation.navigate('CheckIn', { spotId })} />
      }
    >
      <SpotPage key={spotId} detail={data} offline={offline || error !== null} />
    </Screen>
  );
}
