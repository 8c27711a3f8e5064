import { distance } from 'fastest-levenshtein';
import { fold } from '../text';

/** Two spots this near each other, with similar names, are one. */
export const SAME_SPOT_M = 25;

const ARTICLES = new Set(['the', 'der', 'die', 'das', 'de', 'het', 'le', 'la', 'les', 'el', 'il']);
/** In a shorter word, one letter makes another word. */
const SHORTEST_WITH_TYPO = 5;

function wordsOf(name: string): string[] {
  const words = fold(name)
    .replace(/([aou])e/g, '$1')
    .split(' ');
  const telling = words.filter((word) => !ARTICLES.has(word));
  return telling.length > 0 ? telling : words;
}

function sorted(parts: Iterable<string>): string {
  return [...parts].sort().join('');
}

/** Equal, but for one letter that is wrong, missing, extra or out of place. */
function nearlyEqual(one: string, other: string): boolean {
  if (Math.max(one.length, other.length) < SHORTEST_WITH_TYPO) return one === other;
  const edits = distance(one, other);
  return edits <= 1 || (edits === 2 && sorted(one) === sorted(other));
}

/** What tells "Bench 1" from "Bench 2", and "Pier A" from "Pier B". */
function numbering(words: string[]): string {
  return (words.join(' ').match(/\d+| [a-z]$/g) ?? []).sort().join();
}

/** Whether two names differ only in case, accents, punctuation, word order, an added word or a typo. */
export function isSimilarName(oneName: string, otherName: string): boolean {
  const [one, other] = [wordsOf(oneName), wordsOf(otherName)];
  if (one.join('') === other.join('')) return true;
  if (numbering(one) !== numbering(other)) return false;

  const within = (few: string[], many: string[]): boolean =>
    few.length > 1 && few.every((word) => many.some((each) => nearlyEqual(word, each)));
  return (
    nearlyEqual(one.join(''), other.join('')) ||
    nearlyEqual(sorted(one), sorted(other)) ||
    within(one, other) ||
    within(other, one)
  );
}
