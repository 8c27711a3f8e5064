import type { ViewStyle } from 'react-native';
import type { Scheme } from '@/constants/theme';
import type { Typeface } from '@/hooks/store/use-typeface';
import { CHARMS } from './art/charms';
import type { Drawing } from './art/drawing';

export interface NameStyle {
  typeface: Typeface;
  /** Evens out how large the typefaces look. */
  scale: number;
  /** A gradient from the first letter to the last. */
  inks: Record<Scheme, string[]>;
  shadow?: { color: Record<Scheme, string>; x: number; y: number; blur: number };
  charm: Drawing;
  /** An outlined plate behind the name. */
  plate?: ViewStyle & { backgroundColor: string };
  /** A light sweeps over the letters. */
  shimmers?: boolean;
}

function always<T>(value: T): Record<Scheme, T> {
  return { light: value, dark: value };
}

export const NAME_STYLES: Record<string, NameStyle> = {
  'art:afterglow': {
    typeface: 'Pacifico_400Regular',
    scale: 1.06,
    inks: { light: ['#BD3F0A', '#CC1463', '#7E22CE'], dark: ['#FCD34D', '#FB7A8F', '#CF8BFC'] },
    charm: CHARMS.sunset,
  },
  'art:gilded': {
    typeface: 'Cinzel_800ExtraBold',
    scale: 0.9,
    inks: always(['#E8A317', '#FFF3B8', '#E8A317', '#FFE58A']),
    shadow: { color: always('#6B3F05'), x: 0, y: 1, blur: 0.5 },
    charm: CHARMS.crown,
    plate: {
      backgroundColor: '#241505',
      borderColor: '#D9A62E',
      borderRadius: 4,
      boxShadow: 'inset 0 0 7px #D9A62E80',
    },
    shimmers: true,
  },
  'art:field-notes': {
    typeface: 'Caveat_700Bold',
    scale: 1.42,
    inks: { light: ['#14602E', '#47730E'], dark: ['#6EE7A0', '#D3F76A'] },
    charm: CHARMS.sprig,
  },
  'art:old-growth': {
    typeface: 'DMSerifDisplay_400Regular',
    scale: 1.18,
    inks: { light: ['#166534', '#7A6208', '#B43C0A'], dark: ['#7BD88F', '#F2D45C', '#FB923C'] },
    shadow: { color: { light: '#FCEBC0', dark: '#4A2A0C' }, x: 1, y: 1.5, blur: 0.5 },
    charm: CHARMS.acorn,
  },
  'art:moonlit': {
    typeface: 'Cinzel_800ExtraBold',
    scale: 1,
    inks: { light: ['#26237A', '#4F46E5'], dark: ['#FFFFFF', '#BFCBFE'] },
    shadow: { color: { light: '#C7D2FE', dark: '#5560F0' }, x: 0, y: 0, blur: 6 },
    charm: CHARMS.moon,
  },
  'art:stardust': {
    typeface: 'DMSerifDisplay_400Regular_Italic',
    scale: 1.06,
    inks: always(['#7DE3FC', '#C9BBFD', '#F9A8D4', '#FDE68A']),
    shadow: { color: always('#6D28D9'), x: 0, y: 0, blur: 5 },
    charm: CHARMS.sparkles,
    plate: {
      backgroundColor: '#1B0F52',
      borderColor: '#8B5CF6',
      borderRadius: 20,
      boxShadow: 'inset 12px 0 12px -6px #2563EB, inset -14px 0 14px -6px #C026D3',
    },
    shimmers: true,
  },
  'art:bubbles': {
    typeface: 'Fredoka_700Bold',
    scale: 1.14,
    inks: {
      light: ['#0369A1', '#6D3BE0', '#BE1876'],
      dark: ['#7DF0E0', '#7DD3FC', '#C4B5FD', '#F9A8D4'],
    },
    shadow: { color: { light: '#CDEFFF', dark: '#1D3F9E' }, x: 0, y: 2, blur: 0.5 },
    charm: CHARMS.bubbles,
  },
  'art:current': {
    typeface: 'Righteous_400Regular',
    scale: 1.1,
    inks: { light: ['#0F766E', '#0369A1', '#2438D8'], dark: ['#3B9DFA', '#2DE0E0', '#F0FDFF'] },
    shadow: { color: { light: '#B5F5F0', dark: '#123F80' }, x: -1.5, y: 1.5, blur: 0.5 },
    charm: CHARMS.wave,
  },
  'art:arcade': {
    typeface: 'Orbitron_800ExtraBold',
    scale: 0.96,
    inks: { light: ['#3B1FC4'], dark: ['#6FF3FF'] },
    shadow: { color: { light: '#FFB3DE', dark: '#A8126B' }, x: 1.5, y: 1.5, blur: 0.5 },
    charm: CHARMS.life,
  },
  'art:open-late': {
    typeface: 'Pacifico_400Regular',
    scale: 0.92,
    inks: always(['#FFD6F0', '#FFB8E6']),
    shadow: { color: always('#FF1F9C'), x: 0, y: 0, blur: 6 },
    charm: CHARMS.bolt,
    plate: {
      backgroundColor: '#1A0630',
      borderColor: '#FFA3DC',
      borderRadius: 9,
      boxShadow: '0 0 0 1px #FF3DA6, 0 0 8px #FF3DA6, inset 0 0 7px #FF3DA6',
    },
    shimmers: true,
  },
  'art:glacier': {
    typeface: 'AlfaSlabOne_400Regular',
    scale: 1,
    inks: { light: ['#1E3A8A', '#0270B0', '#1E3A8A'], dark: ['#7DC8FC', '#F0FBFF', '#93B8FD'] },
    shadow: { color: { light: '#C9EBFF', dark: '#1E3F9E' }, x: 1.5, y: 1.5, blur: 0.5 },
    charm: CHARMS.ice,
  },
  'art:trail-sign': {
    typeface: 'AlfaSlabOne_400Regular',
    scale: 0.84,
    inks: always(['#FFF3D6']),
    shadow: { color: always('#331A06'), x: 0, y: 1, blur: 0.5 },
    charm: CHARMS.arrow,
    plate: {
      backgroundColor: '#7C4518',
      borderColor: '#4A2709',
      borderRadius: 3,
      borderTopRightRadius: 20,
      borderBottomRightRadius: 20,
      boxShadow: 'inset 0 2px 0 #A8692E, inset 0 -2px 0 #5E320F',
    },
  },
};
