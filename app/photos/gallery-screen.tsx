import { type ReactNode, useState } from 'react';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { OfflineBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/choices';
import { EmptyState } from '@/components/ui/empty-state';
import { BackHeader, Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import type { GalleryOrder } from '@/domain/photos/photo';
import { useGallery } from '@/hooks/photos/use-photo-lists';
import { useSpot } from '@/hooks/spots/use-spot';

const ORDERS: Record<GalleryOrder, string> = { top: 'Top', newest: 'Newest', mine: 'Mine' };

export function GalleryScreen({ route, navigation }: ScreenProps<'Gallery'>): ReactNode {
  const { spotId } = route.params;
  const [order, setOrder] = useState<GalleryOrder>('top');
  const spot = useSpot(spotId).data?.spot;
  const photos = useGallery(spotId, order);
  return (
    <Screen
      body="fixed"
      header={
        <>
          <BackHeader title={spot?.name ?? 'Photos'}>{photos.offline && <OfflineBadge />}</BackHeader>
          <Segmented label="Which photos" options={ORDERS} value={order} onChange={setOrder} />
        </>
      }
      footer={
        spot && (
          <Button
            icon="camera"
            title="Add photos"
            onPress={() => navigation.navigate('AddPhotos', { spotId })}
          />
        )
      }
    >
      <PhotoGrid
        key={order}
        masonry
        photos={photos}
        empty={
          <EmptyState
            icon="images"
            title={order === 'mine' ? 'None of yours yet' : 'No photos yet'}
            body="Been here? A photo shows others what to expect."
          />
        }
      />
    </Screen>
  );
}
