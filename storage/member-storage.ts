import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface MemberStorage extends KeyValueStore {
  entries(): Promise<[key: string, value: string][]>;
}

const ROOT = 'member/';

/** A reply that lands after sign-out must not write the member's data back. */
let holder: string | null = null;

/** Hands the device to one account, or to nobody, and wipes what any other left behind. */
export async function handDeviceTo(userId: string | null): Promise<void> {
  holder = userId;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(ROOT) && !key.startsWith(`${ROOT}${holder}/`)),
  );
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
    async entries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [
        key.slice(prefix.length),
        value ?? '',
      ]);
    },
  };
}
