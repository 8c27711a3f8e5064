import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut as endSession,
} from 'firebase/auth';
import type { Credentials } from '@/domain/accounts/fields';
import { isRefusal, Refusal, type RefusalCode } from '@/domain/refusal';
import type { Connection } from './connection';
import { reach, TIME_LIMITS } from './reach';

/** What Apple returned, with the nonce whose hash it signed. */
export interface AppleProof {
  idToken: string;
  rawNonce: string;
  authorizationCode: string | null;
}

const REFUSALS: Record<string, RefusalCode> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/email-already-in-use': 'email-taken',
  'auth/account-exists-with-different-credential': 'email-taken',
  'auth/invalid-email': 'invalid-email',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-closed',
  'auth/network-request-failed': 'offline',
};

async function attempt<T>(request: () => Promise<T>): Promise<T> {
  try {
    return await reach(TIME_LIMITS.signIn, request);
  } catch (error) {
    const code = error instanceof FirebaseError ? REFUSALS[error.code] : undefined;
    throw code ? new Refusal(code) : error;
  }
}

export function watchSignIn({ auth }: Connection, listener: (userId: string | null) => void): () => void {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

export async function signIn({ auth }: Connection, { email, password }: Credentials): Promise<void> {
  await attempt(() => signInWithEmailAndPassword(auth, email, password));
}

export async function signUp({ auth }: Connection, { email, password }: Credentials): Promise<void> {
  await attempt(() => createUserWithEmailAndPassword(auth, email, password));
}

export async function signInWithApple(
  { auth }: Connection,
  { idToken, rawNonce }: AppleProof,
): Promise<void> {
  await attempt(() =>
    signInWithCredential(auth, new OAuthProvider('apple.com').credential({ idToken, rawNonce })),
  );
}

export async function sendVerificationMail({ auth: { currentUser } }: Connection): Promise<void> {
  if (!currentUser) throw new Refusal('signed-out');
  await attempt(() => sendEmailVerification(currentUser));
}

/** Succeeds for an unknown address too, so that the form tells nobody who is a member. */
export async function sendResetMail({ auth }: Connection, email: string): Promise<void> {
  try {
    await attempt(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!isRefusal(error, 'wrong-credentials')) throw error;
  }
}

export function signOut({ auth }: Connection): Promise<void> {
  return endSession(auth);
}
