import { File, Paths } from 'expo-file-system';
import type { MediaStore } from '@/domain/photos/media-store';
import { ON_DEVICE } from './on-device';

function fileAt(url: string): File {
  return new File(Paths.document, 'media', url.slice(ON_DEVICE.length));
}

/** Keeps photos in the app's document folder, where only this phone sees them. */
export const folderMediaStore: Required<MediaStore> = {
  async upload({ uri, width, height }, path, onProgress) {
    const url = ON_DEVICE + path;
    const copy = fileAt(url);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(copy, { overwrite: true });
    onProgress(1);
    return { url, width, height };
  },
  async remove(url) {
    if (url.startsWith(ON_DEVICE) && fileAt(url).exists) fileAt(url).delete();
  },
  uriFor: (url) => (url.startsWith(ON_DEVICE) ? fileAt(url).uri : url),
};
