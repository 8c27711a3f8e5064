import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CheckInForm, CheckInOutcome } from '@/domain/check-ins/contract';
import { useCaller, useOutdate } from '../data/use-action';
import { outdatedBy } from './outdated-by';
import type { PostDraft } from './use-post-draft';

/** `onPosted` is called even if the screen has been left by then. */
export function useCheckIn(
  spotId: string,
  draft: PostDraft,
  onPosted: (outcome: CheckInOutcome) => void,
): UseMutationResult<CheckInOutcome, Error, CheckInForm> {
  const call = useCaller();
  const outdate = useOutdate();
  return useMutation({
    async mutationFn(details) {
      const { photos, ...proof } = await draft.gather();
      const outcome = await call('checkIn', { ...details, ...proof, spotId, photo: photos[0] });
      // An earlier try got through unanswered, and the member has chosen another audience since.
      if (outcome.visibility !== details.visibility)
        await call('editCheckIn', { ...details, checkInId: outcome.checkInId });
      return outcome;
    },
    onSuccess(outcome) {
      draft.finish();
      outdate(...outdatedBy({ spotId }));
      onPosted(outcome);
    },
  });
}
