import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { LOOPBACK, PROJECT_ID } from '@/dev/ports';
import { PORTS } from '@/dev/server/environment';
import { callAction } from '@/services/actions';
import { sendResetMail, signIn, signInWithApple, signOut, signUp } from '@/services/auth';
import { outcomeOf } from '../support/world';

// The app's own services, over the wire to the Auth and Functions emulators.
const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
const connection = { auth: getAuth(app), functions: getFunctions(app) };
connectAuthEmulator(connection.auth, `http://${LOOPBACK}:${PORTS.auth}`, { disableWarnings: true });
connectFunctionsEmulator(connection.functions, LOOPBACK, PORTS.functions);

afterEach(() => signOut(connection));
afterAll(() => deleteApp(app));

test("Apple's proof becomes a Firebase sign-in that can set up a profile", async () => {
  await signInWithApple(connection, {
    idToken: JSON.stringify({ sub: randomUUID() }),
    rawNonce: randomUUID(),
  });
  expect(connection.auth.currentUser.providerData).toMatchObject([{ providerId: 'apple.com' }]);
  expect(await callAction(connection, 'checkHandle', { handle: 'nobody_yet' })).toEqual({ available: true });
});

test('refusals reach the app with their codes', async () => {
  expect(await outcomeOf(callAction(connection, 'getSpot', { spotId: 'a' }))).toBe('signed-out');
  await signUp(connection, { email: `${randomUUID()}@example.test`, password: 'long enough' });
  expect(await outcomeOf(callAction(connection, 'getSpot', { spotId: 'a' }))).toBe('no-profile');
  expect(await outcomeOf(callAction(connection, 'noSuchAction', {}))).toBe('invalid-input');
  await expect(callAction(connection, 'getSpot', { spotId: 'a/b' })).rejects.toMatchObject({
    code: 'invalid-input',
    facts: { fields: ['spotId'] },
  });
});

test('signing in and resetting a password do not tell whether an address has an account', async () => {
  const email = `${randomUUID()}@example.test`;
  expect(await outcomeOf(signIn(connection, { email, password: 'anything' }))).toBe('wrong-credentials');
  expect(await outcomeOf(sendResetMail(connection, email))).toBe('ok');
});
