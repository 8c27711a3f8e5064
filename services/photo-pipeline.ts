import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { PHOTO_EDGES, PHOTO_SIZES, type PhotoSize } from '@/domain/photos/fields';
import { type PickedFile, whyUndecodable, whyUnfit } from '@/domain/photos/picked';
import { shrunkTo, type Size } from '@/domain/photos/sizes';
import type { Bitmap } from './photo-bitmap';
import { decode } from './photo-codec';
import { draftFileUri, fingerprintOf, releasePicked, saveDraftFile } from './photo-files';

/** A JPEG that waits on the device. Its name is a UUID, and stays its name in the media store. */
export interface DraftFile extends Size {
  folder: string;
  name: string;
}

/** A photo in all its sizes, ready to upload. */
export interface Rendition extends Record<PhotoSize, DraftFile> {
  thumbhash: string;
}

/** Its message names the file and the cause. */
export class UnusableFile extends Error {}

const QUALITY: Record<PhotoSize, number> = { url: 0.82, mediumUrl: 0.78, thumbUrl: 0.68 };

/** A decoded 12 MP photo takes 48 MB, so they take turns. */
const inTurn = pLimit(1);

async function save(bitmap: Bitmap, folder: string, quality: number): Promise<DraftFile> {
  const name = randomUUID();
  await saveDraftFile(folder, name, await bitmap.toJpeg(quality));
  return { folder, name, width: bitmap.width, height: bitmap.height };
}

/** Each size is drawn from the one above it, which is quicker and smoother than one big step. */
async function render(source: Bitmap, folder: string, quarterTurns: number): Promise<Rendition> {
  const files = {} as Record<PhotoSize, DraftFile>;
  const drawn: Bitmap[] = [];
  let bitmap = source;
  try {
    for (const size of PHOTO_SIZES) {
      bitmap = await bitmap.redraw({
        size: shrunkTo(bitmap, PHOTO_EDGES[size]),
        quarterTurns: bitmap === source ? quarterTurns : 0,
      });
      drawn.push(bitmap);
      files[size] = await save(bitmap, folder, QUALITY[size]);
    }
    return { ...files, thumbhash: await bitmap.thumbhash() };
  } finally {
    drawn.forEach((each) => each.release());
  }
}

function whileDecoded<T>(file: PickedFile, draw: (source: Bitmap) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    const unfit = whyUnfit(file);
    if (unfit) throw new UnusableFile(unfit);
    const source = await decode(file.uri, file.mimeType).catch((cause: unknown) => {
      throw new UnusableFile(whyUndecodable(file), { cause });
    });
    return draw(source).finally(source.release);
  }).finally(() => releasePicked(file.uri));
}

export function preparePhoto(
  file: PickedFile,
  folder: string,
): Promise<{ rendition: Rendition; fingerprint: string }> {
  return whileDecoded(file, async (source) => ({
    fingerprint: await fingerprintOf(file.uri),
    rendition: await render(source, folder, 0),
  }));
}

/** Always from the unturned file, so that turning again and again costs no more quality than once. */
export function turnPhoto({ folder, name }: DraftFile, quarterTurns: number): Promise<Rendition> {
  return inTurn(async () => {
    const source = await decode(await draftFileUri(folder, name), 'image/jpeg');
    return render(source, folder, quarterTurns).finally(source.release);
  });
}

export function prepareAvatar(file: PickedFile, folder: string): Promise<DraftFile> {
  return whileDecoded(file, async (source) => {
    const side = Math.min(source.width, source.height);
    const crop = {
      originX: Math.floor((source.width - side) / 2),
      originY: Math.floor((source.height - side) / 2),
      width: side,
      height: side,
    };
    const square = await source.redraw({ crop, size: shrunkTo(crop, PHOTO_EDGES.mediumUrl) });
    const small = await square
      .redraw({ size: shrunkTo(square, PHOTO_EDGES.thumbUrl) })
      .finally(square.release);
    return save(small, folder, QUALITY.url).finally(small.release);
  });
}

/** What to tell a member whose file could not be prepared. */
export function whyUnprepared(name: string, error: unknown): string {
  return error instanceof UnusableFile
    ? error.message
    : `${name} couldn't be saved on this device. Free some space and try again.`;
}
