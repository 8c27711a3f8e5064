import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PhotoSource } from '@/domain/photos/picked';
import { deleteDraftFolder, draftFileUri } from '@/services/photo-files';
import { collectPendingPhotos, pickPhotos } from '@/services/photo-picker';
import { type DraftFile, prepareAvatar, whyUnprepared } from '@/services/photo-pipeline';
import { memberStorage } from '@/storage/member-storage';
import { showFailure } from '../feedback/toast';
import { useUploads } from './use-uploads';

type Stage =
  | { is: 'idle' | 'denied' }
  | { is: 'busy'; progress: number; previewUri?: string }
  | { is: 'failed'; problem: string; retry?(): void };

interface AvatarUpload {
  stage: Stage;
  pick(source: PhotoSource): void;
  cancel(): void;
}

const IDLE: Stage = { is: 'idle' };

/** Picks, crops and uploads an avatar. `value` is the one that the form holds. */
export function useAvatarUpload(
  userId: string,
  value: string | null | undefined,
  onUploaded: (url: string) => void,
): AvatarUpload {
  const uploads = useUploads(userId);
  const notes = memberStorage(userId, 'avatar');
  const [folder] = useState(randomUUID);
  const [stage, setStage] = useState<Stage>(IDLE);
  const sending = useRef<AbortController>(null);
  const [sentUrl, setSentUrl] = useState<string>();

  useEffect(
    () => () => {
      sending.current?.abort();
      deleteDraftFolder(folder).catch(showFailure);
    },
    [folder],
  );

  // Once it is replaced or the form is left, the server removes the upload unless the profile was saved with it.
  const chosenUpload = sentUrl === value ? sentUrl : undefined;
  useEffect(
    () => () => {
      if (chosenUpload) uploads.removeUnlessPosted([chosenUpload]).catch(showFailure);
    },
    [uploads, chosenUpload],
  );

  async function send(file: DraftFile, name: string, cancelled: AbortSignal): Promise<void> {
    if (cancelled.aborted) return;
    try {
      const previewUri = await draftFileUri(folder, file.name);
      const onProgress = (progress: number): void => setStage({ is: 'busy', progress, previewUri });
      onProgress(0);
      const url = await uploads.send(file, onProgress, cancelled);
      setSentUrl(url);
      onUploaded(url);
      setStage(IDLE);
    } catch {
      if (!cancelled.aborted)
        setStage({
          is: 'failed',
          problem: `${name} didn't upload.`,
          retry: () => void send(file, name, cancelled),
        });
    }
  }

  async function pick(source: PhotoSource): Promise<void> {
    const noted = notes.setItem('picking', 'yes');
    await receive(pickPhotos({ source, most: 1, square: true }).finally(() => noted));
  }

  async function receive(picking: ReturnType<typeof pickPhotos>): Promise<void> {
    const picked = await picking.finally(() => notes.removeItem('picking'));
    if (picked === 'denied') return setStage({ is: 'denied' });
    const [file] = picked;
    if (!file) return;

    sending.current = new AbortController();
    const { signal } = sending.current;
    setStage({ is: 'busy', progress: 0 });
    await prepareAvatar(file, folder).then(
      (square) => send(square, file.name, signal),
      (error: unknown) => setStage({ is: 'failed', problem: whyUnprepared(file.name, error) }),
    );
  }

  // Android may end the app while the camera is open.
  const resume = useEffectEvent(() => receive(collectPendingPhotos()));
  const wasPicking = useEffectEvent(() => notes.getItem('picking'));
  useEffect(() => {
    wasPicking()
      .then((noted) => (noted ? resume() : undefined))
      .catch(showFailure);
  }, []);

  return {
    stage,
    pick: (source) => void pick(source).catch(showFailure),
    cancel() {
      sending.current?.abort();
      setStage(IDLE);
    },
  };
}
