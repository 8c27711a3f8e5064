import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { NEW_SPOT_REWARD } from '@/domain/rewards/rewards';
import type { RecordEntry, RecordPart } from '@/hooks/profile/use-record';
import { CheckInCard } from '../feed/check-in-card';
import { MyPhotosPreview } from '../photos/my-photos-preview';
import { MySpotRow } from '../spots/my-spot-row';
import { StrainRow } from '../strains/strain-row';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';

export const RECORD_PART_NAMES: Record<RecordPart, string> = {
  checkIns: 'Check-ins',
  strains: 'Strains',
  spots: 'Spots',
  photos: 'Photos',
};

const WHEN_EMPTY: Record<RecordEntry['part'], ComponentProps<typeof EmptyState>> = {
  checkIns: {
    icon: 'footsteps',
    title: 'No check-ins yet',
    body: 'Check in at a spot, and it is kept here.',
  },
  strains: {
    icon: 'book',
    title: 'No strains yet',
    body: 'Name a strain when you check in. Only you can see this log.',
  },
  spots: {
    icon: 'location',
    title: 'No spots yet',
    body: `Know a good place? Putting it on the map earns ${NEW_SPOT_REWARD.buds} Buds.`,
  },
};

export function RecordRow({ entry: { part, item } }: { entry: RecordEntry }): ReactNode {
  if (part === 'checkIns') return <CheckInCard checkIn={item} />;
  return part === 'strains' ? <StrainRow entry={item} /> : <MySpotRow spot={item} />;
}

/** What a part shows when it has no rows. */
export function RowlessRecord({ part, searching }: { part: RecordPart; searching: boolean }): ReactNode {
  const navigation = useNavigation();
  if (part === 'photos') return <MyPhotosPreview />;
  if (part === 'strains' && searching)
    return (
      <Notice
        icon="search"
        title="No strain of yours matches"
        body="Try fewer letters, or a type such as indica."
      />
    );
  const action =
    part === 'spots'
      ? { title: 'Add a spot', onPress: () => navigation.navigate('AddSpot') }
      : { title: 'Find a spot', onPress: () => navigation.navigate('Tabs', { screen: 'Map' }) };
  return <EmptyState {...WHEN_EMPTY[part]} action={action} />;
}
