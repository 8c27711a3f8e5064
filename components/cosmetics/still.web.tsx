import type { CSSProperties, ReactNode } from 'react';
import { type ImageStyle, type StyleProp, View } from 'react-native';

const COVER: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** In a browser, expo-image replaces its element whenever a recycled row changes the source. This keeps it. */
export function Still({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }): ReactNode {
  return (
    <View style={style}>
      <img alt="" draggable={false} src={uri} style={COVER} />
    </View>
  );
}
