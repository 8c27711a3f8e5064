import { MINUTE } from '@/domain/time';
import { stayRegistered } from './push';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failed registration is tried again, and sign-out undoes the one that succeeded', async () => {
  const unregister = jest.fn();
  const register = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue(unregister);
  const signOut = stayRegistered({ register }, 'ada');
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect([register.mock.calls, unregister.mock.calls]).toEqual([[['ada'], ['ada']], []]);
  signOut();
  expect(unregister).toHaveBeenCalledTimes(1);
});

test('a registration that succeeds after sign-out is undone at once', async () => {
  const unregister = jest.fn();
  stayRegistered({ register: async () => unregister }, 'ada')();
  await jest.advanceTimersByTimeAsync(0);
  expect(unregister).toHaveBeenCalledTimes(1);
});

test('nothing is tried again after sign-out', async () => {
  const register = jest.fn().mockRejectedValue(new Error('offline'));
  stayRegistered({ register }, 'ada')();
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(register).toHaveBeenCalledTimes(1);
});
