import { textAt, type TextList, textListOf } from './text-list';

/** Sorted keys, each with a number. A key may occur many times. */
export interface NameIndex {
  keys: TextList;
  values: Uint32Array;
}

export type Match = 'exact' | 'prefix' | 'typo';
export type IndexEntry = [key: string, value: number];

type Range = [first: number, end: number];

/** Nearly every shorter word is one slip away from some name. */
const SHORTEST_WITH_TYPO = 4;
/** Unicode gives most alphabets one block of this many letters. */
const ALPHABET_SIZE = 128;
const AFTER_ALL_LETTERS = '\uFFFF';

export function nameIndexOf(entries: IndexEntry[]): NameIndex {
  const sorted = [...entries].sort((a, b) => (a[0] < b[0] ? -1 : a[0] > b[0] ? 1 : 0));
  return {
    keys: textListOf(sorted.map(([key]) => key)),
    values: Uint32Array.from(sorted, ([, value]) => value),
  };
}

function firstFrom(keys: TextList, key: string, range: Range): number {
  let [low, high] = range;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (textAt(keys, middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function startingWith(keys: TextList, prefix: string, within: Range): Range {
  return [firstFrom(keys, prefix, within), firstFrom(keys, prefix + AFTER_ALL_LETTERS, within)];
}

/** The letters that follow `prefix` in some key. Only those of `typed`'s alphabet: there are thousands in all. */
function lettersAfter(keys: TextList, prefix: string, typed: string, within: Range): string[] {
  const block = typed.charCodeAt(0) - (typed.charCodeAt(0) % ALPHABET_SIZE);
  const end = firstFrom(keys, prefix + String.fromCharCode(block + ALPHABET_SIZE - 1), within);
  const letters: string[] = [];
  for (let at = firstFrom(keys, prefix + String.fromCharCode(block), within); at < end;) {
    const letter = textAt(keys, at).charAt(prefix.length);
    letters.push(letter);
    at = firstFrom(keys, prefix + letter + AFTER_ALL_LETTERS, [at + 1, end]);
  }
  return letters;
}

/** What `key` may have been before one letter was added, swapped, dropped or mistyped, and where to look. */
function corrections(keys: TextList, key: string): Map<string, Range> {
  const found = new Map<string, Range>();
  let range: Range = [0, keys.ends.length];
  for (let at = 0; at < key.length && range[0] < range[1]; at++) {
    const [head, typed, tail] = [key.slice(0, at), key.charAt(at), key.slice(at + 1)];
    const endings = [
      tail,
      tail.charAt(0) + typed + tail.slice(1),
      ...lettersAfter(keys, head, typed, range).flatMap((letter) => [letter + typed + tail, letter + tail]),
    ];
    for (const ending of endings) found.set(head + ending, range);
    range = startingWith(keys, head + typed, range);
  }
  found.delete(key);
  return found;
}

/** Visits every entry whose key is `key`, starts with it, or is one typo away from it. */
export function lookUp(
  { keys, values }: NameIndex,
  key: string,
  visit: (value: number, match: Match) => void,
): void {
  const [first, end] = startingWith(keys, key, [0, values.length]);
  const firstLonger = firstFrom(keys, `${key}\0`, [first, end]);
  for (let at = first; at < end; at++) visit(values[at] ?? 0, at < firstLonger ? 'exact' : 'prefix');

  if (key.length < SHORTEST_WITH_TYPO) return;
  for (const [meant, range] of corrections(keys, key)) {
    for (let at = firstFrom(keys, meant, range); textAt(keys, at) === meant; at++)
      visit(values[at] ?? 0, 'typo');
  }
}
