import type { ReactNode } from 'react';
import { type Found, keyOf } from '@/domain/search/recent';
import { CATEGORY_NAMES } from '@/domain/spots/spot';
import { useRecentSearches } from '@/hooks/search/use-recent-searches';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Column } from '../ui/layout';
import { ListGroup, ListRow } from '../ui/list';

/** What Search shows until something is typed. */
export function RecentSearches({ onChoose }: { onChoose(found: Found): void }): ReactNode {
  const { recent, forget } = useRecentSearches();
  if (!recent) return null;
  if (recent.length === 0)
    return (
      <EmptyState
        icon="search"
        title="Where to?"
        body="Look for a town anywhere in the world, or for a spot by its name."
      />
    );
  return (
    <Column>
      <ListGroup title="Recent">
        {recent.map((found) => (
          <ListRow
            key={keyOf(found)}
            icon="time"
            title={(found.spot ?? found.place).name}
            detail={found.spot ? CATEGORY_NAMES[found.spot.category] : found.place.detail}
            onPress={() => onChoose(found)}
          />
        ))}
      </ListGroup>
      <Button small kind="quiet" title="Clear recent searches" onPress={forget} />
    </Column>
  );
}
