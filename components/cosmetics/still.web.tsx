import { type CSSProperties, type ReactNode, useEffect, useMemo } from 'react';
import { type ImageStyle, type StyleProp, View } from 'react-native';

const COVER: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** A bitmap's address for each SVG, or the SVG's own until that is ready. */
const bitmaps = new Map<string, string>();

/** A browser paints an SVG's every shape anew for each row. */
async function keepBitmapOf(uri: string): Promise<void> {
  if (bitmaps.has(uri)) return;
  bitmaps.set(uri, uri);
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.max(2, devicePixelRatio);
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0, canvas.width, canvas.height);
  bitmaps.set(uri, URL.createObjectURL(await canvas.convertToBlob()));
}

/** In a browser, expo-image replaces its element whenever a recycled row changes the source. This keeps it. */
export function Still({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }): ReactNode {
  const source = useMemo(() => bitmaps.get(uri) ?? uri, [uri]);
  // After a failure, the SVG stays.
  useEffect(() => void Promise.allSettled([keepBitmapOf(uri)]), [uri]);
  return (
    <View style={style}>
      <img alt="" draggable={false} src={source} style={COVER} />
    </View>
  );
}
