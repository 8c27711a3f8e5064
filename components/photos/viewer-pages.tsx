import { memo, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryProps, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useShallow } from 'zustand/react/shallow';
import { contained, type Size } from '@/domain/photos/sizes';
import { closeViewer, noteZoomOn, turnViewerTo, useViewer } from '@/hooks/photos/viewer';
import { PhotoImage } from './photo-image';

interface Props {
  frame: Size;
  /** How far the photo has been dragged down, in points. */
  pull: SharedValue<number>;
  onTap(): void;
}

const MOST_ZOOM = 4;
const CLOSING = { pull: 110, speed: 900 };

function currentIndex(): number {
  const { photos, currentId } = useViewer.getState();
  return photos.findIndex(({ id }) => id === currentId);
}

function Page({ id, frame }: { id: string; frame: Size }): ReactNode {
  const photo = useViewer(({ photos }) => photos.find((each) => each.id === id));
  const zoomed = useViewer(({ zoomedId }) => zoomedId === id);
  if (!photo) return null;
  const size = contained(photo, frame);
  return <PhotoImage zoomable picture={photo} box={zoomed ? photo : size} style={size} />;
}

/**
 * The photos themselves: swipe, pinch, double-tap, and drag down to close. The gallery loses its zoom whenever
 * it is drawn again, so nothing but a change of frame or of the list of photos may cause that.
 */
export const ViewerPages = memo(function ViewerPages({ frame, pull, onTap }: Props): ReactNode {
  const ids = useViewer(useShallow(({ photos }) => photos.map(({ id }) => id)));
  const [initialIndex] = useState(currentIndex);
  const gallery = useRef<GalleryRefType>(null);
  const shownIndex = useRef(initialIndex);

  useEffect(() => {
    const follow = (): void => {
      const index = currentIndex();
      if (index < 0 || index === shownIndex.current) return;
      shownIndex.current = index;
      gallery.current?.setIndex(index);
    };
    return useViewer.subscribe(follow);
  }, []);

  const onIndexChange = useCallback((index: number) => {
    shownIndex.current = index;
    turnViewerTo(index);
  }, []);

  // With Reduce Motion the gallery never reports the release, so a long enough drag closes at once.
  const still = useReducedMotion();
  const onVerticalPull = useCallback<NonNullable<GalleryProps['onVerticalPull']>>(
    ({ translateY, velocityY, released }) => {
      'worklet';
      if (!still) pull.set(Math.max(0, translateY));
      if ((released || still) && (translateY > CLOSING.pull || velocityY > CLOSING.speed))
        scheduleOnRN(closeViewer);
    },
    [pull, still],
  );

  // A drag that starts too slowly to have a direction counts as a pan instead of a pull.
  const onPanEnd = useCallback<NonNullable<GalleryProps['onPanEnd']>>(({ translationX, translationY }) => {
    const downwards = translationY > Math.max(CLOSING.pull, Math.abs(translationX));
    if (downwards && gallery.current?.getState().scale === 1) closeViewer();
  }, []);

  return (
    <Gallery
      ref={gallery}
      data={ids}
      keyExtractor={(id) => id}
      renderItem={(id) => <Page id={id} frame={frame} />}
      initialIndex={initialIndex}
      windowSize={3}
      gap={16}
      maxScale={MOST_ZOOM}
      onTap={onTap}
      onIndexChange={onIndexChange}
      onZoomBegin={noteZoomOn}
      onVerticalPull={onVerticalPull}
      onPanEnd={onPanEnd}
    />
  );
});
