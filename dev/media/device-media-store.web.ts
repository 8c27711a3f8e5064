import type { MediaStore } from '@/domain/photos/media-store';
import { PORTS } from '../client/address';
import { mediaPrefix } from '../ports';
import { fromThisDevice } from './from-this-device';
import { httpMediaStore, type Transport } from './http-media-store';

/** Unlike `fetch`, it tells how much has been sent. */
const withProgress: Transport = ({ method, url, body, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, fromThisDevice(url));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve(request.status);
    request.onloadend = () => reject(new Error('The file server did not answer'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });

export const deviceMediaStore: MediaStore = {
  ...httpMediaStore(mediaPrefix(PORTS), withProgress),
  uriFor: fromThisDevice,
};
