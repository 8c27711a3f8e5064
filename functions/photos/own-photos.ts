import type { Photo } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import type { Call, Handler } from '../core/area';
import { followPhoto } from './follow-photo';

/** Replaces or deletes the caller's own photo, and says whether there was one. */
async function changeOwn(call: Call, id: string, change: (photo: Photo) => Photo | null): Promise<boolean> {
  const written = await call.commit(async (work, user) => {
    const ref = work.db.photos.doc(id);
    const before = await work.read(ref);
    if (!before || before.status === 'removed') return null;
    if (before.uploaderId !== user.id) throw new Refusal('not-allowed');

    const after = change(before);
    if (after) work.set(ref, after);
    else work.delete(ref);
    return { id, before, after };
  });
  // The trigger does this too, but later than the app reads the spot and the check-in again.
  if (written) await followPhoto(call, written);
  return written !== null;
}

export const captionPhoto: Handler<'captionPhoto'> = async (call, { photoId, caption }) => {
  const found = await changeOwn(call, photoId, (photo) => ({ ...photo, caption: caption || null }));
  if (!found) throw new Refusal('not-found');
};

export const deletePhoto: Handler<'deletePhoto'> = async (call, { photoId }) => {
  await changeOwn(call, photoId, () => null);
};
