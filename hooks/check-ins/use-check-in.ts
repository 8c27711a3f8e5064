import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ActionInput } from '@/domain/actions';
import type { CheckInOutcome } from '@/domain/check-ins/contract';
import { requireOnline } from '@/services/reach';
import { actionKey, useCaller, useOutdate } from '../data/use-action';
import { useFreshFix } from '../location/use-position';
import { MY_CHECK_INS_KEY } from './use-recent-strains';

export function useCheckIn(): UseMutationResult<CheckInOutcome, Error, Omit<ActionInput<'checkIn'>, 'fix'>> {
  const call = useCaller();
  const freshFix = useFreshFix();
  const outdate = useOutdate();
  return useMutation({
    async mutationFn(input) {
      requireOnline();
      return call('checkIn', { ...input, fix: await freshFix() });
    },
    onSuccess: (_outcome, { spotId }) => outdate(MY_CHECK_INS_KEY, actionKey('getSpot', { spotId })),
  });
}
