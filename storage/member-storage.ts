import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface MemberStorage extends KeyValueStore {
  /** A value that cannot be read comes as an empty one. */
  entries(): Promise<[key: string, value: string][]>;
}

const ROOT = 'member/';

/** A reply that lands after sign-out must not write the member's data back. */
let holder: string | null = null;

function ownerOf(key: string): string | undefined {
  return key.split('/')[1];
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Hands the device to one account, or to nobody, and wipes what any other left behind. */
export async function handDeviceTo(userId: string | null): Promise<void> {
  holder = userId;
  await AsyncStorage.multiRemove((await keysUnder(ROOT)).filter((key) => ownerOf(key) !== userId));
}

/** The account whose data is on this device, if there is exactly one. */
export async function lastHolder(): Promise<string | undefined> {
  const [owner, ...others] = new Set((await keysUnder(ROOT)).map(ownerOf));
  return others.length === 0 ? owner : undefined;
}

/** A named part of what one account keeps on this device. All of it is wiped at sign-out. */
export function memberStorage(userId: string, part: string): MemberStorage {
  const prefix = `${ROOT}${userId}/${part}/`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async setItem(key, value) {
      if (holder === userId) await AsyncStorage.setItem(prefix + key, value);
    },
    // Singly, because on Android one unreadable value fails a whole `multiGet`.
    entries: async () =>
      Promise.all(
        (await keysUnder(prefix)).map(async (key): Promise<[string, string]> => [
          key.slice(prefix.length),
          (await AsyncStorage.getItem(key).catch(() => null)) ?? '',
        ]),
      ),
  };
}
