import type { ReactNode } from 'react';
import { PostingNotice } from '@/components/accounts/posting-notice';
import { PhotoTray } from '@/components/photos/photo-tray';
import { VisitNotice } from '@/components/photos/visit-notice';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Failure } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { MOST_PHOTOS_A_POST } from '@/domain/photos/fields';
import { CATEGORY_NAMES } from '@/domain/spots/spot';
import { counted } from '@/domain/text';
import { useCanPost } from '@/hooks/accounts/use-account';
import { showToast } from '@/hooks/feedback/toast';
import { useAddPhotos } from '@/hooks/photos/use-add-photos';
import { usePhotoTray } from '@/hooks/photos/use-photo-tray';
import { useSpot } from '@/hooks/spots/use-spot';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

function Advice(): ReactNode {
  return (
    <ListGroup title="Good to know">
      <ListRow icon="people" title="Leave people out" detail="No faces, number plates or front doors." />
      <ListRow
        icon="eye"
        title="Every member can see them"
        detail="With your name and the day, never the time."
      />
      <ListRow
        icon="thumbs-up"
        title="The most helpful is the cover"
        detail="Show the view, the seating or the way in."
      />
    </ListGroup>
  );
}

export function AddPhotosScreen({ route, navigation }: ScreenProps<'AddPhotos'>): ReactNode {
  const { spotId } = route.params;
  const detail = useSpot(spotId);
  const tray = usePhotoTray(`add-photos/${spotId}`, MOST_PHOTOS_A_POST);
  const add = useAddPhotos(spotId, tray);
  const canPost = useCanPost();
  const release = useLeaveGuard(tray.count > 0, tray.discard);

  const post = (): void =>
    add.mutate(undefined, {
      onSuccess({ photoIds }) {
        showToast({ tone: 'success', title: `${counted(photoIds.length, 'photo')} added` });
        release();
        tray.clear();
        navigation.goBack();
      },
    });
  const title = tray.count > 0 ? `Post ${counted(tray.count, 'photo')}` : 'Post photos';

  return (
    <Screen
      header={<BackHeader title="Add photos" />}
      footer={
        detail.data && (
          <>
            <PostingNotice offlineBody="Your photos and captions stay here until you can post them." />
            {canPost && <Failure error={add.error} />}
            <Button
              title={add.isPending && tray.busy ? 'Waiting for uploads' : title}
              disabled={!canPost || tray.count === 0}
              busy={add.isPending}
              onPress={post}
            />
          </>
        )
      }
    >
      <WhenLoaded from={detail}>
        {({ spot }) => (
          <>
            <Column gap={2}>
              <Text variant="eyebrow" color="primary">
                {CATEGORY_NAMES[spot.category]}
              </Text>
              <Text variant="title">{spot.name}</Text>
            </Column>
            <VisitNotice spot={spot} />
            <PhotoTray tray={tray} label="Photos" aside={`${tray.count} of ${tray.most}`} />
            {tray.count === 0 && <Advice />}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
