import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PickedFile, PickOutcome, PickRequest } from '@/domain/photos/picked';

function filesIn({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, fileSize, mimeType }) => ({
    uri,
    name: fileName ?? 'Your photo',
    bytes: fileSize ?? new File(uri).size,
    mimeType: mimeType ?? '',
  }));
}

/** The system's library picker hands over only what is chosen, and so needs no permission. */
export async function pickPhotos({ source, most, square = false }: PickRequest): Promise<PickOutcome> {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    quality: 1,
    allowsEditing: square,
    aspect: [1, 1],
  };
  if (source === 'camera')
    return (await requestCameraPermissionsAsync()).granted
      ? filesIn(await launchCameraAsync(options))
      : 'denied';

  return filesIn(
    await launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
      // The file as it is: converting a HEIC first is slow, and can take it past the size limit.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    }),
  );
}

/** What was taken or chosen while Android had ended the app to make room for the camera. */
export async function collectPendingPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? filesIn(result) : [];
}
