import type { Query } from 'firebase-admin/firestore';
import type { Friendship } from '@/domain/friends/friendship';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Handler } from '../core/area';
import { find } from '../core/reads';
import { friendshipsIn } from './friendships';

const MOST_REQUESTS_LISTED = 200;

export const listFriends: Handler<'listFriends'> = async (call) => {
  const circle = await circleOf(call, call.userId);
  const { compare } = new Intl.Collator('en');
  return (await visiblePeople(call, circle, circle.friendIds)).sort((a, b) =>
    compare(a.displayName, b.displayName),
  );
};

function newest(requests: Query<Friendship>): Promise<Friendship[]> {
  return find(requests.orderBy('createdAt', 'desc').limit(MOST_REQUESTS_LISTED));
}

export const listFriendRequests: Handler<'listFriendRequests'> = async (call) => {
  const friendships = friendshipsIn(call);
  const [circle, toMe, fromMe] = await Promise.all([
    circleOf(call, call.userId),
    newest(friendships.where('addresseeId', '==', call.userId).where('status', '==', 'pending')),
    newest(friendships.where('requesterId', '==', call.userId).where('awaited', '==', true)),
  ]);
  const senderIds = toMe.map((request) => request.requesterId);
  const addresseeIds = fromMe.map((request) => request.addresseeId);
  const [received, sent] = await Promise.all([
    visiblePeople(call, circle, senderIds),
    visiblePeople(call, circle, addresseeIds),
  ]);
  return { received, sent };
};

export const listBlocked: Handler<'listBlocked'> = async (call) => {
  const blocks = friendshipsIn(call).where('status', '==', 'blocked');
  const [mine, againstMe] = await Promise.all([
    find(blocks.where('requesterId', '==', call.userId)),
    find(blocks.where('addresseeId', '==', call.userId)),
  ]);
  const people = await visiblePeople(
    call,
    { friendIds: [], hiddenIds: againstMe.map((block) => block.requesterId) },
    mine.map((block) => block.addresseeId),
  );
  const cards = new Map(people.map((person) => [person.id, person]));
  return mine
    .sort((a, b) => b.createdAt - a.createdAt)
    .map(({ addresseeId, createdAt }) => ({
      userId: addresseeId,
      person: cards.get(addresseeId) ?? null,
      blockedAt: createdAt,
    }));
};
