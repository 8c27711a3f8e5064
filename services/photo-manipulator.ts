import { File } from 'expo-file-system';
import type { ImageManipulatorContext, ImageRef, SaveOptions } from 'expo-image-manipulator';

/** A context holds a whole bitmap, too large to leave to the garbage collector. */
export function rendered(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Lends an image out as a file. */
export async function whileSaved<T>(
  image: ImageRef,
  options: SaveOptions,
  read: (file: File) => Promise<T>,
): Promise<T> {
  const file = new File((await image.saveAsync(options)).uri);
  return read(file).finally(() => file.delete());
}
