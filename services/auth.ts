import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  type OAuthCredential,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut as endSession,
  type User,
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

function appleCredential({ idToken, rawNonce }: AppleProof): OAuthCredential {
  return new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

export async function signInWithApple({ auth }: Connection, proof: AppleProof): Promise<void> {
  await attempt(() => signInWithCredential(auth, appleCredential(proof)));
}

function signedInUser({ auth: { currentUser } }: Connection): User {
  if (!currentUser) throw new Refusal('signed-out');
  return currentUser;
}

/** A fresh sign-in as the same person, which deleting an account demands. */
export async function confirmIdentity(
  connection: Connection,
  proof: AppleProof | { password: string },
): Promise<void> {
  const user = signedInUser(connection);
  const credential =
    'password' in proof
      ? EmailAuthProvider.credential(user.email ?? '', proof.password)
      : appleCredential(proof);
  await attempt(() => reauthenticateWithCredential(user, credential));
}

export interface SignInDetails {
  /** Null for an Apple account. */
  email: string | null;
  verified: boolean;
}

export function signInDetails(connection: Connection): SignInDetails {
  const { email, emailVerified, providerData } = signedInUser(connection);
  return {
    email: providerData.some(({ providerId }) => providerId === 'apple.com') ? null : email,
    verified: emailVerified,
  };
}

export async function refreshSignIn(connection: Connection): Promise<SignInDetails> {
  await attempt(() => signedInUser(connection).reload());
  return signInDetails(connection);
}

export async function sendVerificationMail(connection: Connection): Promise<void> {
  await attempt(() => sendEmailVerification(signedInUser(connection)));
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
