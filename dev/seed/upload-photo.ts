import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { PHOTO_EDGES, type UploadedPhoto } from '@/domain/photos/fields';
import { type MediaFile, mediaPath } from '@/domain/photos/media-store';
import { contained } from '@/domain/photos/sizes';
import { httpMediaStore } from '../media/http-media-store';
import { mediaPrefix } from '../ports';
import { PORTS } from '../server/environment';

type Prepared = [full: MediaFile, medium: MediaFile, thumb: MediaFile, thumbhash: string];

const prepared = new Map<string, Promise<Prepared>>();

export async function asJpeg(source: string | Buffer, edge: number): Promise<MediaFile> {
  const { data, info } = await sharp(source)
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return {
    uri: URL.createObjectURL(new Blob([new Uint8Array(data)], { type: 'image/jpeg' })),
    width: info.width,
    height: info.height,
  };
}

async function thumbhashOf(source: string | Buffer): Promise<string> {
  const { data, info } = await sharp(source)
    .resize(64, 64, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export async function uploadFile(userId: string, file: MediaFile): Promise<string> {
  return (
    await httpMediaStore(mediaPrefix(PORTS)).upload(file, mediaPath(userId, randomUUID()), () => undefined)
  ).url;
}

async function croppedTo(shape: number, file: string): Promise<Buffer> {
  const size = contained({ width: shape, height: 1 }, await sharp(file).metadata());
  return sharp(file).resize(size).jpeg({ quality: 92 }).toBuffer();
}

async function prepare(file: string, shape?: number): Promise<Prepared> {
  const source = shape ? await croppedTo(shape, file) : file;
  return Promise.all([
    asJpeg(source, PHOTO_EDGES.url),
    asJpeg(source, PHOTO_EDGES.mediumUrl),
    asJpeg(source, PHOTO_EDGES.thumbUrl),
    thumbhashOf(source),
  ]);
}

/** Does for a file on disk what the app does for a picked photo. `shape` crops it to a width over height. */
export async function uploadPhoto(userId: string, file: string, shape?: number): Promise<UploadedPhoto> {
  const key = [file, shape].join();
  const preparing = prepared.get(key) ?? prepare(file, shape);
  prepared.set(key, preparing);
  const [full, medium, thumb, thumbhash] = await preparing;
  const [url, mediumUrl, thumbUrl] = await Promise.all([
    uploadFile(userId, full),
    uploadFile(userId, medium),
    uploadFile(userId, thumb),
  ]);
  return { url, mediumUrl, thumbUrl, thumbhash, width: full.width, height: full.height };
}
