import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATION } from '@/constants/tokens';
import type { Picture } from '@/domain/photos/photo';
import type { Size } from '@/domain/photos/sizes';
import { isWholeThumbhash } from '@/domain/photos/thumbhash';
import { useIsOnline } from '@/hooks/data/loaded';
import { retryBrokenPhotos, usePhotoSource } from '@/hooks/photos/use-photo-source';
import { MediaPill } from './media-pill';

interface Props {
  picture: Picture;
  /** About how large it is drawn, in points. This picks the file; `style` lays it out. */
  box: Size;
  style?: StyleProp<ViewStyle>;
  /** Keeps every pixel of the file in memory, for zooming in. */
  zoomable?: boolean;
}

const WIDE_ENOUGH_FOR_WORDS = 140;

/** It has no button role, because a photo usually lies inside a button already. */
function Broken({ worded }: { worded: boolean }): ReactNode {
  if (!useIsOnline()) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <MediaPill icon="cloud-offline" />
      </View>
    );
  }
  return (
    <Pressable tabIndex={-1} onPress={retryBrokenPhotos} style={[StyleSheet.absoluteFill, styles.centre]}>
      <MediaPill icon="refresh" title={worded ? 'Tap to retry' : undefined} />
    </Pressable>
  );
}

export function PhotoImage({ picture, box, style = box, zoomable }: Props): ReactNode {
  const { uri, onError } = usePhotoSource(picture, box);
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={uri}
        onError={onError}
        placeholder={isWholeThumbhash(picture.thumbhash) ? { thumbhash: picture.thumbhash } : null}
        placeholderContentFit="cover"
        recyclingKey={picture.id}
        cachePolicy="memory-disk"
        allowDownscaling={!zoomable}
        loading="eager"
        draggable={false}
        transition={useReducedMotion() ? 0 : DURATION.imageFade}
        accessibilityLabel={picture.caption ?? 'Photo'}
        style={StyleSheet.absoluteFill}
      />
      {uri === null && <Broken worded={box.width >= WIDE_ENOUGH_FOR_WORDS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
