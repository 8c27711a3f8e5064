import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { askApple } from './apple';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));

test('Apple gets the hash of a fresh nonce, and Firebase the nonce itself', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  const [first, second] = [await askApple(), await askApple()];
  expect(signInAsync).toHaveBeenNthCalledWith(1, {
    nonce: createHash('sha256').update(first.rawNonce).digest('hex'),
  });
  expect(first.rawNonce).not.toBe(second.rawNonce);
});

test('cancelling is not a failure', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await askApple()).toBeNull();
});
