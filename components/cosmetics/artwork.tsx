import { memo, type ReactNode, useId, useMemo, useRef } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { useOnScreen } from '@/hooks/store/use-on-screen';
import type { Canvas, Drawing } from './art/drawing';
import { svgOf } from './art/paint';
import { animationOf } from './motion';
import { Still } from './still';

interface Props {
  drawing: Drawing;
  canvas: Canvas;
  style: StyleProp<ImageStyle>;
}

const uris = new Map<Drawing, string>();

function uriOf({ drawing, canvas }: Props): string {
  const known = uris.get(drawing);
  if (known) return known;
  const layers = drawing().map(({ marks }) => marks);
  const uri = `data:image/svg+xml;base64,${btoa(svgOf(canvas, layers))}`;
  uris.set(drawing, uri);
  return uri;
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
  return animated ? <Layers {...props} /> : <Still uri={uriOf(props)} style={props.style} />;
});

const COVER = { width: '100%', height: '100%', preserveAspectRatio: 'xMidYMid slice' };
