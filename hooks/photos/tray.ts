import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';
import { PHOTO_SIZES, type PhotoSize, type UploadedPhoto } from '@/domain/photos/fields';
import type { PickedFile, PickOutcome, PhotoSource } from '@/domain/photos/picked';
import { Refusal } from '@/domain/refusal';
import { counted } from '@/domain/text';
import { deleteDraftFolder, draftFileUri, releasePicked } from '@/services/photo-files';
import { collectPendingPhotos, pickPhotos } from '@/services/photo-picker';
import {
  preparePhoto,
  type Rendition,
  turnPhoto,
  UnusableFile,
  whyUnprepared,
} from '@/services/photo-pipeline';
import type { Uploads } from '@/services/photo-uploads';
import { showFailure } from '../feedback/toast';
import { openTrayDraft, type TrayState } from './tray-draft';
import { asUploaded, isUnderWay, newTrayPhoto, type TrayPhoto } from './tray-photo';

/** About how much of a photo's bytes each size is. */
const SHARES: Record<PhotoSize, number> = { url: 0.74, mediumUrl: 0.22, thumbUrl: 0.04 };

/** Takes the photos of one post from the picker to the media store. It works on when its screen is gone. */
export class Tray {
  readonly store: StoreApi<TrayState>;
  /** Settles when every file picked so far is either in the tray or turned down. */
  private intake: Promise<void>;
  private readonly restored: Promise<void>;
  private readonly waiting: PickedFile[] = [];
  private timesEmptied = 0;
  private readonly sending = new Map<string, AbortController>();

  constructor(
    private readonly uploads: Uploads,
    draftKey: string,
    private readonly most: number,
  ) {
    const { store, restored } = openTrayDraft(uploads.userId, draftKey);
    this.store = store;
    this.restored = restored.then(() => this.resume()).catch(showFailure);
    this.intake = this.restored;
  }

  pick(source: PhotoSource): Promise<void> {
    this.store.setState({ picking: true, problems: [], cameraDenied: false });
    return this.receive(pickPhotos({ source, most: this.most - this.photos.length }));
  }

  setCaption(id: string, caption: string): void {
    this.patch(id, { caption });
    this.revise(this.photos);
  }

  move(id: string, by: -1 | 1): void {
    const photos = [...this.photos];
    const from = photos.findIndex((photo) => photo.id === id);
    if (from < 0 || !photos[from + by]) return;
    photos.splice(from + by, 0, ...photos.splice(from, 1));
    this.revise(photos);
  }

  async rotate(id: string): Promise<void> {
    const photo = this.find(id);
    if (!photo?.original || photo.status === 'preparing') return;
    this.sending.get(id)?.abort();
    this.patch(id, { status: 'preparing' });
    this.revise(this.photos);

    const quarterTurns = (photo.quarterTurns + 1) % 4;
    try {
      const rendition = await turnPhoto(photo.original.file, quarterTurns);
      this.patch(id, { rendition, quarterTurns, urls: {}, offered: false });
      this.withdraw(photo).catch(showFailure);
    } catch (error) {
      this.complain(whyUnprepared(photo.fileName, error));
    }
    await this.upload(id);
  }

  /** Sends whichever sizes are not in the media store yet. */
  async upload(id: string): Promise<void> {
    const rendition = this.find(id)?.rendition;
    // It was removed while its files were being written.
    if (!rendition) return deleteDraftFolder(id);

    const sending = new AbortController();
    this.sending.set(id, sending);
    this.patch(id, { status: 'uploading', progress: 0 });
    const [sent] = await Promise.allSettled([this.sendSizes(id, rendition, sending.signal)]);
    if (!sending.signal.aborted)
      this.patch(id, { status: sent.status === 'fulfilled' ? 'uploaded' : 'failed' });
  }

  retryFailed(): void {
    for (const { id, status } of this.photos) if (status === 'failed') void this.upload(id);
  }

  /** Also cancels its upload. */
  async remove(id: string): Promise<void> {
    const photo = this.find(id);
    if (photo) await Promise.all([this.drop(id), this.withdraw(photo)]);
  }

