import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '@/contexts/adapters';
import { GRACE_DAYS } from '@/domain/privacy/contract';
import { askApple } from '@/services/apple';
import { revokeApple } from '@/services/apple-revocation';
import { confirmIdentity } from '@/services/auth';
import { iosBundleId } from '@/services/config';
import { useSignOut } from '../accounts/use-sign-in';
import { useCaller } from '../data/use-action';
import { showFailure, showToast } from '../feedback/toast';

/** Takes the account's password, or null for an Apple account. */
export function useDeleteAccount(): UseMutationResult<void, Error, { password: string } | null> {
  const { connection } = useAdapters();
  const signOut = useSignOut();
  const call = useCaller();
  return useMutation({
    async mutationFn(typed) {
      const proof = typed ?? (await askApple());
      if (!proof) return;
      await confirmIdentity(connection, proof);
      await call('deleteAccount', {});
      showToast({
        tone: 'info',
        title: 'Your account is being deleted',
        detail: `Sign in within ${GRACE_DAYS} days to restore it.`,
      });
      // Apple being down must not keep anyone from leaving.
      if ('authorizationCode' in proof)
        await revokeApple(connection, proof.authorizationCode ?? '', iosBundleId).catch(showFailure);
      signOut();
    },
  });
}
