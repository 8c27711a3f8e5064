import { Refusal } from '@/domain/refusal';
import { keyFor, nameMatches } from '@/domain/zones/search';
import type { Zone } from '@/domain/zones/zone';
import type { Handler } from '../core/area';
import { read } from '../core/reads';
import { readPage } from '../moderation/queries';
import { zoneOf } from './store-zones';

const ZONES_A_PAGE = 25;
/** A search that finds little hands back its cursor after so many pages, rather than read on without end. */
const MOST_PAGES = 8;

export const listZones: Handler<'listZones'> = async ({ db: { restrictedZones } }, input) => {
  const search = input.search ?? '';
  const key = keyFor(search);
  const candidates = key ? restrictedZones.where('searchKeys', 'array-contains', key) : restrictedZones;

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
