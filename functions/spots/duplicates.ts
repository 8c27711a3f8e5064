import { type Bounds, boundsAround, splitBounds } from '@/domain/geo/bounds';
import { distanceM } from '@/domain/geo/point';
import { Refusal } from '@/domain/refusal';
import { isSimilarName, SAME_SPOT_M } from '@/domain/spots/similar-name';
import { canOpen, type Spot } from '@/domain/spots/spot';
import { collectionOf } from '../core/collections';
import { find } from '../core/reads';
import type { Work } from '../core/work';
import { pinOf } from './pin-of';

/** Bands of latitude are about 111 m high, so the surroundings of a spot touch at most two. */
function bandOf(lat: number): string {
  return String(Math.floor((lat + 90) * 1000));
}

/**
 * Makes saves near each other conflict, so that one of them runs again and finds the other: each reads the
 * counters of the bands around it, and raises that of its own.
 */
async function takeTurn(work: Work, lat: number, { south, north }: Bounds): Promise<void> {
  const bands = collectionOf<{ saves: number }>(work.server.firestore, 'spotBands');
  for (const band of new Set([bandOf(south), bandOf(north)])) {
    const counter = await work.read(bands.doc(band));
    if (band === bandOf(lat)) work.set(bands.doc(band), { saves: (counter?.saves ?? 0) + 1 });
  }
}

async function spotsWithin({ db }: Work, bounds: Bounds): Promise<Spot[]> {
  const parts = splitBounds(bounds).map(({ south, west, north, east }) =>
    find(
      db.spots
        .where('lat', '>=', south)
        .where('lat', '<=', north)
        .where('lng', '>=', west)
        .where('lng', '<=', east),
    ),
  );
  return (await Promise.all(parts)).flat();
}

/** Refuses a name that another spot at this place already has, and says which spot that is. */
export async function refuseDuplicate(
  work: Work,
  spot: Pick<Spot, 'id' | 'name' | 'lat' | 'lng'>,
): Promise<void> {
  const around = boundsAround(spot, SAME_SPOT_M + 1);
  await takeTurn(work, spot.lat, around);

  const twins = (await spotsWithin(work, around))
    .filter((other) => other.id !== spot.id && other.status !== 'removed')
    .filter((other) => distanceM(other, spot) <= SAME_SPOT_M && isSimilarName(other.name, spot.name))
    .sort((a, b) => distanceM(a, spot) - distanceM(b, spot));
  const existing = twins.find(canOpen);
  if (existing) throw new Refusal('duplicate-spot', { existing: pinOf(existing) });
  if (twins.length > 0) throw new Refusal('duplicate-hidden-spot');
}
