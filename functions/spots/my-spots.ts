import { FieldPath } from 'firebase-admin/firestore';
import type { MySpot } from '@/domain/spots/contract';
import type { Spot } from '@/domain/spots/spot';
import { circleOf } from '../accounts/people';
import type { Handler } from '../core/area';
import { find } from '../core/reads';
import { pinOf } from './pin-of';
import { rewardOf } from './reward-of';

const PAGE_SIZE = 20;

export const mySpots: Handler<'mySpots'> = async (call, { after }) => {
  const newestFirst = call.db.spots
    .where('creatorId', '==', call.userId)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE);
  const [spots, { hiddenIds }] = await Promise.all([
    find(after ? newestFirst.startAfter(after.createdAt, after.id) : newestFirst),
    circleOf(call, call.userId),
  ]);

  const listed = async (spot: Spot): Promise<MySpot> => ({
    ...pinOf(spot),
    cover: spot.cover && !hiddenIds.includes(spot.cover.uploaderId) ? spot.cover : null,
    status: spot.status,
    hiddenBy: spot.hiddenBy,
    reward: await rewardOf(call, spot),
  });
  const last = spots[PAGE_SIZE - 1];
  return {
    items: await Promise.all(spots.map(listed)),
    next: last ? { createdAt: last.createdAt, id: last.id } : null,
  };
};
