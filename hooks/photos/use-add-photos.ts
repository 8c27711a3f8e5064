import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { ActionResult } from '@/domain/actions';
import { isRefusal } from '@/domain/refusal';
import { useCaller, useOutdate } from '../data/use-action';
import { useFreshFix } from '../location/use-position';
import { isUnderWay } from './tray-photo';
import { PHOTO_READS } from './use-photo-actions';
import type { PhotoTrayHandle } from './use-photo-tray';

/** Posts a tray to a spot. The position leaves the device only if the member has never been there before. */
export function useAddPhotos(
  spotId: string,
  tray: PhotoTrayHandle,
): UseMutationResult<ActionResult<'addPhotos'>, Error, void> {
  const call = useCaller();
  const freshFix = useFreshFix();
  const outdate = useOutdate();
  const add = useMutation({
    async mutationFn() {
      const photos = await tray.whenUploaded();
      const post = { spotId, photos, requestId: tray.controls.store.getState().revision };
      return call('addPhotos', post).catch(async (error: unknown) => {
        if (!isRefusal(error, 'not-visited')) throw error;
        return call('addPhotos', { ...post, fix: await freshFix() });
      });
    },
    onSettled: () => outdate(...PHOTO_READS),
  });

  // A refusal was about the photos as they were then.
  const dropRefusal = useEffectEvent(() => add.isError && add.reset());
  useEffect(
    () =>
      tray.controls.store.subscribe(({ photos, revision }, earlier) => {
        if (revision !== earlier.revision || photos.some(isUnderWay)) dropRefusal();
      }),
    [tray.controls],
  );
  return add;
}
