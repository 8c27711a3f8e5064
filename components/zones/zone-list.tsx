import type { ReactNode } from 'react';
import { useZoneList } from '@/hooks/zones/use-zone-list';
import { ConsoleList } from '../moderation/console-list';
import { EmptyState } from '../ui/empty-state';
import { ZoneRow } from './zone-row';

export function ZoneList({ search }: { search: string }): ReactNode {
  const empty = search.trim() ? (
    <EmptyState
      icon="search"
      title="No zone has that name"
      body="Try part of the name, or look for it on the map."
    />
  ) : (
    <EmptyState icon="map" title="No zones yet" body="Draw one around a school, playground or sports site." />
  );
  return (
    <ConsoleList list={useZoneList(search)} empty={empty}>
      {(zone) => <ZoneRow zone={zone} />}
    </ConsoleList>
  );
}
