import { pinsAround } from '@/domain/map/nearby';
import type { Pin } from '@/domain/map/pin';
import { tileReader } from '@/domain/map/tiles';
import { matchSpots, queryTerm } from '@/domain/search/spot-names';
import { CATEGORIES } from '@/domain/spots/spot';
import type { Handler } from '../core/area';
import { read } from '../core/reads';
import { asListed, spotsOnMap } from './list-spots';
import { spotNamesIn } from './spot-names';

const MOST_FROM_AFAR = 6;

/** Map tiles hold every name nearby, so those are matched loosely. The name index adds spots anywhere else. */
export const searchSpots: Handler<'searchSpots'> = async (call, { query, near }) => {
  const term = queryTerm(query);
  if (!term) return { spots: [] };

  const readTile = tileReader((id) => read(call.db.mapTiles.doc(id)));
  const [pins, filed] = await Promise.all([
    near ? pinsAround(near, CATEGORIES, readTile) : ([] as Pin[]),
    spotNamesIn(call).where('terms', 'array-contains', term).select().limit(MOST_FROM_AFAR).get(),
  ]);
  const candidates = [...matchSpots(pins, query, near), ...filed.docs].map(({ id }) => id);
  return { spots: await asListed(call, matchSpots(await spotsOnMap(call, candidates), query, near)) };
};
