import type { ImageRequireSource } from 'react-native';
import type { Pin } from '@/domain/map/pin';
import { type Category, CATEGORY_NAMES } from '@/domain/spots/spot';

/** Bitmaps, because markers made of views get clipped on Android. `npm run assets` draws them. */
export const PIN_IMAGES: Record<Category, Record<'plain' | 'selected', ImageRequireSource>> = {
  park: { plain: require('@/assets/pins/park.png'), selected: require('@/assets/pins/park-selected.png') },
  bench: { plain: require('@/assets/pins/bench.png'), selected: require('@/assets/pins/bench-selected.png') },
  viewpoint: {
    plain: require('@/assets/pins/viewpoint.png'),
    selected: require('@/assets/pins/viewpoint-selected.png'),
  },
  quietCorner: {
    plain: require('@/assets/pins/quietcorner.png'),
    selected: require('@/assets/pins/quietcorner-selected.png'),
  },
  other: { plain: require('@/assets/pins/other.png'), selected: require('@/assets/pins/other-selected.png') },
};

export const HANDLE_IMAGES: Record<'pin' | 'corner', ImageRequireSource> = {
  pin: require('@/assets/pins/new.png'),
  corner: require('@/assets/pins/corner.png'),
};

export const POSITION_IMAGE: ImageRequireSource = require('@/assets/pins/position.png');
export const POSITION_LABEL = 'Your position';

export function pinLabel({ name, category }: Pin): string {
  return `${name}, ${CATEGORY_NAMES[category]}`;
}
