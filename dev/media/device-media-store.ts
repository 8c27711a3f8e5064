import type { MediaStore } from '@/domain/photos/media-store';
import { folderMediaStore } from './folder-media-store';
import { fromThisDevice } from './from-this-device';

export const deviceMediaStore: MediaStore = {
  ...folderMediaStore,
  uriFor: (url) => fromThisDevice(folderMediaStore.uriFor(url)),
};
