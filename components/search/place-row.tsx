import type { ReactNode } from 'react';
import type { Place, PlaceKind } from '@/domain/places/place';
import { useDistanceTo } from '@/hooks/location/use-position';
import { formatDistance } from '@/services/locale';
import type { IconName } from '../ui/icon';
import { ListRow } from '../ui/list';
import { Text } from '../ui/text';

const ICONS: Record<PlaceKind, IconName> = {
  country: 'earth',
  city: 'business',
  neighbourhood: 'grid',
  street: 'trail-sign',
  address: 'home',
  park: 'flower',
  landmark: 'flag',
};

export function PlaceRow({ place, onPress }: { place: Place; onPress(): void }): ReactNode {
  const distance = useDistanceTo(place);
  return (
    <ListRow
      icon={ICONS[place.kind]}
      title={place.name}
      detail={place.detail}
      onPress={onPress}
      trailing={
        distance === null ? null : (
          <Text variant="small" color="muted">
            {formatDistance(distance)}
          </Text>
        )
      }
    />
  );
}
