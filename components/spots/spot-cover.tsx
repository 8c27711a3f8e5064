import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CATEGORY_ART } from '@/constants/category-art';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import type { Spot } from '@/domain/spots/spot';
import { PhotoImage } from '../photos/photo-image';

interface Props extends Omit<ComponentProps<typeof PhotoImage>, 'picture'> {
  spot: Pick<Spot, 'category' | 'cover'>;
}

/** A spot's cover photo, or its category's illustration. */
export function SpotCover({ spot: { category, cover }, box, style = box }: Props): ReactNode {
  const { hiddenIds } = useMember().circle;
  const art = CATEGORY_ART[category];
  const ink = art[useTheme().scheme];
  if (cover && !hiddenIds.includes(cover.uploaderId))
    return <PhotoImage picture={cover} box={box} style={style} />;
  return (
    <View style={[styles.frame, style]}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 120 90" preserveAspectRatio="xMidYMid slice">
        <G fill={ink}>
          <Rect width={120} height={90} opacity={0.12} />
          <Circle cx={88} cy={30} r={9} opacity={0.2} />
          <Path d="M0 56c18-12 30-8 48-2s44-12 72-4v40H0z" opacity={0.14} />
          <Path d="M0 72c24-2 38-12 60-12s38 10 60 10v20H0z" opacity={0.24} />
        </G>
        <Path
          d={art.glyph}
          transform="translate(42 30) scale(1.5)"
          fill="none"
          stroke={ink}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
