import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { readDoc } from '@/services/firestore';
import type { Loaded } from '../data/loaded';
import { useFetched } from '../data/use-fetched';

type ReadCell<Cell> = (id: string) => Promise<Cell | null>;

export interface FromCells<T> extends Loaded<T> {
  /** False when some cells could not be read and the device has no copy of them. */
  complete: boolean;
}

export function cellKey(collection: string, id: string): QueryKey {
  return [collection, 'cell', id];
}

/** For a screen that stays mounted: whenever it is returned to, reads again what has grown stale. */
export function useFreshCellsOnFocus(): void {
  const { queries } = useMember().cache;
  useFocusEffect(
    useCallback(
      () =>
        void queries.refetchQueries(
          { type: 'active', stale: true, predicate: ({ queryKey }) => queryKey[1] === 'fresh' },
          { cancelRefetch: false },
        ),
      [queries],
    ),
  );
}

/**
 * Something worked out from documents that are filed by geohash: `load` says which to read. Copies on the
 * device paint first and stand in when offline. Outdate `[collection]` to read the cells afresh. Offline,
 * `standIn` can make up for a cell without a copy from those with one.
 */
export function useFromCells<Cell, T>(
  collection: string,
  subject: QueryKey | null,
  load: (read: ReadCell<Cell>) => Promise<T>,
  standIn?: (id: string, others: (Cell | null)[]) => Cell | null,
): FromCells<T> {
  const { connection } = useAdapters();
  const { queries, copies } = useMember().cache;
  const options = { enabled: subject !== null, gcTime: 0 };

  const fetchCell: ReadCell<Cell> = (id) =>
    queries.fetchQuery({
      queryKey: cellKey(collection, id),
      async queryFn() {
        const cell = await readDoc<Cell>(connection, `${collection}/${id}`);
        void copies.setItem(`${collection}/${id}`, JSON.stringify(cell));
        return cell;
      },
    });

  const fresh = useFetched([collection, 'fresh', subject], () => load(fetchCell), options);

  async function allCopies(): Promise<(Cell | null)[]> {
    const own = (await copies.entries()).filter(([key]) => key.startsWith(`${collection}/`));
    return own.map(([, copy]) => JSON.parse(copy || 'null') as Cell | null);
  }

  async function loadCopies(): Promise<{ value: T; complete: boolean; subject: string }> {
    let complete = true;
    let others: Promise<(Cell | null)[]> | undefined;
    const value = await load(async (id) => {
      const copy = await copies.getItem(`${collection}/${id}`);
      complete &&= copy !== null;
      if (copy === null && standIn && fresh.offline) return standIn(id, await (others ??= allCopies()));
      return JSON.parse(copy ?? 'null') as Cell | null;
    });
    return { value, complete, subject: JSON.stringify(subject) };
  }

  // Worked out again once fresh cells are in, so that it holds the picture still during the next move.
  const { data: copied } = useFetched(
    [collection, 'copied', subject, fresh.data !== undefined, fresh.offline],
    loadCopies,
    {
      ...options,
      placeholderData: keepPreviousData,
    },
  );

  if (subject === null) return { ...fresh, data: undefined, complete: false };
  if (fresh.data !== undefined) return { ...fresh, complete: true };
  return {
    ...fresh,
    data: copied?.value,
    complete: copied?.complete === true && copied.subject === JSON.stringify(subject),
  };
}
