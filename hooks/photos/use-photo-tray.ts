import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useMember } from '@/contexts/member';
import type { UploadedPhoto } from '@/domain/photos/fields';
import { useIsOnline } from '../data/loaded';
import { showFailure } from '../feedback/toast';
import { trayFor } from './open-trays';
import type { Tray } from './tray';
import { isUnderWay } from './tray-photo';
import { useUploads } from './use-uploads';

export interface PhotoTrayHandle {
  count: number;
  most: number;
  /** A photo is still being prepared or uploaded. */
  busy: boolean;
  /** Holds until every upload has ended, and rejects with a Refusal if one failed. */
  whenUploaded(): Promise<UploadedPhoto[]>;
  /** Empties the tray and removes its uploads. */
  discard(): void;
  /** Empties the tray after posting. */
  clear(): void;
  controls: Tray;
}

/** The photos of the post that `draftKey` names. They are still there after the app was closed. */
export function usePhotoTray(draftKey: string, most: number): PhotoTrayHandle {
  const uploads = useUploads(useMember().me.id);
  const tray = useMemo(() => trayFor(uploads, draftKey, most), [uploads, draftKey, most]);
  const count = useStore(tray.store, ({ photos }) => photos.length);
  const busy = useStore(tray.store, ({ photos }) => photos.some(isUnderWay));
  const online = useIsOnline();
  useEffect(() => {
    if (online) tray.retryFailed();
  }, [tray, online]);

  return {
    count,
    most,
    busy,
    whenUploaded: () => tray.whenUploaded(),
    discard: () => void tray.empty('discarded').catch(showFailure),
    clear: () => void tray.empty('posted').catch(showFailure),
    controls: tray,
  };
}
