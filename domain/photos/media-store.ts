/** A JPEG on the device. */
export interface MediaFile {
  uri: string;
  width: number;
  height: number;
}

interface StoredMedia {
  url: string;
  width: number;
  height: number;
}

/** Keeps photo files. The operator supplies one. */
export interface MediaStore {
  /**
   * Stores `file` at a URL that ends in `path`. Progress runs from 0 to 1. Safe to repeat.
   * A store that cannot stop halfway may ignore `signal`.
   */
  upload(
    file: MediaFile,
    path: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<StoredMedia>;
  /** Succeeds too when the file is already gone. */
  remove(url: string): Promise<void>;
  /** The URI from which this device draws a stored URL. Without it, the URL itself is drawn. */
  uriFor?(url: string): string;
}

/** Where a member's file goes. `name` must be unguessable: a UUID. */
export function mediaPath(userId: string, name: string): string {
  return `users/${userId}/${name}.jpg`;
}

const FILE_NAME = /([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/;

/** Whether `url` is exactly a `mediaPath` of this member under one of the accepted prefixes. */
export function isOwnMedia(url: string, userId: string, prefixes: readonly string[]): boolean {
  const name = FILE_NAME.exec(url)?.[1];
  return name !== undefined && prefixes.some((prefix) => url === prefix + mediaPath(userId, name));
}
