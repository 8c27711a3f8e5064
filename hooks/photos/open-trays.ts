import { Image } from 'expo-image';
import pTimeout from 'p-timeout';
import { MOST_PHOTOS_A_POST } from '@/domain/photos/fields';
import { deleteAllPhotoFiles } from '@/services/photo-files';
import type { Uploads } from '@/services/photo-uploads';
import { Tray } from './tray';
import { trayDrafts } from './tray-draft';

const SIGN_OUT_WAIT = 3000;

const trays = new Map<string, Tray>();

export function trayFor(uploads: Uploads, draftKey: string, most: number): Tray {
  const key = `${uploads.userId}/${draftKey}`;
  const tray = trays.get(key) ?? new Tray(uploads, draftKey, most);
  trays.set(key, tray);
  return tray;
}

/** Just before signing out, while the media store still knows the member. It never holds that up for long. */
export async function discardPhotoDrafts(uploads: Uploads): Promise<void> {
  const drafts = await trayDrafts(uploads.userId).entries();
  const discards = drafts.map(([key]) => trayFor(uploads, key, MOST_PHOTOS_A_POST).empty('discarded'));
  await pTimeout(Promise.allSettled(discards), { milliseconds: SIGN_OUT_WAIT, message: false });
}

/** Once nobody is signed in: the photos seen and the files of drafts leave the device. */
export async function forgetPhotos(): Promise<void> {
  for (const tray of trays.values()) void Promise.allSettled([tray.empty('discarded')]);
  trays.clear();
  await Promise.all([deleteAllPhotoFiles(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}
