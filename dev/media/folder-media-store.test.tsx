import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { mediaPath } from '@/domain/photos/media-store';
import { describeMediaStore } from '@/test/support/media-store-contract';
import { deviceMediaStore } from './device-media-store';
import { ON_DEVICE } from './on-device';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

function deviceFile(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

describeMediaStore("A phone's document folder", () => ({
  store: deviceMediaStore,
  prefix: ON_DEVICE,
  userId: 'ada',
  deviceFile,
  read: (uri) => (new File(uri).exists ? new File(uri).bytes() : null),
}));

test('a stored URL follows the document folder when iOS moves it', async () => {
  const path = mediaPath('ada', randomUUID());
  const { url } = await deviceMediaStore.upload(
    { uri: deviceFile([1]), width: 1, height: 1 },
    path,
    jest.fn(),
  );
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents'));
  expect(deviceMediaStore.uriFor(url)).toBe(`file:///moved/Documents/media/${path}`);
});

test('a phone draws the seeded photos from the machine that served the app', () => {
  expect(deviceMediaStore.uriFor('http://127.0.0.1:9199/media/users/lena/a.jpg')).toBe(
    'http://192.0.2.7:9199/media/users/lena/a.jpg',
  );
});
