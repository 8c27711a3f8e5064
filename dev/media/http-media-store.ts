import type { MediaStore } from '@/domain/photos/media-store';

interface FileRequest {
  method: 'PUT' | 'DELETE';
  url: string;
  body?: Blob;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Resolves to the status of the answer. */
export type Transport = (request: FileRequest) => Promise<number>;

const byFetch: Transport = async ({ url, method, body, signal }) =>
  (await fetch(url, { method, body, signal })).status;

/** Keeps photos on the dev file server: for browsers, the seed and the functions. */
export function httpMediaStore(prefix: string, transport = byFetch): MediaStore {
  async function send(request: FileRequest): Promise<void> {
    const status = await transport(request);
    if (status !== 204) throw new Error(`The file server answered ${status}`);
  }

  return {
    async upload({ uri, width, height }, path, onProgress, signal) {
      const url = prefix + path;
      await send({ method: 'PUT', url, body: await (await fetch(uri)).blob(), onProgress, signal });
      onProgress(1);
      return { url, width, height };
    },
    async remove(url) {
      if (url.startsWith(prefix)) await send({ method: 'DELETE', url });
    },
  };
}
