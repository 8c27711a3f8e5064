import type { Area } from '../core/area';
import { addPhotos, hasVisited } from './add-photos';
import { discardUploads, emptyTrash } from './discard-media';
import { followPhoto } from './follow-photo';
import { listMyPhotos, listPhotos } from './gallery';
import { captionPhoto, deletePhoto } from './own-photos';
import { votePhoto } from './votes';

export const photos: Area = {
  actions: {
    addPhotos,
    captionPhoto,
    deletePhoto,
    discardUploads,
    hasVisited,
    listMyPhotos,
    listPhotos,
    votePhoto,
  },
  triggers: { photos: followPhoto },
  sweeps: { frequent: emptyTrash },
};
