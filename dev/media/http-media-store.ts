import type { MediaStore } from '@/domain/photos/media-store';

async function send(url: string, request: RequestInit): Promise<void> {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`The file server answered ${response.status}`);
}

/** Keeps photos on the dev file server: for browsers, the seed and the functions. */
export function httpMediaStore(prefix: string): MediaStore {
  return {
    async upload({ uri, width, height }, path, onProgress) {
      const url = prefix + path;
      await send(url, { method: 'PUT', body: await (await fetch(uri)).blob() });
      onProgress(1);
      return { url, width, height };
    },
    async remove(url) {
      if (url.startsWith(prefix)) await send(url, { method: 'DELETE' });
    },
  };
}
