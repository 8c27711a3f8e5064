import { Directory, File, Paths } from 'expo-file-system';

// Drafts name their files relative to this folder, because iOS moves it with every update of the app.
const DRAFTS = 'photo-drafts';

function deleteIfThere(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export async function saveDraftFile(folder: string, name: string, jpeg: Uint8Array): Promise<void> {
  const file = new File(Paths.document, DRAFTS, folder, `${name}.jpg`);
  file.create({ intermediates: true, overwrite: true });
  file.write(jpeg);
}

export async function draftFileUri(folder: string, name: string): Promise<string> {
  return new File(Paths.document, DRAFTS, folder, `${name}.jpg`).uri;
}

export async function deleteDraftFolder(folder: string): Promise<void> {
  deleteIfThere(new Directory(Paths.document, DRAFTS, folder));
}

/** Also what the picker and the encoder left behind if the app was closed while they worked. */
export async function deleteAllPhotoFiles(): Promise<void> {
  deleteIfThere(new Directory(Paths.document, DRAFTS));
  for (const folder of ['ImagePicker', 'ImageManipulator']) deleteIfThere(new Directory(Paths.cache, folder));
}

/** The same for the same bytes, whatever the file is called. */
export async function fingerprintOf(uri: string): Promise<string> {
  return new File(uri).md5 ?? uri;
}

/** The picker's copy still holds the place where the photo was taken. */
export function releasePicked(uri: string): void {
  if (uri.includes('/ImagePicker/')) deleteIfThere(new File(uri));
}
