import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { credited, type CreditedPhoto } from '@/domain/photos/photo';
import type { Size } from '@/domain/photos/sizes';
import type { SpotDetail } from '@/domain/spots/contract';
import { openPhotos } from '@/hooks/photos/viewer';
import { SpotCover } from '../spots/spot-cover';
import { Row } from '../ui/layout';
import { Touchable } from '../ui/touchable';
import { MediaPill } from './media-pill';
import { Pager } from './pager';
import { PhotoImage } from './photo-image';

interface SlidesProps {
  spotId: string;
  photos: CreditedPhoto[];
  box: Size;
}

function Slides({ spotId, photos, box }: SlidesProps): ReactNode {
  const navigation = useNavigation();
  const [page, setPage] = useState(0);
  return (
    <>
      <Pager onPage={setPage}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={photo.caption ?? `Photo by ${photo.uploader.displayName}`}
            onPress={() => openPhotos(photos, photo.id)}
            style={styles.fill}
          >
            {Math.abs(index - page) <= 1 && <PhotoImage picture={photo} box={box} style={styles.fill} />}
          </Touchable>
        ))}
      </Pager>
      <Row gap={6} style={styles.bar}>
        <MediaPill icon="camera" title={photos[page]?.uploader.displayName} style={styles.credit} />
        <MediaPill title={`${page + 1} / ${photos.length}`} style={styles.counter} />
        <Touchable label="See all photos" onPress={() => navigation.navigate('Gallery', { spotId })}>
          <MediaPill icon="grid" title="See all" />
        </Touchable>
      </Row>
    </>
  );
}

/** A spot's most helpful photos from edge to edge, or its category's illustration. */
export function SpotCarousel({ detail, height = 320 }: { detail: SpotDetail; height?: number }): ReactNode {
  const { hiddenIds } = useMember().circle;
  const box = { width: useSafeAreaFrame().width, height };
  const { id, category } = detail.spot;
  const photos = credited(
    detail.photos,
    detail.people.filter((person) => !hiddenIds.includes(person.id)),
  );
  return (
    <View style={{ height }}>
      {photos.length > 0 ? (
        <Slides key={photos.map((photo) => photo.id).join()} spotId={id} photos={photos} box={box} />
      ) : (
        <SpotCover spot={{ category, cover: null }} box={box} style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: SPACE.tight,
    pointerEvents: 'box-none',
  },
  credit: { flexShrink: 1 },
  counter: { marginLeft: 'auto' },
});
