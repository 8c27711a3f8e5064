import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/contexts/adapters';
import { refreshSignIn, sendVerificationMail, type SignInDetails, signInDetails } from '@/services/auth';
import { showFailure, showToast } from '../feedback/toast';

/** Checked again whenever the app comes to the front, as it does after a link in a mail was opened. */
export function useSignInDetails(): SignInDetails {
  const { connection } = useAdapters();
  return useQuery({
    queryKey: ['signInDetails'],
    queryFn: () => refreshSignIn(connection),
    initialData: () => signInDetails(connection),
    staleTime: 0,
  }).data;
}

export function useSendVerification(): UseMutationResult<void, Error, void> {
  const { connection } = useAdapters();
  return useMutation<void>({
    mutationFn: () => sendVerificationMail(connection),
    onSuccess: () => showToast({ tone: 'success', title: 'Verification mail sent' }),
    onError: showFailure,
  });
}
