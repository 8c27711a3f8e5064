import type { ReactNode } from 'react';
import { CATEGORIES, CATEGORY_NAMES } from '@/domain/spots/spot';
import { toggleCategory, useMapFilters } from '@/hooks/map/use-map-filters';
import { CategoryIcon } from '../spots/category-icon';
import { Chip, ChipStrip } from '../ui/chip';
import { Icon } from '../ui/icon';

export function MapFilters(): ReactNode {
  const { chosen, showZones } = useMapFilters();
  return (
    <ChipStrip>
      <Chip
        floating
        title="Restricted zones"
        chosen={showZones}
        leading={<Icon name="ban" size={16} color={showZones ? 'onPrimary' : 'danger'} />}
        onPress={() => useMapFilters.setState({ showZones: !showZones })}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          floating
          title={CATEGORY_NAMES[category]}
          chosen={chosen.includes(category)}
          leading={
            <CategoryIcon category={category} color={chosen.includes(category) ? 'onPrimary' : undefined} />
          }
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ChipStrip>
  );
}
