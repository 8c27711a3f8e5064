import type { PickedFile, PickOutcome, PickRequest } from '@/domain/photos/picked';

function asPicked(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, bytes: file.size, mimeType: file.type };
}

/** In a browser, expo-image-picker fails the whole choice when one file is not an image. */
export function pickPhotos({ source, most }: PickRequest): Promise<PickOutcome> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: most > 1, hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);

  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], asPicked));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

/** A browser keeps the page alive while its picker is open. */
export async function collectPendingPhotos(): Promise<PickedFile[]> {
  return [];
}
