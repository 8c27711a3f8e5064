import { Directory } from 'expo-file-system';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Writes straight into a folder that the member picks, so no second copy is left behind. False if they cancel. */
export async function saveJsonFile(name: string, text: string): Promise<boolean> {
  try {
    (await Directory.pickDirectoryAsync()).createFile(name, 'application/json').write(text);
    return true;
  } catch (error) {
    if (CANCELLED.includes((error as { code?: string }).code ?? '')) return false;
    throw error;
  }
}
