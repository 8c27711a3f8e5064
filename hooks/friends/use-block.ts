import { useCaller } from '../data/use-action';
import { confirm } from '../feedback/confirm';
import { showFailure, showToast } from '../feedback/toast';

/** Asks, blocks, and says how it went. Resolves to whether the member is now blocked. */
export function useBlock(): (userId: string) => Promise<boolean> {
  const call = useCaller();
  return async (userId) => {
    const sure = await confirm({
      title: 'Block this member?',
      body: "You won't see each other anywhere, and any friendship ends. They aren't told.",
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!sure) return false;
    try {
      await call('blockUser', { userId });
      showToast({
        tone: 'success',
        title: 'Blocked',
        detail: 'You can undo this in Friends, under Blocked.',
      });
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
