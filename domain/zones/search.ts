import { fold } from '../text';

const KEY_LENGTH = 4;
const MOST_KEYS = 4;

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

/** The keys under which a search's matches can be looked for: one for each of its longest words. */
export function keysFor(search: string): string[] {
  return wordsOf(search)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_KEYS)
    .map((letters) => letters.slice(0, KEY_LENGTH).join(''));
}

/** As with the keys, a word of under four letters has to begin one of the name's. */
export function nameMatches(name: string, search: string): boolean {
  const folded = ` ${fold(name)}`;
  return wordsOf(search).every((letters) =>
    folded.includes((letters.length < KEY_LENGTH ? ' ' : '') + letters.join('')),
  );
}
