import type { Millis } from '@/domain/time';

/** Raise it when a cached shape changes. Older copies are then dropped and fetched again. */
const VERSION = 1;

const SEAL = new RegExp(`^v${VERSION}@(\\d+)#(\\w+):`);

/** FNV-1a. It covers the key too, so that a value under the wrong key counts as damaged. */
function checksum(key: string, value: string): string {
  const { imul } = Math;
  const text = `${key}\n${value}`;
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** A value as the cache stores it: behind its version, its time and a checksum. */
export function seal(key: string, value: string, savedAt: Millis): string {
  return `v${VERSION}@${savedAt}#${checksum(key, value)}:${value}`;
}

/** When this version sealed an entry, if it did. It reads only the seal, so it is quick on a full cache. */
export function sealedAt(stored: string): Millis | null {
  const time = SEAL.exec(stored)?.[1];
  return time ? Number(time) : null;
}

/** Null for anything but an intact value that this version sealed under this key. */
export function unseal(key: string, stored: string): string | null {
  const [head = '', , sum] = SEAL.exec(stored) ?? [];
  const value = stored.slice(head.length);
  return sum === checksum(key, value) ? value : null;
}
