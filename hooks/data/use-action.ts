import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '@/contexts/adapters';
import type { ActionInput, ActionName, ActionResult } from '@/domain/actions';
import { callAction } from '@/services/actions';
import type { Loaded } from './loaded';
import { type FetchOptions, useFetched } from './use-fetched';

type Caller = <Name extends ActionName>(name: Name, input: ActionInput<Name>) => Promise<ActionResult<Name>>;

interface ActionOptions<Name extends ActionName> extends Pick<
  UseMutationOptions<ActionResult<Name>, Error, ActionInput<Name>>,
  'onSuccess' | 'onError'
> {
  /** The reads that the action makes stale. */
  outdates?: QueryKey[];
}

/** The query key of a reading action. Without an input it matches every call of that action. */
export function actionKey<Name extends ActionName>(name: Name, input?: Partial<ActionInput<Name>>): QueryKey {
  return input ? [name, input] : [name];
}

export function useCaller(): Caller {
  const { connection } = useAdapters();
  return useCallback((name, input) => callAction(connection, name, input), [connection]);
}

/** Returns a function that has the reads under some keys fetched again. */
export function useOutdate(): (...keys: QueryKey[]) => void {
  const queries = useQueryClient();
  return useCallback(
    (...keys) => keys.forEach((queryKey) => void queries.invalidateQueries({ queryKey })),
    [queries],
  );
}

/** An action that reads. */
export function useActionResult<Name extends ActionName>(
  name: Name,
  input: ActionInput<Name>,
  options?: FetchOptions<ActionResult<Name>>,
): Loaded<ActionResult<Name>> {
  const call = useCaller();
  return useFetched(actionKey(name, input), () => call(name, input), options);
}

/** An action that writes. Show its `error` in place, or pass `onError: showFailure`. */
export function useAction<Name extends ActionName>(
  name: Name,
  { outdates = [], ...options }: ActionOptions<Name> = {},
): UseMutationResult<ActionResult<Name>, Error, ActionInput<Name>> {
  const call = useCaller();
  const outdate = useOutdate();
  // Also after a failure: the server may have acted and only its reply been lost.
  return useMutation({
    ...options,
    mutationFn: (input) => call(name, input),
    onSettled: () => outdate(...outdates),
  });
}
