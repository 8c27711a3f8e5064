import { fold } from '../text';

const KEY_LENGTH = 4;

function wordsOf(text: string): string[][] {
  return fold(text)
    .split(' ')
    .filter(Boolean)
    .map((word) => Array.from(word));
}

/** How each word begins, and every four letters in a row, so that "schule" finds "Grundschule". */
export function searchKeys(name: string): string[] {
  const keys = wordsOf(name).flatMap((letters) =>
    letters.map((_, last) => letters.slice(Math.max(0, last + 1 - KEY_LENGTH), last + 1).join('')),
  );
  return [...new Set(keys)];
}

/** The key under which to look for a search's matches; null if it has no words. */
export function keyFor(search: string): string | null {
  const [longest] = wordsOf(search).sort((a, b) => b.length - a.length);
  return longest?.slice(0, KEY_LENGTH).join('') ?? null;
}

export function nameMatches(name: string, search: string): boolean {
  const folded = fold(name);
  return wordsOf(search).every((letters) => folded.includes(letters.join('')));
}
