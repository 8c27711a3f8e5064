import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Pin } from '@/domain/map/pin';
import { CATEGORY_NAMES } from '@/domain/spots/spot';
import { counted } from '@/domain/text';
import { useDistanceTo } from '@/hooks/location/use-position';
import { formatDistance } from '@/services/locale';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { CategoryIcon } from './category-icon';

/** Category, rating and live distance, on one line where they fit. */
export function SpotFacts({ spot }: { spot: Pin }): ReactNode {
  const distance = useDistanceTo(spot);
  const average = spot.ratingAvg.toFixed(1);
  return (
    <Row wrap style={styles.facts}>
      <Row gap={SPACE.tight}>
        <CategoryIcon category={spot.category} size={16} />
        <Text variant="small" color="muted">
          {CATEGORY_NAMES[spot.category]}
        </Text>
      </Row>
      {spot.ratingCount > 0 ? (
        <Row
          accessible
          role="img"
          aria-label={`Rated ${average} from ${counted(spot.ratingCount, 'rating')}`}
          gap={SPACE.tight}
        >
          <Icon name="star" size={14} color="gold" />
          <Text variant="label">{average}</Text>
          <Text variant="small" color="muted">
            ({spot.ratingCount})
          </Text>
        </Row>
      ) : (
        <Text variant="small" color="muted">
          Not rated yet
        </Text>
      )}
      {distance !== null && (
        <Row gap={SPACE.tight}>
          <Icon name="navigate" size={13} color="muted" />
          <Text variant="small" color="muted">
            {formatDistance(distance)}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: SPACE.gap, rowGap: 2 } });
