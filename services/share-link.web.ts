import { setStringAsync } from 'expo-clipboard';

/** Many browsers have no share sheet, so the link is copied. */
export async function shareLink(_title: string, url: string): Promise<'offered' | 'copied'> {
  await setStringAsync(url);
  return 'copied';
}
