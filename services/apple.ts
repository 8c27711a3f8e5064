import { signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Refusal } from '@/domain/refusal';
import type { AppleProof } from './auth';

/** Shows Apple's sheet, asking for neither name nor e-mail. Null if the person cancels. */
export async function askApple(): Promise<AppleProof | null> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await signInAsync({ nonce });
    if (!identityToken) throw new Refusal('unexpected');
    return { idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
