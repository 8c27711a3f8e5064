import { create } from 'zustand';
import type { NearOrder } from '@/domain/map/near-list';
import { CATEGORIES, type Category } from '@/domain/spots/spot';

export const useMapFilters = create<{ chosen: Category[]; showZones: boolean; order: NearOrder }>(() => ({
  chosen: [],
  showZones: true,
  order: 'nearest',
}));

export function toggleCategory(category: Category): void {
  useMapFilters.setState(({ chosen }) => ({
    chosen: CATEGORIES.filter((each) => chosen.includes(each) !== (each === category)),
  }));
}

/** With no chip chosen, every category shows. */
export function useShownCategories(): readonly Category[] {
  return useMapFilters(({ chosen }) => (chosen.length > 0 ? chosen : CATEGORIES));
}
