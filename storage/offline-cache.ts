import { type MemberStorage, memberStorage } from './member-storage';

/** Raise it when a cached shape changes. Older copies are then dropped and fetched again. */
const VERSION = 1;
/** Android cannot read back a value over 2 MB, and holds 6 MB in all. */
export const CACHE_LIMITS = { entryBytes: 1_000_000, totalBytes: 3_000_000 } as const;

const STAMP = new RegExp(`^v${VERSION}@(\\d+):`);

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function unstamped(stored: string | null): string | null {
  return stored !== null && STAMP.test(stored) ? stored.replace(STAMP, '') : null;
}

/** Copies of what the server said, for one account. When it is full, the oldest copies go. */
export function openOfflineCache(userId: string, part: string): MemberStorage {
  const storage = memberStorage(userId, part);
  let measuring: Promise<Map<string, number>> | undefined;

  /** Sizes by key, oldest first. Measured from the entries themselves, so there is no index to go wrong. */
  async function measure(): Promise<Map<string, number>> {
    const savedAt = (stored: string): number => Number(STAMP.exec(stored)?.[1] ?? 0);
    const entries = (await storage.entries()).sort(([, a], [, b]) => savedAt(a) - savedAt(b));
    return new Map(entries.map(([key, stored]) => [key, byteLength(key + stored)]));
  }

  async function setItem(key: string, value: string): Promise<void> {
    const sizes = await (measuring ??= measure());
    const stored = `v${VERSION}@${Date.now()}:${value}`;
    const size = byteLength(key + stored);
    sizes.delete(key);
    if (size > CACHE_LIMITS.entryBytes) return storage.removeItem(key);

    let total = [...sizes.values()].reduce((sum, each) => sum + each, size);
    const evicted: string[] = [];
    for (const [oldest, oldestSize] of sizes) {
      if (total <= CACHE_LIMITS.totalBytes) break;
      total -= oldestSize;
      sizes.delete(oldest);
      evicted.push(oldest);
    }
    sizes.set(key, size);
    await Promise.all([...evicted.map(storage.removeItem), storage.setItem(key, stored)]);
  }

  return {
    setItem,
    getItem: async (key) => unstamped(await storage.getItem(key)),
    entries: async () => (await storage.entries()).map(([key, stored]) => [key, unstamped(stored) ?? '']),
    async removeItem(key) {
      (await measuring)?.delete(key);
      await storage.removeItem(key);
    },
  };
}
