import type { Bookmark } from '@/domain/moderation/contract';
import { type Zone, ZONE_NAME_MAX } from '@/domain/zones/zone';
import { actionKey, useCaller } from '../data/use-action';
import { type Paged, usePaged } from '../data/use-paged';
import { MAP_TILES } from '../map/use-markers';
import { ZONE_CELLS } from '../map/use-zones';
import { useDebounced } from '../use-debounced';

/** Everything that a change of zones outdates. */
export const ZONE_KEYS = [
  [ZONE_CELLS],
  [MAP_TILES],
  ...(['listZones', 'listZoneImports', 'listModerationLog', 'getSpot'] as const).map((name) =>
    actionKey(name),
  ),
];

export function useZoneList(typed: string): Paged<Zone> {
  const call = useCaller();
  const search = useDebounced(typed.trim().slice(0, ZONE_NAME_MAX));
  return usePaged(actionKey('listZones', { search }), (cursor: Bookmark | null) =>
    call('listZones', { search, cursor }),
  );
}
