import type { Query } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { keysFor, nameMatches } from '@/domain/zones/search';
import type { Zone } from '@/domain/zones/zone';
import type { Handler } from '../core/area';
import { read } from '../core/reads';
import { readPage } from '../moderation/queries';
import { zoneOf } from './store-zones';

const ZONES_A_PAGE = 25;
/** A search that finds little hands back its cursor after so many pages, rather than read on without end. */
const MOST_PAGES = 8;
/** Counting up to this many costs one read. */
const MOST_COUNTED = 1000;

/** The zones under a search's rarest key: a city has hundreds called "School". */
async function candidatesFor<T>(zones: Query<T>, search: string): Promise<Query<T>> {
  const queries = keysFor(search).map((key) => zones.where('searchKeys', 'array-contains', key));
  if (queries.length < 2) return queries[0] ?? zones;
  const sizes = await Promise.all(
    queries.map(async (query) => (await query.limit(MOST_COUNTED).count().get()).data().count),
  );
  return queries[sizes.indexOf(Math.min(...sizes))] ?? zones;
}

export const listZones: Handler<'listZones'> = async ({ db: { restrictedZones } }, input) => {
  const search = input.search ?? '';
  const candidates = await candidatesFor(restrictedZones, search);

  const items: Zone[] = [];
  let cursor = input.cursor ?? null;
  for (let pages = 1; pages <= MOST_PAGES; pages++) {
    const page = await readPage(candidates, {
      by: 'updatedAt',
      direction: 'desc',
      size: ZONES_A_PAGE,
      cursor,
    });
    items.push(...page.items.filter((zone) => nameMatches(zone.name, search)).map(zoneOf));
    cursor = page.next;
    if (!cursor || items.length >= ZONES_A_PAGE) break;
  }
  return { items, next: cursor };
};

export const getZone: Handler<'getZone'> = async ({ db }, { zoneId }) => {
  const stored = await read(db.restrictedZones.doc(zoneId));
  if (!stored) throw new Refusal('not-found');
  return zoneOf(stored);
};
