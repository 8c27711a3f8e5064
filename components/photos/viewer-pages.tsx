import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryProps, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Picture } from '@/domain/photos/photo';
import { contained, type Size } from '@/domain/photos/sizes';
import { closeViewer, turnViewerTo } from '@/hooks/photos/viewer';
import { PhotoImage } from './photo-image';

interface Props {
  photos: Picture[];
  index: number;
  frame: Size;
  /** How far the photo has been dragged down, in points. */
  pull: SharedValue<number>;
  onTap(): void;
}

const MOST_ZOOM = 4;
const CLOSING = { pull: 110, speed: 900 };

/** The photos themselves: swipe, pinch, double-tap, and drag down to close. */
export function ViewerPages({ photos, index, frame, pull, onTap }: Props): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const swipedTo = useRef(index);
  const [zoomedIndex, setZoomedIndex] = useState<number>();

  useEffect(() => {
    if (index !== swipedTo.current) gallery.current?.setIndex(index);
  }, [index]);

  const onIndexChange = useCallback((to: number) => {
    swipedTo.current = to;
    turnViewerTo(to);
  }, []);

  const onVerticalPull = useCallback<NonNullable<GalleryProps['onVerticalPull']>>(
    ({ translateY, velocityY, released }) => {
      'worklet';
      pull.set(Math.max(0, translateY));
      if (released && (translateY > CLOSING.pull || velocityY > CLOSING.speed)) scheduleOnRN(closeViewer);
    },
    [pull],
  );

  const renderItem = (photo: Picture, place: number): ReactElement => {
    const size = contained(photo, frame);
    return <PhotoImage zoomable picture={photo} box={place === zoomedIndex ? photo : size} style={size} />;
  };

  return (
    <Gallery
      ref={gallery}
      data={photos}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      initialIndex={index}
      windowSize={3}
      gap={16}
      maxScale={MOST_ZOOM}
      onTap={onTap}
      onIndexChange={onIndexChange}
      onZoomBegin={setZoomedIndex}
      onVerticalPull={onVerticalPull}
    />
  );
}
