import { Refusal } from '@/domain/refusal';
import type { Connection } from './connection';
import { reach, TIME_LIMITS } from './reach';

/**
 * Ends the app's link to an Apple ID, as the App Store requires when an account is deleted. The SDK's own
 * `revokeAccessToken` takes an access token, which a native Apple sign-in never yields.
 */
export async function revokeApple(
  { auth: { currentUser, config } }: Connection,
  authorizationCode: string,
  bundleId: string,
): Promise<void> {
  if (!currentUser) throw new Refusal('signed-out');
  const response = await reach(TIME_LIMITS.signIn, async () =>
    fetch(`${config.apiScheme}://${config.apiHost}/v2/accounts:revokeToken?key=${config.apiKey}`, {
      method: 'POST',
      // The bundle id tells Firebase that the code was issued to the app, not to a web service id.
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await currentUser.getIdToken(),
      }),
    }),
  );
  if (!response.ok) throw new Refusal('apple-not-revoked');
}
