import { Share } from 'react-native';

/** Opens the system's share sheet, which gives its own feedback. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  // Android takes no separate URL.
  await Share.share({ title, message: `${title}\n${url}` });
  return 'offered';
}
