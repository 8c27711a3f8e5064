import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { DURATION } from '@/constants/tokens';
import { PHOTO_EDGES } from '@/domain/photos/fields';
import type { Picture } from '@/domain/photos/photo';

interface Props {
  picture: Picture;
  /** About how large it is drawn, in points. This picks the file; `style` lays it out. */
  box: { width: number; height: number };
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({ picture, box, style = box }: Props): ReactNode {
  const scale = Math.max(box.width / picture.width, box.height / picture.height) * PixelRatio.get();
  const neededEdge = Math.max(picture.width, picture.height) * scale;
  const size = (['thumbUrl', 'mediumUrl'] as const).find((each) => PHOTO_EDGES[each] >= neededEdge) ?? 'url';
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={picture[size]}
        placeholder={{ thumbhash: picture.thumbhash }}
        placeholderContentFit="cover"
        recyclingKey={picture.id}
        transition={DURATION.imageFade}
        accessibilityLabel={picture.caption ?? 'Photo'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
