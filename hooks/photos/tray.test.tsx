import { randomUUID } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import sharp from 'sharp';
import { PhotoTray } from '@/components/photos/photo-tray';
import { Button } from '@/components/ui/button';
import { filesOf } from '@/domain/photos/fields';
import { Refusal } from '@/domain/refusal';
import { callAction } from '@/services/actions';
import { Uploads } from '@/services/photo-uploads';
import { handDeviceTo } from '@/storage/member-storage';
import { renderAsMember } from '@/test/support/render';
import { forgetPhotos } from './open-trays';
import { Tray } from './tray';
import { useAvatarUpload } from './use-avatar-upload';
import { usePhotoTray } from './use-photo-tray';

jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/support/native-manipulator'));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('@/services/actions', () => ({ callAction: jest.fn() }));

let kept, media, uploads, key;

beforeEach(async () => {
  kept = new Map();
  media = {
    async upload({ uri, ...size }, url) {
      kept.set(url, Buffer.from(await new File(uri).bytes()));
      return { url, ...size };
    },
    remove: async (url) => void kept.delete(url),
  };
  uploads = new Uploads('ada', media, {});
  key = randomUUID();
  jest.spyOn(Image, 'generateThumbhashAsync').mockResolvedValue('1QcSHQRnh493V4dIh4eXh1h4kJUI');
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await handDeviceTo('ada');
});

async function picked(background = 'red') {
  const file = new File(Paths.cache, 'ImagePicker', `${randomUUID()}.png`);
  file.create({ intermediates: true });
  file.write(
    new Uint8Array(
      await sharp({ create: { width: 480, height: 60, channels: 4, background } })
        .png()
        .toBuffer(),
    ),
  );
  return { canceled: false, assets: [{ uri: file.uri, mimeType: 'image/png' }] };
}

async function trayWith(result) {
  const tray = new Tray(uploads, key, 5);
  picker.launchImageLibraryAsync.mockResolvedValue(result);
  await tray.pick('library');
  await waitFor(() => expect(tray.store.getState().photos).toMatchObject([{ status: 'uploaded' }]));
  return tray;
}

test("transparency ends up on white, the encoder's own EXIF is dropped, and the picker's copy is deleted", async () => {
  const result = await picked('#00000000');
  const [photo] = await (await trayWith(result)).whenUploaded();
  const stored = filesOf(photo).map((url) => sharp(kept.get(url)));
  const headers = await Promise.all(stored.map((image) => image.metadata()));
  expect(headers.map(({ width, exif }) => [width, exif])).toEqual(
    [480, 480, 400].map((width) => [width, undefined]),
  );
  expect([...(await stored[0].raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
  expect(new File(result.assets[0].uri).exists).toBe(false);
});

test('a photo taken while the system had ended the app is collected afterwards', async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  const ended = await trayWith(await picked());
  void ended.pick('camera');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  picker.getPendingResultAsync.mockResolvedValue(await picked('blue'));
  const { store } = new Tray(uploads, key, 5);
  await waitFor(
    () => expect(store.getState().photos).toMatchObject([{ status: 'uploaded' }, { status: 'uploaded' }]),
    { timeout: 30_000 },
  );
  expect(kept.size).toBe(6);
});

test('uploads discarded offline are reported to the server later, once', async () => {
  const tray = await trayWith(await picked());
  onlineManager.setOnline(false);
  callAction.mockRejectedValue(new Refusal('offline'));
  await tray.empty('discarded');

  onlineManager.setOnline(true);
  callAction.mockReset().mockResolvedValue(null);
  await uploads.reportUnwanted();
  await uploads.reportUnwanted();
  expect(callAction.mock.calls).toEqual([[{}, 'discardUploads', { urls: [...kept.keys()] }]]);
});

test('a post that is discarded while it is held does not go out', async () => {
  const tray = await trayWith(await picked());
  const turning = tray.rotate(tray.store.getState().photos[0].id);
  const held = tray.whenUploaded().catch(({ code }) => code);
  await Promise.all([tray.empty('discarded'), turning]);
  expect([await held, kept.size]).toEqual(['upload-failed', 0]);
});

test('signing out clears the photos seen and the files of drafts', async () => {
  const cleared = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  await trayWith(await picked());
  await forgetPhotos();
  expect(cleared).toHaveBeenCalled();
  expect(new Directory(Paths.document).list()).toEqual([]);
});

function Form() {
  return <PhotoTray label="Photos" tray={usePhotoTray(key, 5)} />;
}

test('a denied camera offers the settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  renderAsMember(<Form />, { adapters: { media } });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Take a photo' })));
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('a build without a media store says so', async () => {
  renderAsMember(<Form />);
  expect(await screen.findByText(/Photos are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('an avatar taken while the system had ended the app is uploaded when its form opens again', async () => {
  const onUploaded = jest.fn();
  function AvatarForm() {
    const { pick } = useAvatarUpload('ada', null, onUploaded);
    return <Button title="Camera" onPress={() => pick('camera')} />;
  }
  picker.launchCameraAsync.mockReset().mockReturnValue(new Promise(() => undefined));
  picker.getPendingResultAsync.mockReset().mockResolvedValue(await picked());
  const ended = renderAsMember(<AvatarForm />, { adapters: { media } });
  await act(async () => fireEvent.press(screen.getByText('Camera')));
  expect(picker.getPendingResultAsync).not.toHaveBeenCalled();
  ended.unmount();

  renderAsMember(<AvatarForm />, { adapters: { media } });
  await waitFor(() => expect(onUploaded).toHaveBeenCalled(), { timeout: 30_000 });
  expect(onUploaded.mock.calls).toEqual([[...kept.keys()]]);
});
