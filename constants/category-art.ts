import type { Category } from '@/domain/spots/spot';

interface CategoryArt {
  /** Dark enough for a white glyph. */
  light: string;
  dark: string;
  /** A stroked path in a 24 × 24 box. */
  glyph: string;
}

export const CATEGORY_ART: Record<Category, CategoryArt> = {
  park: {
    light: '#15803D',
    dark: '#4ADE80',
    glyph:
      'M12 21v-9M12 16l3-2.5M8.5 17a4.5 4.5 0 0 1-1.3-8.8 4.8 4.8 0 0 1 9.6 0A4.5 4.5 0 0 1 15.5 17zM8.5 21h7',
  },
  bench: {
    light: '#B45309',
    dark: '#FBBF24',
    glyph: 'M5 6h14v4.5H5zM3 14.5h18M5.5 14.5V19M18.5 14.5V19M8 10.5v4M16 10.5v4',
  },
  viewpoint: {
    light: '#0369A1',
    dark: '#38BDF8',
    glyph: 'M2.5 19 9 7.5l4.3 7.5 2.7-4 5.5 8zM17.5 7a1.5 1.5 0 1 0 0-3 1.5 1.5 0 0 0 0 3z',
  },
  quietCorner: {
    light: '#6D28D9',
    dark: '#A78BFA',
    glyph: 'M19.5 14.2A8 8 0 1 1 9.8 4.5a6.9 6.9 0 0 0 9.7 9.7zM17.5 4.5v3M16 6h3',
  },
  other: { light: '#475569', dark: '#CBD5E1', glyph: 'M6.5 21V4M6.5 5h12l-3 4.2 3 4.3h-12' },
};
