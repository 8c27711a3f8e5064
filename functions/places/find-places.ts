import { distanceM, type Point } from '@/domain/geo/point';
import { ZOOMS } from '@/domain/map/zooms';
import type { Place } from '@/domain/places/place';
import { fold } from '@/domain/text';
import type { Atlas } from './atlas';
import type { Entry } from './gazetteer';
import type { LocalPlaces } from './local-places';
import { wordsOf } from './name-keys';
import { rank, type Ranked } from './rank';

const MOST_PLACES = 8;
const SAME_PLACE_M = 5000;
const CITY_WEIGHT = 5;
/** Someone who types Münster with its dots does not mean Munster. */
const ACCENT_BONUS = 1;
/** A house number or a postcode, in folded text. */
const NUMBER = /\b\d+(?: ?[a-z])?\b/g;

function zoomFor({ kind, weight }: Entry): number {
  if (kind === 'country') return ZOOMS.country;
  if (kind === 'city') return weight >= CITY_WEIGHT ? ZOOMS.city : ZOOMS.town;
  if (kind === 'neighbourhood') return ZOOMS.quarter;
  return kind === 'address' ? ZOOMS.spot : ZOOMS.street;
}

function placeOf(entry: Entry): Place {
  const { name, lat, lng, kind, region } = entry;
  const detail =
    kind === 'country'
      ? 'Country'
      : [region.name !== name && region.name, region.country].filter(Boolean).join(', ');
  return { name, detail, lat, lng, kind, zoom: zoomFor(entry) };
}

function atHouse(local: LocalPlaces, found: Ranked, numbers: string[]): Ranked {
  const house = found.kind === 'street' && local.houseOn(found, numbers);
  // Where the numbers explain nothing, a name that contains them is the better reading.
  if (!house) return { ...found, score: found.score - 1 };
  const { lat, lng, name, number } = house;
  return { ...found, lat, lng, kind: 'address', name: `${name} ${number}`, score: found.score + 1 };
}

function isSame(one: Entry, other: Entry): boolean {
  const sameTown = one.kind === 'city' || one.region.name === other.region.name;
  return one.name === other.name && sameTown && distanceM(one, other) < SAME_PLACE_M;
}

/** The places that a query may mean, best first. */
export function findPlaces({ world, local }: Atlas, query: string, near: Point | null): Place[] {
  const search = (text: string): Ranked[] =>
    [world, local.gazetteer].flatMap((gazetteer) => rank(gazetteer, wordsOf(text), near, MOST_PLACES));
  const folded = fold(query);
  const found = search(folded);
  const numbers = folded.match(NUMBER)?.map((number) => number.replace(' ', ''));
  if (numbers) found.push(...search(folded.replace(NUMBER, '')).map((each) => atHouse(local, each, numbers)));

  const scoreOf = ({ name, score }: Ranked): number =>
    score + (/[^ -~]/.test(name) && query.toLowerCase().startsWith(name.toLowerCase()) ? ACCENT_BONUS : 0);
  return found
    .sort((a, b) => scoreOf(b) - scoreOf(a))
    .filter((entry, index) => found.findIndex((other) => isSame(entry, other)) === index)
    .slice(0, MOST_PLACES)
    .map(placeOf);
}
