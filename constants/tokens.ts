export const SPACE = { tight: 4, small: 8, gap: 12, card: 16, gutter: 20, section: 24, wide: 32 } as const;

export const RADIUS = { input: 14, card: 16, hero: 24, pill: 999 } as const;

export const TOUCH = { least: 44, large: 52 } as const;

export const DURATION = { imageFade: 120, mapMove: 350, confetti: 2000, toast: 3400 } as const;

export const FLOATING = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)' } as const;

export const SCRIM = 'rgba(0, 0, 0, 0.6)';

export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TYPE = {
  headline: { fontFamily: FONT.heavy, fontSize: 32, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONT.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPE;
