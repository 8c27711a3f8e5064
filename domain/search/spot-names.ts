import { distance } from 'fastest-levenshtein';
import { distanceM, type Point } from '../geo/point';
import type { Pin } from '../map/pin';
import { fold } from '../text';

const SHORTEST_SPOT_QUERY = 2;
const LONGEST_TERM = 16;
const SHORTEST_WITH_TYPO = 5;
const MOST_SPOTS = 4;

/** Also drops the e of ae, oe and ue, so that "Mühle", "Muehle" and "Muhle" are one word. */
function wordsOf(text: string): string[] {
  return fold(text)
    .replace(/([aou])e/g, '$1')
    .split(' ')
    .filter(Boolean);
}

/** The name from each of its words on, without spaces. */
function endingsOf(words: string[]): string[] {
  return words.map((_, index) => words.slice(index).join(''));
}

function beginningsOf(text: string): string[] {
  const letters = Array.from(text).slice(0, LONGEST_TERM);
  return letters.map((_, index) => letters.slice(0, index + 1).join('')).slice(SHORTEST_SPOT_QUERY - 1);
}

/** What a spot is filed under, for searches from far away. */
export function nameTerms(name: string): string[] {
  return [...new Set(endingsOf(wordsOf(name)).flatMap(beginningsOf))];
}

/** The term to look up for a query. A query that is too short has none. */
export function queryTerm(query: string): string | undefined {
  return beginningsOf(wordsOf(query).join('')).pop();
}

/** How a name fits typed words: 0 is best, and -1 is not at all. */
function fitOf(name: string, typed: string[]): number {
  const words = wordsOf(name);
  const [whole, phrase] = [words.join(''), typed.join('')];
  const occurs = (part: string): boolean =>
    part.length > 3 ? whole.includes(part) : words.some((word) => word.startsWith(part));
  const isSlip = (part: string): boolean =>
    part.length >= SHORTEST_WITH_TYPO && words.some((word) => distance(word, part) <= 1);
  return [
    whole === phrase,
    endingsOf(words).some((ending) => ending.startsWith(phrase)),
    typed.every(occurs),
    typed.every((part) => occurs(part) || isSlip(part)),
  ].indexOf(true);
}

/** The spots whose names fit a query best, and among those the nearest. */
export function matchSpots<Spot extends Pin>(spots: Spot[], query: string, near?: Point | null): Spot[] {
  if (!queryTerm(query)) return [];
  const typed = wordsOf(query);
  return spots
    .map((spot) => ({ spot, fit: fitOf(spot.name, typed) }))
    .filter(({ fit }) => fit >= 0)
    .map((match) => ({ ...match, awayM: near ? distanceM(near, match.spot) : 0 }))
    .sort((a, b) => a.fit - b.fit || a.awayM - b.awayM)
    .slice(0, MOST_SPOTS)
    .map(({ spot }) => spot);
}
