import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, tint } from '@/constants/theme';
import { DURATION, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { AlwaysDark } from '@/contexts/theme';
import type { Size } from '@/domain/photos/sizes';
import { retryBrokenPhotos } from '@/hooks/photos/use-photo-source';
import { closeViewer, dropViewed, turnViewerTo, useViewer, type ViewedPhoto } from '@/hooks/photos/viewer';
import { IconButton } from '../ui/icon-button';
import { MediaStepper } from './media-stepper';
import { ViewerDetails } from './viewer-details';
import { ViewerMenu } from './viewer-menu';
import { ViewerPages } from './viewer-pages';

/** How far the photo is dragged down, in points, by the time each has faded away. */
const FADE = { ground: 500, controls: 80 };

function OpenViewer({ photos, photo }: { photos: ViewedPhoto[]; photo: ViewedPhoto }): ReactNode {
  const [frame, setFrame] = useState<Size>();
  const hasMore = useViewer((viewer) => viewer.hasMore);
  const insets = useSafeAreaInsets();
  const index = photos.indexOf(photo);
  const [bare, setBare] = useState(false);
  const shown = useSharedValue(0);
  const pull = useSharedValue(0);
  const entrance = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const ground = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - pull.get() / FADE.ground) }));
  const controls = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - pull.get() / FADE.controls) }));

  useEffect(() => {
    Keyboard.dismiss();
    shown.set(withTiming(1, { duration: DURATION.imageFade }));
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeViewer();
      return true;
    });
    return () => back.remove();
  }, [shown]);

  // The gestures lie over the photo, so a broken one's retry has to come through here.
  const onTap = useCallback(() => {
    retryBrokenPhotos();
    setBare((was) => !was);
  }, []);

  return (
    <Animated.View
      role="dialog"
      // On iOS it would also hide the sheets that open above the viewer. `UnderViewer` serves phones.
      aria-modal={Platform.OS === 'web'}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      aria-label="Photo viewer"
      onAccessibilityEscape={closeViewer}
      style={[StyleSheet.absoluteFill, entrance]}
    >
      <StatusBar style="light" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.ground, ground]} />
      {frame && <ViewerPages frame={frame} pull={pull} onTap={onTap} />}
      <Animated.View style={[styles.top, { top: insets.top + SPACE.gap }, controls, bare && styles.hidden]}>
        <IconButton kind="onMedia" icon="close" label="Close the photo" onPress={closeViewer} />
        {photos.length > 1 && (
          <MediaStepper
            title={`${index + 1} of ${photos.length}${hasMore ? '+' : ''}`}
            index={index}
            count={photos.length}
            labels={['Previous photo', 'Next photo']}
            onStep={(by) => turnViewerTo(index + by)}
          />
        )}
        <ViewerMenu photo={photo} />
      </Animated.View>
      <Animated.View
        style={[
          styles.details,
          { paddingBottom: Math.max(insets.bottom, SPACE.gutter) },
          controls,
          bare && styles.hidden,
        ]}
      >
        <AlwaysDark>
          <ViewerDetails photo={photo} />
        </AlwaysDark>
      </Animated.View>
    </Animated.View>
  );
}

/** Lies over every screen, and under sheets, dialogs and toasts. */
export function Viewer(): ReactNode {
  const { photos, currentId } = useViewer();
  const { hiddenIds } = useMember().circle;
  const photo = photos.find(({ id }) => id === currentId);

  useEffect(() => {
    for (const { id, uploaderId } of useViewer.getState().photos)
      if (hiddenIds.includes(uploaderId)) dropViewed(id);
  }, [hiddenIds]);

  return photo ? <OpenViewer photos={photos} photo={photo} /> : null;
}

const styles = StyleSheet.create({
  ground: { backgroundColor: COLORS.dark.background },
  hidden: { display: 'none' },
  top: {
    position: 'absolute',
    left: SPACE.gap,
    right: SPACE.gap,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  details: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.card,
    backgroundColor: tint(COLORS.dark.background, 0.82),
  },
});
