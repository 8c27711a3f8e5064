import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { stateOf } from '@/domain/store/purchase';
import { inStoreOrder, type Offer } from '@/domain/store/shelves';
import { HOUR } from '@/domain/time';
import { readOwnedIds, readStoreItems } from '@/services/store';
import type { Loaded } from '../data/loaded';
import { useOutdate } from '../data/use-action';
import { useFetched } from '../data/use-fetched';

export const ITEMS_KEY = ['storeItems'];
export const OWNED_KEY = ['ownedItems'];

/** What is on sale and what the member owns. A retired item is left out unless it is theirs or is `alsoId`. */
export function useOffers(alsoId?: string): Loaded<Offer[]> {
  const { connection } = useAdapters();
  const { me } = useMember();
  const outdate = useOutdate();
  const items = useFetched(ITEMS_KEY, () => readStoreItems(connection), { keepCopy: true, staleTime: HOUR });
  const owned = useFetched(OWNED_KEY, () => readOwnedIds(connection, me.id), {
    keepCopy: true,
    staleTime: Infinity,
  });

  // The live account counts a purchase that was made on another device, or whose reply was lost.
  const missedOne = useIsMutating() === 0 && owned.data !== undefined && owned.data.length < me.stats.items;
  useEffect(() => {
    if (missedOne) outdate(OWNED_KEY);
  }, [missedOne, me.stats.items, outdate]);

  const [stock, ownedIds] = [items.data, owned.data];
  return {
    data: useMemo(
      () =>
        ownedIds &&
        stock
          ?.map((item) => ({ item, state: stateOf(item, me, ownedIds) }))
          .filter(({ item, state }) => state !== 'item-retired' || item.id === alsoId)
          .sort(inStoreOrder),
      [stock, ownedIds, me, alsoId],
    ),
    error: items.error ?? owned.error,
    offline: items.offline || owned.offline,
    retry: () => outdate(ITEMS_KEY, OWNED_KEY),
  };
}
