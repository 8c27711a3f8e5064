import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/adapters';
import type { Credentials } from '@/domain/accounts/fields';
import { askApple } from '@/services/apple';
import {
  sendResetMail,
  sendVerificationMail,
  signIn,
  signInWithApple,
  signOut,
  signUp,
  watchSignIn,
} from '@/services/auth';
import { Uploads } from '@/services/photo-uploads';
import { handDeviceTo, lastHolder } from '@/storage/member-storage';
import { showFailure, showToast } from '../feedback/toast';
import { useMapFilters } from '../map/use-map-filters';
import { discardPhotoDrafts, forgetPhotos } from '../photos/open-trays';
import { useAgeGate } from './use-age-gate';

type Entry = { by: 'signIn' | 'signUp'; credentials: Credentials } | { by: 'apple' };

const PATIENCE_MS = 1500;

/** Who is signed in: undefined until that is known, then an id or null. */
export function useSignedInId(): string | null | undefined {
  const { connection } = useAdapters();
  const [userId, setUserId] = useState<string | null>();
  useEffect(
    () =>
      watchSignIn(connection, (id) => {
        handDeviceTo(id).catch(showFailure);
        if (id === null) {
          useAgeGate.setState({ birthDate: null });
          useMapFilters.setState(useMapFilters.getInitialState());
          forgetPhotos().catch(showFailure);
        }
        setUserId(id);
      }),
    [connection],
  );

  // Firebase checks a stored sign-in before it reports it, which on a dead signal takes up to a minute.
  useEffect(() => {
    const assume = (id?: string): void => setUserId((known) => (known === undefined ? id : known));
    const timer = setTimeout(() => lastHolder().then(assume, showFailure), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return userId;
}

export function useEnter(): UseMutationResult<void, Error, Entry> {
  const { connection } = useAdapters();
  return useMutation({
    async mutationFn(entry) {
      if (entry.by === 'apple') {
        const proof = await askApple();
        if (proof) await signInWithApple(connection, proof);
      } else if (entry.by === 'signIn') {
        await signIn(connection, entry.credentials);
      } else {
        await signUp(connection, entry.credentials);
        sendVerificationMail(connection).catch(() =>
          showToast({
            tone: 'info',
            title: "The verification mail wasn't sent",
            detail: 'You can send it again from Settings.',
          }),
        );
      }
    },
  });
}

export function useResetPassword(): UseMutationResult<void, Error, string> {
  const { connection } = useAdapters();
  return useMutation({ mutationFn: (email) => sendResetMail(connection, email) });
}

export function useSignOut(): () => void {
  const { connection, media } = useAdapters();
  return () => {
    const userId = connection.auth.currentUser?.uid;
    Promise.allSettled([userId && discardPhotoDrafts(new Uploads(userId, media, connection))])
      .then(() => signOut(connection))
      .catch(showFailure);
  };
}
