import pLimit from 'p-limit';
import { mediaPath, type MediaStore } from '@/domain/photos/media-store';
import { isRefusal, Refusal } from '@/domain/refusal';
import { type MemberStorage, memberStorage } from '@/storage/member-storage';
import { callAction } from './actions';
import type { Connection } from './connection';
import { draftFileUri } from './photo-files';
import type { DraftFile } from './photo-pipeline';
import { reach, requireOnline, TIME_LIMITS } from './reach';

const aFewAtATime = pLimit(3);

/** One member's files on their way into the media store, and out again if they are never posted. */
export class Uploads {
  private readonly unwanted: MemberStorage;

  constructor(
    readonly userId: string,
    private readonly media: MediaStore | null,
    private readonly connection: Connection,
  ) {
    this.unwanted = memberStorage(userId, 'unwanted-uploads');
  }

  /** Resolves to the file's URL. However long it takes is fine, as long as it keeps moving. */
  send(file: DraftFile, onProgress: (fraction: number) => void, cancelled: AbortSignal): Promise<string> {
    return aFewAtATime(async () => {
      const { media } = this;
      if (!media) throw new Refusal('photos-unavailable');
      requireOnline();
      const source = {
        uri: await draftFileUri(file.folder, file.name),
        width: file.width,
        height: file.height,
      };
      if (cancelled.aborted) throw new Refusal('upload-failed');

      const attempt = new AbortController();
      const stop = (): void => attempt.abort();
      let stall = setTimeout(stop, TIME_LIMITS.action);
      const advance = (fraction: number): void => {
        if (attempt.signal.aborted) return;
        clearTimeout(stall);
        stall = setTimeout(stop, TIME_LIMITS.action);
        onProgress(fraction);
      };
      cancelled.addEventListener('abort', stop);

      return new Promise<string>((resolve, reject) => {
        attempt.signal.addEventListener('abort', () => reject(new Refusal('upload-failed')));
        media
          .upload(source, mediaPath(this.userId, file.name), advance, attempt.signal)
          .then(({ url }) => (cancelled.aborted ? this.remove([url]) : resolve(url)), reject);
      }).finally(() => {
        clearTimeout(stall);
        cancelled.removeEventListener('abort', stop);
      });
    });
  }

  /** For files that no post has named. Those that the store does not remove now are left to the server. */
  async remove(urls: string[]): Promise<void> {
    const removals = await Promise.allSettled(
      urls.map((url) => reach(TIME_LIMITS.read, async () => this.media?.remove(url))),
    );
    await this.removeUnlessPosted(urls.filter((_, index) => removals[index]?.status === 'rejected'));
  }

  /** A post whose reply was lost may use these files. Only the server knows, so it decides. */
  async removeUnlessPosted(urls: string[]): Promise<void> {
    if (!urls[0]) return;
    await this.unwanted.setItem(urls[0], JSON.stringify(urls));
    await this.reportUnwanted();
  }

  /** What cannot be reported now stays noted for the next time. */
  async reportUnwanted(): Promise<void> {
    for (const [key, urls] of await this.unwanted.entries()) {
      const settled = await callAction(this.connection, 'discardUploads', {
        urls: JSON.parse(urls) as string[],
      }).then(
        () => true,
        (error: unknown) => isRefusal(error, 'foreign-media'),
      );
      if (!settled) return;
      await this.unwanted.removeItem(key);
    }
  }
}
