import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Fix } from '@/domain/geo/point';
import type { UploadedPhoto } from '@/domain/photos/fields';
import { requireOnline } from '@/services/reach';
import { useFreshFix } from '../location/use-position';
import { useFormDraft } from '../photos/use-form-draft';
import { type PhotoTrayHandle, usePhotoTray } from '../photos/use-photo-tray';
import { useLeaveGuard } from '../use-leave-guard';

export interface PostDraft {
  tray: PhotoTrayHandle;
  /** Holds until every photo is uploaded, and then measures the position. */
  gather(): Promise<{ requestId: string; photos: UploadedPhoto[]; fix: Fix }>;
  /** Forgets the draft once it is posted, and lets the screen be left unasked. */
  finish(): void;
}

/** A check-in or a new spot in the making. It outlasts the app, and is dropped only when the member says so. */
export function usePostDraft<Values extends FieldValues>(
  draftKey: string,
  form: UseFormReturn<Values>,
  mostPhotos: number,
): PostDraft {
  const navigation = useNavigation();
  const tray = usePhotoTray(draftKey, mostPhotos);
  const draft = useFormDraft(draftKey, form);
  const freshFix = useFreshFix();
  const discarded = useRef(false);
  const unsaved = form.formState.isDirty || tray.count > 0;

  const release = useLeaveGuard(unsaved, () => {
    discarded.current = true;
    tray.discard();
    draft.clear();
  });

  // Changes that were undone leave a draft too, whose visibility would outlive a change of the member's default.
  const dropIfEmpty = useEffectEvent(() => !unsaved && draft.clear());
  useEffect(() => navigation.addListener('beforeRemove', () => dropIfEmpty()), [navigation]);

  return {
    tray,
    async gather() {
      requireOnline();
      const photos = await tray.whenUploaded();
      const fix = await freshFix();
      if (discarded.current) throw new Error('The draft was discarded while it was held');
      return { requestId: draft.requestId, photos, fix };
    },
    finish() {
      tray.clear();
      draft.clear();
      release();
    },
  };
}