  /** Holds until nothing is under way, and refuses unless every photo made it. */
  async whenUploaded(): Promise<UploadedPhoto[]> {
    const { timesEmptied } = this;
    const known = this.store.getState().problems;
    await this.intake;
    while (this.photos.some(isUnderWay)) await this.nextChange();
    // A post that was discarded while it was held must not go out without its photos.
    if (timesEmptied !== this.timesEmptied) throw new Refusal('upload-failed');
    if (this.store.getState().problems.some((problem) => !known.includes(problem)))
      throw new Refusal('photo-unusable');

    const uploaded = this.photos.map(asUploaded);
    this.store.setState({ photos: this.photos.map((photo) => ({ ...photo, offered: true })) });
    return uploaded;
  }

  /** Empties the tray. After posting, the uploads stay. */
  async empty(outcome: 'posted' | 'discarded'): Promise<void> {
    this.timesEmptied += 1;
    await this.restored;
    this.waiting.splice(0).forEach(({ uri }) => releasePicked(uri));
    this.store.setState({ problems: [], cameraDenied: false });
    await Promise.all(
      this.photos.map(({ id, offered }) =>
        outcome === 'posted' && offered ? this.drop(id) : this.remove(id),
      ),
    );
  }

  private get photos(): TrayPhoto[] {
    return this.store.getState().photos;
  }

  private find(id: string): TrayPhoto | undefined {
    return this.photos.find((photo) => photo.id === id);
  }

  private patch(id: string, changes: Partial<TrayPhoto>): void {
    this.store.setState({
      photos: this.photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
    });
  }

  private revise(photos: TrayPhoto[]): void {
    this.store.setState({ photos, revision: randomUUID() });
  }

  private complain(problem: string): void {
    this.store.setState(({ problems }) => ({ problems: [...new Set([...problems, problem])] }));
  }

  private nextChange(): Promise<void> {
    return new Promise((resolve) => {
      const stop = this.store.subscribe(() => resolve(stop()));
    });
  }

  private resume(): void {
    for (const { id } of this.photos) void this.upload(id);
    if (this.store.getState().picking) this.receive(collectPendingPhotos()).catch(showFailure);
  }

  private async receive(picking: Promise<PickOutcome>): Promise<void> {
    const picked = await picking.finally(() => this.store.setState({ picking: false }));
    if (picked === 'denied') return this.store.setState({ cameraDenied: true });

    this.waiting.push(...picked);
    this.intake = this.intake
      .then(async () => {
        for (let file = this.waiting.shift(); file; file = this.waiting.shift()) await this.admit(file);
      })
      .catch(showFailure);
    await this.intake;
  }

  private async admit(file: PickedFile): Promise<void> {
    if (this.photos.length >= this.most) {
      releasePicked(file.uri);
      return this.complain(`${file.name} wasn't added: there is room for ${counted(this.most, 'photo')}.`);
    }
    const photo = newTrayPhoto(file.name);
    this.revise([...this.photos, photo]);
    try {
      const { rendition, fingerprint } = await preparePhoto(file, photo.id);
      if (this.photos.some(({ original }) => original?.fingerprint === fingerprint))
        throw new UnusableFile(`${file.name} is already added.`);
      this.patch(photo.id, { rendition, original: { file: rendition.url, fingerprint } });
      void this.upload(photo.id);
    } catch (error) {
      this.complain(whyUnprepared(file.name, error));
      await this.drop(photo.id);
    }
  }

  private async sendSizes(id: string, rendition: Rendition, cancelled: AbortSignal): Promise<void> {
    this.patch(id, { previewUri: await draftFileUri(id, rendition.mediumUrl.name) });
    let done = 0;
    for (const size of PHOTO_SIZES) {
      if (!this.find(id)?.urls[size]) {
        const onProgress = (fraction: number): void =>
          this.patch(id, { progress: done + fraction * SHARES[size] });
        const url = await this.uploads.send(rendition[size], onProgress, cancelled);
        this.patch(id, { urls: { ...this.find(id)?.urls, [size]: url } });
      }
      done += SHARES[size];
    }
  }

  /** Takes a photo out of the tray and off the device. */
  private drop(id: string): Promise<void> {
    this.sending.get(id)?.abort();
    this.sending.delete(id);
    this.revise(this.photos.filter((photo) => photo.id !== id));
    return deleteDraftFolder(id);
  }

  /** Takes a photo's files out of the media store. */
  private withdraw({ urls, offered }: TrayPhoto): Promise<void> {
    return offered
      ? this.uploads.removeUnlessPosted(Object.values(urls))
      : this.uploads.remove(Object.values(urls));
  }
}
