import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CATEGORY_ART } from '@/constants/category-art';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import type { Category } from '@/domain/spots/spot';

interface Props {
  category: Category;
  size?: number;
  /** By default, the category's own. */
  color?: ColorName;
}

export function CategoryIcon({ category, size = 18, color }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const art = CATEGORY_ART[category];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={art.glyph}
        fill="none"
        stroke={color ? colors[color] : art[scheme]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
