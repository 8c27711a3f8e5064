import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { type MemberStorage, memberStorage } from '@/storage/member-storage';
import { showFailure } from '../feedback/toast';
import type { TrayPhoto } from './tray-photo';

/** The part of a tray that outlasts the app being closed. */
interface Draft {
  photos: TrayPhoto[];
  /** A UUID that changes whenever the member changes the tray. */
  revision: string;
  /** The camera or the library is open. */
  picking: boolean;
}

export interface TrayState extends Draft {
  /** Why files of the last pick were left out. */
  problems: string[];
  cameraDenied: boolean;
}

export function trayDrafts(userId: string): MemberStorage {
  return memberStorage(userId, 'photo-trays');
}

/** Null when there is nothing to keep. */
function serialise({ photos, revision, picking }: TrayState): string | null {
  const prepared = photos
    .filter(({ rendition }) => rendition)
    .map((photo): TrayPhoto => ({ ...photo, status: 'uploading', progress: 0, previewUri: null }));
  return prepared.length > 0 || picking
    ? JSON.stringify({ photos: prepared, revision, picking } satisfies Draft)
    : null;
}

/** A tray's state, which is saved as it changes. `restored` settles once an earlier draft is back in it. */
export function openTrayDraft(
  userId: string,
  key: string,
): { store: StoreApi<TrayState>; restored: Promise<void> } {
  const storage = trayDrafts(userId);
  const store = createStore<TrayState>(() => ({
    photos: [],
    revision: randomUUID(),
    picking: false,
    problems: [],
    cameraDenied: false,
  }));

  store.subscribe((state, earlier) => {
    const draft = serialise(state);
    if (draft !== serialise(earlier))
      (draft ? storage.setItem(key, draft) : storage.removeItem(key)).catch(showFailure);
  });
  const restored = storage.getItem(key).then((saved) => {
    if (saved) store.setState(JSON.parse(saved) as Draft);
  });
  return { store, restored };
}
