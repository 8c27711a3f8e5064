import { getForegroundPermissionsAsync } from 'expo-location';
import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  ['unasked', { status: 'undetermined', canAskAgain: true }],
  ['unasked', { status: 'denied', canAskAgain: true, android: { accuracy: 'none' } }],
  ['denied', { status: 'denied', canAskAgain: false, android: { accuracy: 'none' } }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }],
  ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }],
  ['precise', { status: 'granted', ios: { accuracy: 'full' } }],
])('access is %s when the system answers %j', async (access, answer) => {
  getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await deviceLocation.access()).toBe(access);
});
