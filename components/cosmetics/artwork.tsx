import { Image, type ImageSource } from 'expo-image';
import { memo, type ReactNode, useId, useMemo, useRef } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { useOnScreen } from '@/hooks/store/use-on-screen';
import type { Canvas, Drawing } from './art/drawing';
import { svgOf } from './art/paint';
import { animationOf } from './motion';

interface Props {
  drawing: Drawing;
  canvas: Canvas;
  style: StyleProp<ImageStyle>;
}

const stills = new Map<Drawing, ImageSource>();

function stillOf(drawing: Drawing, canvas: Canvas): ImageSource {
  const still = stills.get(drawing) ?? {
    uri: `data:image/svg+xml;base64,${btoa(
      svgOf(
        canvas,
        drawing().map(({ marks }) => marks),
      ),
    )}`,
  };
  stills.set(drawing, still);
  return still;
}

function Layers({ drawing, canvas, style }: Props): ReactNode {
  const scope = useId().replace(/\W/g, '');
  const layers = useMemo(
    () =>
      drawing().map(({ marks, motion }, index) => ({
        motion,
        picture: <SvgXml xml={svgOf(canvas, marks, `${scope}${index}_`)} override={COVER} />,
      })),
    [drawing, canvas, scope],
  );
  const view = useRef<View>(null);
  const moves = !useReducedMotion() && layers.some(({ motion }) => motion);
  const onScreen = useOnScreen(view, moves);
  return (
    <View ref={view} aria-hidden collapsable={false} style={style}>
      {layers.map(({ picture, motion }, index) => (
        <Animated.View
          key={index}
          style={[StyleSheet.absoluteFill, moves && motion && animationOf(motion, onScreen)]}
        >
          {picture}
        </Animated.View>
      ))}
    </View>
  );
}

/** A drawing in layers that can move, or else as one cached image: a list cannot afford hundreds of shapes a row. */
export const Artwork = memo(function Artwork({
  animated,
  ...props
}: Props & { animated?: boolean }): ReactNode {
  if (animated) return <Layers {...props} />;
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory"
      source={stillOf(props.drawing, props.canvas)}
      style={props.style}
    />
  );
});

const COVER = { width: '100%', height: '100%', preserveAspectRatio: 'xMidYMid slice' };
