import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/contexts/adapters';
import { handle } from '@/domain/accounts/fields';
import type { ActionInput } from '@/domain/actions';
import { isRefusal } from '@/domain/refusal';
import { actionKey, useCaller } from '../data/use-action';
import { useDebounced } from '../use-debounced';
import { useAgeGate, utcOffsetAt } from './use-age-gate';
import { useSignOut } from './use-sign-in';

/** Whether a handle is free; undefined while it is being typed, invalid or unchecked. */
export function useHandleIsFree(typed: string): boolean | undefined {
  const call = useCaller();
  const settled = useDebounced(typed);
  const { data } = useQuery({
    queryKey: actionKey('checkHandle', { handle: settled }),
    queryFn: () => call('checkHandle', { handle: settled }),
    enabled: handle.safeParse(settled).success,
  });
  return typed === settled ? data?.available : undefined;
}

export function useCreateProfile(): UseMutationResult<null, Error, ActionInput<'createProfile'>> {
  const { clock } = useAdapters();
  const call = useCaller();
  const signOut = useSignOut();
  return useMutation({
    mutationFn: (input) => call('createProfile', { ...input, utcOffsetMinutes: utcOffsetAt(clock.now()) }),
    onError(error) {
      if (!isRefusal(error, 'underage')) return;
      useAgeGate.setState({ turnedAway: true });
      signOut();
    },
  });
}
