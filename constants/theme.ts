export type Scheme = 'light' | 'dark';

const light = {
  background: '#FFFFFF',
  surface: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#F2F2F3',
  text: '#0A0A0A',
  muted: '#666666',
  border: '#E5E5E5',
  primary: '#6D28D9',
  onPrimary: '#FFFFFF',
  success: '#15803D',
  gold: '#B45309',
  danger: '#C81E1E',
  /** For what lies on a photo or a scrim, in both themes. */
  onMedia: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#000000',
  surface: '#0A0A0A',
  card: '#141414',
  fill: '#1F1F1F',
  text: '#FFFFFF',
  muted: '#A3A3A3',
  border: '#262626',
  primary: '#A78BFA',
  onPrimary: '#0A0A0A',
  success: '#4ADE80',
  gold: '#FCD34D',
  danger: '#F87171',
  onMedia: '#FFFFFF',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** A `#RRGGBB` colour at some opacity. */
export function tint(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
