import { useEffect, useEffectEvent } from 'react';
import type { Pin } from '@/domain/map/pin';
import { isRefusal } from '@/domain/refusal';
import { useActionResult, useOutdate } from '../data/use-action';
import { showFailure, useToast } from '../feedback/toast';
import { useRecentSearches } from '../search/use-recent-searches';
import { MAP_TILES } from './use-markers';

/** A spot chosen on the map or in a list comes with its pin; one from a link has only its id. */
export interface Selection {
  spotId: string;
  pin?: Pin;
}

/** The latest that is known of the selected spot. `onLost` is called when there turns out to be nothing to show. */
export function useSelectedPin(selection: Selection | null, onLost: () => void): Pin | null {
  const outdate = useOutdate();
  const { data, error } = useActionResult(
    'getSpot',
    { spotId: selection?.spotId ?? '' },
    { enabled: selection !== null, keepCopy: true },
  );
  const { recent } = useRecentSearches();
  const searched = selection && recent?.find(({ spot }) => spot?.id === selection.spotId)?.spot;
  const pin = isRefusal(error, 'not-found') ? null : (data?.spot ?? selection?.pin ?? searched ?? null);

  const giveUp = useEffectEvent(() => {
    // Someone who has just deleted the spot is being told so already.
    if (!useToast.getState().toast) showFailure(error);
    outdate([MAP_TILES]);
    onLost();
  });
  const lost = selection !== null && error !== null && pin === null;
  useEffect(() => {
    if (lost) giveUp();
  }, [lost]);

  return pin;
}
