import { useMemo } from 'react';
import { useMember } from '@/contexts/member';
import type { PhotoCursor } from '@/domain/photos/contract';
import type { CreditedPhoto, GalleryOrder, MyPhoto, Picture } from '@/domain/photos/photo';
import { isRefusal } from '@/domain/refusal';
import { actionKey, useCaller } from '../data/use-action';
import { type Paged, usePaged } from '../data/use-paged';

/** Votes move photos between pages, and a copy on the device may be older than a block. */
function useShowable<Item extends Picture>(paged: Paged<Item>): Paged<Item> {
  const { hiddenIds } = useMember().circle;
  const all = isRefusal(paged.error, 'not-found') ? undefined : paged.data;
  const data = useMemo(
    () =>
      all &&
      [...new Map(all.map((photo) => [photo.id, photo])).values()].filter(
        ({ uploaderId }) => !hiddenIds.includes(uploaderId),
      ),
    [all, hiddenIds],
  );
  return { ...paged, data };
}

export function useGallery(spotId: string, order: GalleryOrder): Paged<CreditedPhoto> {
  const call = useCaller();
  return useShowable(
    usePaged<CreditedPhoto, PhotoCursor>(
      actionKey('listPhotos', { spotId, order }),
      (after) => call('listPhotos', { spotId, order, after }),
      { keepCopy: true },
    ),
  );
}

export function useMyPhotos(): Paged<MyPhoto> {
  const call = useCaller();
  return useShowable(
    usePaged<MyPhoto, PhotoCursor>(actionKey('listMyPhotos'), (after) => call('listMyPhotos', { after }), {
      keepCopy: true,
    }),
  );
}
