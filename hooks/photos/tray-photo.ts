import { randomUUID } from 'expo-crypto';
import { captionForm, type PhotoSize, type UploadedPhoto } from '@/domain/photos/fields';
import { Refusal } from '@/domain/refusal';
import type { DraftFile, Rendition } from '@/services/photo-pipeline';

export interface TrayPhoto {
  /** Also the folder of its files on the device. */
  id: string;
  fileName: string;
  caption: string;
  status: 'preparing' | 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  previewUri: string | null;
  /** The picture as it was picked. Null until it has been prepared, like `rendition`. */
  original: { file: DraftFile; fingerprint: string } | null;
  rendition: Rendition | null;
  quarterTurns: number;
  /** The sizes of `rendition` that are in the media store. */
  urls: Partial<Record<PhotoSize, string>>;
  /** A post has been given these URLs. */
  offered: boolean;
}

export function newTrayPhoto(fileName: string): TrayPhoto {
  return {
    id: randomUUID(),
    fileName,
    caption: '',
    status: 'preparing',
    progress: 0,
    previewUri: null,
    original: null,
    rendition: null,
    quarterTurns: 0,
    urls: {},
    offered: false,
  };
}

export function isUnderWay({ status }: TrayPhoto): boolean {
  return status === 'preparing' || status === 'uploading';
}

export function captionError({ caption }: TrayPhoto): string | undefined {
  return captionForm.safeParse({ caption }).error?.issues[0]?.message;
}

/** The photo as a post takes it, or a refusal. */
export function asUploaded(photo: TrayPhoto): UploadedPhoto {
  const { rendition, caption } = photo;
  const { url, mediumUrl, thumbUrl } = photo.urls;
  if (!rendition || !url || !mediumUrl || !thumbUrl) throw new Refusal('upload-failed');
  if (captionError(photo)) throw new Refusal('caption-too-long');
  const { width, height } = rendition.url;
  return { url, mediumUrl, thumbUrl, thumbhash: rendition.thumbhash, width, height, caption };
}
