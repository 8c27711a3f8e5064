import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { PHOTO_EDGES, type UploadedPhoto } from '@/domain/photos/fields';
import { type MediaFile, mediaPath } from '@/domain/photos/media-store';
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

async function thumbhashOf(file: string): Promise<string> {
  const { data, info } = await sharp(file)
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

/** Does for a file on disk what the app does for a picked photo. */
export async function uploadPhoto(userId: string, file: string): Promise<UploadedPhoto> {
  const preparing =
    prepared.get(file) ??
    Promise.all([
      asJpeg(file, PHOTO_EDGES.url),
      asJpeg(file, PHOTO_EDGES.mediumUrl),
      asJpeg(file, PHOTO_EDGES.thumbUrl),
      thumbhashOf(file),
    ]);
  prepared.set(file, preparing);
  const [full, medium, thumb, thumbhash] = await preparing;
  const [url, mediumUrl, thumbUrl] = await Promise.all([
    uploadFile(userId, full),
    uploadFile(userId, medium),
    uploadFile(userId, thumb),
  ]);
  return { url, mediumUrl, thumbUrl, thumbhash, width: full.width, height: full.height };
}
