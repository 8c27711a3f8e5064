import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import type { ViewedPhoto } from '@/hooks/photos/viewer';
import { Touchable } from '../ui/touchable';
import { MediaPill } from './media-pill';
import { PhotoImage } from './photo-image';

interface Props {
  photo: ViewedPhoto;
  /** About how wide it is drawn. It fills its column. */
  width: number;
  /** Width over height. */
  shape: number;
  onOpen(photoId: string): void;
}

function labelOf({ caption, uploader, spotName }: ViewedPhoto): string {
  if (caption) return caption;
  if (uploader) return `Photo by ${uploader.displayName}`;
  return spotName ? `Photo of ${spotName}` : 'Photo';
}

function Mark({ photo: { status, shared, helpfulCount } }: Pick<Props, 'photo'>): ReactNode {
  if (status === 'hidden') return <MediaPill icon="eye-off" title="Hidden" style={styles.mark} />;
  if (shared === false) return <MediaPill icon="lock-closed" style={styles.mark} />;
  return helpfulCount ? (
    <MediaPill icon="thumbs-up" title={String(helpfulCount)} style={styles.mark} />
  ) : null;
}

export function PhotoTile({ photo, width, shape, onOpen }: Props): ReactNode {
  return (
    <Touchable label={labelOf(photo)} onPress={() => onOpen(photo.id)}>
      <PhotoImage
        picture={photo}
        box={{ width, height: width / shape }}
        style={[styles.image, { aspectRatio: shape }]}
      />
      <Mark photo={photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADIUS.card },
  mark: { position: 'absolute', left: SPACE.small, bottom: SPACE.small },
});
