import { fold } from '@/domain/text';

/** Each abbreviation and the words it stands for, the commonest first. */
const ABBREVIATIONS = new Map([
  ['st', ['saint', 'sankt', 'sint', 'street']],
  ['ste', ['sainte']],
  ['ft', ['fort']],
  ['mt', ['mount', 'mont']],
  ['rd', ['road']],
  ['ave', ['avenue']],
  ['blvd', ['boulevard']],
]);
const SHORT_FORMS = new Map(
  [...ABBREVIATIONS].flatMap(([short, words]) => words.map((word) => [word, short])),
);
const TWO_LETTER_FORMS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function shortened(word: string): string {
  return SHORT_FORMS.get(word) ?? word.replace(/strasse$/, 'str');
}

function spelledOut(word: string): string {
  return ABBREVIATIONS.get(word)?.[0] ?? word;
}

export function wordsOf(text: string): string[] {
  return fold(text).split(' ').filter(Boolean);
}

/** The keys to look up for typed words. Keys have no spaces, so "new castle" and "newcastle" are one. */
export function typedKeys(words: string[]): string[] {
  return [...new Set([words.join(''), words.map(shortened).join('')])].filter(Boolean);
}

/** The keys that a name is filed under: with ö as o and as oe, abbreviated and spelled out. */
export function keysOf(name: string): string[] {
  const lower = name.normalize().toLowerCase();
  const spellings = new Set([
    lower,
    lower.replace(/[äöüøå]/g, (letter) => TWO_LETTER_FORMS[letter] ?? letter),
  ]);
  const keys = [...spellings]
    .map(wordsOf)
    .flatMap((words) => [...typedKeys(words), words.map(spelledOut).join('')]);
  return [...new Set(keys)].filter(Boolean);
}
