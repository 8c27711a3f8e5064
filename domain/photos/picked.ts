export type PhotoSource = 'camera' | 'library';

export interface PickRequest {
  source: PhotoSource;
  most: number;
  /** Offers the system's square crop, where there is one. */
  square?: boolean;
}

/** A file as the camera or the library handed it over. */
export interface PickedFile {
  uri: string;
  name: string;
  bytes: number;
  /** What the system calls it. Only decoding tells for sure. */
  mimeType: string;
}

/** No files means that the member backed out. */
export type PickOutcome = PickedFile[] | 'denied';

const MEGABYTE = 1024 * 1024;
const MOST_MEGABYTES = 10;

/** Why a file is not worth decoding, if anything. */
export function whyUnfit({ name, bytes, mimeType }: PickedFile): string | null {
  if (mimeType && !mimeType.startsWith('image/')) return `${name} isn't a picture.`;
  if (bytes <= MOST_MEGABYTES * MEGABYTE) return null;
  return `${name} is ${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB. A photo can be at most ${MOST_MEGABYTES} MB.`;
}

export function whyUndecodable({ name, mimeType }: PickedFile): string {
  return [name, mimeType].some((text) => /[./]hei[cf]$/i.test(text))
    ? `${name} is a HEIC photo that can't be opened here. Save it as a JPEG and add it again.`
    : `${name} is damaged or isn't a picture.`;
}
