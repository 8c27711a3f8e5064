import type { QueryKey } from '@tanstack/react-query';
import { actionKey } from '../data/use-action';
import { MY_CHECK_INS_KEY } from './use-recent-strains';

/** The reads that go stale when one of the member's check-ins is posted, edited or deleted. */
export function outdatedBy({ spotId }: { spotId: string }): QueryKey[] {
  const ofSpot = (['getSpot', 'listPhotos', 'hasVisited'] as const).map((name) =>
    actionKey(name, { spotId }),
  );
  const withPhotos = (['listMyPhotos', 'mySpots', 'listSpots', 'searchSpots'] as const).map((name) =>
    actionKey(name),
  );
  return [MY_CHECK_INS_KEY, ...withPhotos, ...ofSpot];
}
