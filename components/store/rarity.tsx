import type { ReactNode } from 'react';
import type { Scheme } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { type Rarity, RARITY_NAMES } from '@/domain/store/item';
import { Text } from '../ui/text';

const INKS: Record<Scheme, Record<Rarity, string>> = {
  light: { common: '#566173', rare: '#0369A1', epic: '#A21CAF', legendary: '#B45309' },
  dark: { common: '#A8B3C4', rare: '#5CC8FA', epic: '#E98BFA', legendary: '#FCD34D' },
};

export function useRarityInk(rarity: Rarity = 'common'): string {
  return INKS[useTheme().scheme][rarity];
}

export function RarityLabel({ rarity, after = '' }: { rarity: Rarity; after?: string }): ReactNode {
  return (
    <Text variant="eyebrow" numberOfLines={1} style={{ color: useRarityInk(rarity) }}>
      {RARITY_NAMES[rarity]} {after}
    </Text>
  );
}
