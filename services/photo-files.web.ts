const DRAFTS = 'photo-drafts/';

/** Object URLs by folder and name. They last until the page is closed. */
const opened = new Map<string, string>();

function open(path: string, jpeg: Blob): string {
  const uri = URL.createObjectURL(jpeg);
  opened.set(path, uri);
  return uri;
}

export async function saveDraftFile(folder: string, name: string, bytes: Uint8Array): Promise<void> {
  const jpeg = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
  open(`${folder}/${name}`, jpeg);
  await (await caches.open(DRAFTS + folder)).put(`/${name}`, new Response(jpeg));
}

export async function draftFileUri(folder: string, name: string): Promise<string> {
  const uri = opened.get(`${folder}/${name}`);
  if (uri) return uri;
  const saved = await caches.match(`/${name}`, { cacheName: DRAFTS + folder });
  if (!saved) throw new Error('The browser has dropped a draft photo');
  return open(`${folder}/${name}`, await saved.blob());
}

export async function deleteDraftFolder(folder: string): Promise<void> {
  for (const [path, uri] of opened) {
    if (path.startsWith(`${folder}/`) && opened.delete(path)) URL.revokeObjectURL(uri);
  }
  await caches.delete(DRAFTS + folder);
}

export async function deleteAllPhotoFiles(): Promise<void> {
  const names = (await caches.keys()).filter((name) => name.startsWith(DRAFTS));
  await Promise.all(names.map((name) => deleteDraftFolder(name.slice(DRAFTS.length))));
}

export async function fingerprintOf(uri: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await (await fetch(uri)).arrayBuffer());
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

export function releasePicked(uri: string): void {
  URL.revokeObjectURL(uri);
}
