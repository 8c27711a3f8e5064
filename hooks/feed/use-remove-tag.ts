import { actionKey, useAction } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure, showToast } from '../feedback/toast';

export function useRemoveTag(): (checkInId: string) => Promise<void> {
  const { mutate } = useAction('removeTag', {
    outdates: [actionKey('listPosts'), actionKey('getPost')],
    onSuccess: () => showToast({ tone: 'success', title: 'Tag removed' }),
    onError: showFailure,
  });
  return async (checkInId) => {
    const sure = await confirm({
      title: 'Remove your tag?',
      body: 'This check-in will no longer show that you were there.',
      confirmLabel: 'Remove tag',
    });
    if (sure) mutate({ checkInId });
  };
}
