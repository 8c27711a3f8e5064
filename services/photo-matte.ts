import type { ImageRef } from 'expo-image-manipulator';

/** The JPEG encoder of iOS puts transparency on white by itself. */
export async function onWhite(image: ImageRef): Promise<ImageRef> {
  return image;
}
