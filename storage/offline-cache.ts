import pLimit from 'p-limit';
import { type MemberStorage, memberStorage } from './member-storage';
import { seal, sealedAt, unseal } from './seal';

/** Android cannot read back a value over 2 MB, and holds 6 MB in all. */
export const CACHE_LIMITS = { entryBytes: 1_000_000, totalBytes: 3_000_000 } as const;

function sizeOf(key: string, stored: string): number {
  return new TextEncoder().encode(key + stored).length;
}

/**
 * Copies of what the server said, for one account. When it is full, the oldest copies go. It never fails:
 * a copy that is damaged, or that the device cannot read or keep, is simply not there.
 */
export function openOfflineCache(userId: string, part: string): MemberStorage {
  const storage = memberStorage(userId, part);
  const inTurn = pLimit(1);
  /** By key, oldest first. Measured from the entries themselves, so there is no index to go wrong. */
  let sizes: Map<string, number> | undefined;

  async function measure(): Promise<Map<string, number>> {
    const kept: { key: string; size: number; savedAt: number }[] = [];
    for (const [key, stored] of await storage.entries()) {
      const savedAt = sealedAt(stored);
      if (savedAt !== null) kept.push({ key, size: sizeOf(key, stored), savedAt });
      else await storage.removeItem(key);
    }
    return new Map(kept.sort((a, b) => a.savedAt - b.savedAt).map(({ key, size }) => [key, size]));
  }

  async function remove(key: string): Promise<void> {
    await storage.removeItem(key);
    sizes?.delete(key);
  }

  async function save(key: string, value: string): Promise<void> {
    const stored = seal(key, value, Date.now());
    const size = sizeOf(key, stored);
    if (size > CACHE_LIMITS.entryBytes) return remove(key);

    sizes ??= await measure();
    sizes.delete(key);
    let total = [...sizes.values()].reduce((sum, each) => sum + each, size);
    for (const [oldest, oldestSize] of sizes) {
      if (total <= CACHE_LIMITS.totalBytes) break;
      await remove(oldest);
      total -= oldestSize;
    }
    await storage.setItem(key, stored);
    sizes.set(key, size);
  }

  function change(steps: () => Promise<void>): Promise<void> {
    return inTurn(() =>
      steps().catch(() => {
        // What the device holds is no longer known.
        sizes = undefined;
      }),
    );
  }

  return {
    // No copy is better than one that is known to be out of date.
    setItem: (key, value) => change(() => save(key, value).catch(() => remove(key))),
    removeItem: (key) => change(() => remove(key)),
    getItem: async (key) => unseal(key, (await storage.getItem(key).catch(() => null)) ?? ''),
    entries: async () =>
      (await storage.entries().catch(() => [])).map(([key, stored]) => [key, unseal(key, stored) ?? '']),
  };
}
