import type { Query } from 'firebase-admin/firestore';
import { handleKey } from '@/domain/accounts/fields';
import { withRating } from '@/domain/spots/rating';
import type { Sweep } from '../core/area';
import { finishAll } from '../core/background';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { deleteAll, workThrough } from '../core/work-through';
import { feedOf } from '../feed/entries';
import { friendshipsIn } from '../friends/friendships';
import { forgetMember } from '../moderation/forget-member';
import { discardMediaNow } from '../photos/discard-media';
import { withdrawVotesOf } from '../photos/votes';
import { holdingsOf } from './holdings';

async function withdrawRatings(server: Server, userId: string): Promise<void> {
  const { ratings, spots } = server.db;
  await workThrough(server, ratings.where('userId', '==', userId), async (work, { spotId, stars }, ref) => {
    const spot = await work.read(spots.doc(spotId));
    if (spot) work.update(spots.doc(spotId), withRating(spot, stars, null));
    work.delete(ref);
  });
}

async function cutTies(server: Server, userId: string): Promise<void> {
  const { checkIns, circles } = server.db;
  const without = (ids: string[]): string[] => ids.filter((id) => id !== userId);

  await workThrough(server, checkIns.where('taggedUserIds', 'array-contains', userId), (work, checkIn, ref) =>
    work.update(ref, { taggedUserIds: without(checkIn.taggedUserIds) }),
  );
  for (const [own, other] of [
    ['requesterId', 'addresseeId'],
    ['addresseeId', 'requesterId'],
  ] as const) {
    await workThrough(
      server,
      friendshipsIn(server).where(own, '==', userId),
      async (work, friendship, ref) => {
        work.delete(ref);
        const circleRef = circles.doc(friendship[other]);
        const [friend, circle] = await Promise.all([work.account(circleRef.id), work.read(circleRef)]);
        if (!friend || !circle) return;
        const friendIds = without(circle.friendIds);
        friend.stats.friends = friendIds.length;
        work.set(circleRef, { friendIds, hiddenIds: without(circle.hiddenIds) });
      },
    );
  }
}

/** Deleting check-ins and photos sets off the triggers that clear feeds, covers, votes and files. */
async function deleteHoldings(server: Server, userId: string): Promise<void> {
  const { notifications, receipts } = server.db;
  const queries: Query[] = [
    ...Object.values(holdingsOf(server, userId)),
    feedOf(server, userId),
    notifications.where('actorId', '==', userId),
    receipts.where('userId', '==', userId),
  ];
  for (const query of queries) await deleteAll(query);
}

async function disownSpots(server: Server, userId: string): Promise<void> {
  await workThrough(server, server.db.spots.where('creatorId', '==', userId), (work, _spot, ref) =>
    work.update(ref, { creatorId: null }),
  );
}

/** Every step can be repeated, and the account goes last, so a sweep that was cut short finds it again. */
async function erase(server: Server, userId: string): Promise<void> {
  const user = await Work.run(server, async (work) => {
    const account = await work.account(userId);
    if (!account || account.deleteAt === null || account.deleteAt > work.now) return null;
    account.closed = true;
    return account;
  });
  if (!user) return;

  await server.auth
    .deleteUsers([userId])
    .then(({ errors: [failure] }) => failure && Promise.reject(failure.error));
  for (const step of [forgetMember, withdrawRatings, withdrawVotesOf, disownSpots, cutTies, deleteHoldings])
    await step(server, userId);
  if (user.avatarUrl) await discardMediaNow(server, userId, [user.avatarUrl]);

  const { circles, handles, users, whereabouts } = server.db;
  await server.firestore
    .batch()
    .delete(circles.doc(userId))
    .delete(whereabouts.doc(userId))
    .delete(handles.doc(handleKey(user.handle)))
    .delete(users.doc(userId))
    .commit();
}

const ACCOUNTS_AT_ONCE = 5;

export const eraseDueAccounts: Sweep = async (server) => {
  const due = server.db.users.where('deleteAt', '<=', server.now).orderBy('deleteAt');
  const erasures: Promise<void>[] = [];
  for await (const page of pagesOf(due, ACCOUNTS_AT_ONCE)) {
    // One that fails must not hold up those behind it.
    const batch = page.map(({ id }) => erase(server, id));
    erasures.push(...batch);
    await Promise.allSettled(batch);
  }
  await finishAll(erasures);
};
