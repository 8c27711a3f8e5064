import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

/** An SVG data URI, which the platform decodes once. */
export function Still({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }): ReactNode {
  return <Image cachePolicy="memory" source={{ uri }} style={style} />;
}
