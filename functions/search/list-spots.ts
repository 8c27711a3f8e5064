import { asPin } from '@/domain/map/pin';
import type { ListedSpot } from '@/domain/search/contract';
import type { Spot } from '@/domain/spots/spot';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Call, Handler } from '../core/area';
import { readAll } from '../core/reads';

export async function spotsOnMap({ db }: Call, spotIds: string[]): Promise<Spot[]> {
  const spots = await readAll([...new Set(spotIds)].map((id) => db.spots.doc(id)));
  return spots.filter((spot) => spot.status === 'visible');
}

/** Spots as the caller may see them: with no creator, and no cover by someone who is blocked or gone. */
export async function asListed(call: Call, spots: Spot[]): Promise<ListedSpot[]> {
  const uploaderIds = spots.flatMap((spot) => spot.cover?.uploaderId ?? []);
  const people =
    uploaderIds.length > 0 ? await visiblePeople(call, await circleOf(call, call.userId), uploaderIds) : [];
  return spots.map((spot) => ({
    ...asPin(spot),
    address: spot.address,
    cover: people.some(({ id }) => id === spot.cover?.uploaderId) ? spot.cover : null,
  }));
}

export const listSpots: Handler<'listSpots'> = async (call, { spotIds }) => ({
  spots: await asListed(call, await spotsOnMap(call, spotIds)),
});
