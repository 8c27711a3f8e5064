import { isDeepStrictEqual } from 'node:util';
import type { User } from '@/domain/accounts/user';
import {
  afterMove,
  eitherIs,
  type Friendship,
  friendshipId,
  MOST_FRIENDS,
  type Move,
  type Pair,
  type Stance,
} from '@/domain/friends/friendship';
import { Refusal } from '@/domain/refusal';
import type { Work } from '../core/work';
import { markNoticeRead, notify, withdrawNotice, withdrawNoticesFrom } from '../notifications/notify';
import { friendshipsIn } from './friendships';

/** One direction of a pair, before and after a move. */
interface Side {
  requesterId: string;
  addresseeId: string;
  stored: Friendship | null;
  stance: Stance | null;
}

function saveStance(work: Work, { requesterId, addresseeId, stored, stance }: Side): void {
  if (stance === stored) return;
  const ref = friendshipsIn(work.server).doc(friendshipId(requesterId, addresseeId));
  if (!stance) return work.delete(ref);
  // An answer keeps the request's date, or a decline would show in the order of the sender's list.
  const createdAt = stored?.awaited && stance.status !== 'blocked' ? stored.createdAt : work.now;
  work.set(ref, { ...stance, id: ref.id, requesterId, addresseeId, createdAt, updatedAt: work.now });
}

function withMember(ids: string[], id: string, belongs: boolean): string[] {
  return belongs ? [...new Set([...ids, id])] : ids.filter((other) => other !== id);
}

async function saveCircle(work: Work, { requesterId, addresseeId }: Side, pair: Pair): Promise<void> {
  const ref = work.db.circles.doc(requesterId);
  const [user, stored] = await Promise.all([work.account(requesterId), work.read(ref)]);
  if (!user || !stored) return;
  const circle = {
    friendIds: withMember(stored.friendIds, addresseeId, eitherIs('accepted', pair)),
    hiddenIds: withMember(stored.hiddenIds, addresseeId, eitherIs('blocked', pair)),
  };
  user.stats.friends = circle.friendIds.length;
  if (!isDeepStrictEqual(circle, stored)) work.set(ref, circle);
}

async function saveNotices(work: Work, side: Side, pair: Pair): Promise<void> {
  const { requesterId, addresseeId, stored, stance } = side;
  if (eitherIs('blocked', pair)) return withdrawNoticesFrom(work, addresseeId, requesterId);
  if (stance === stored) return;
  const notice = { userId: addresseeId, type: 'friendRequest', refId: requesterId } as const;
  if (stance?.status === 'pending') await notify(work, { ...notice, actorId: requesterId });
  else if (stance?.status === 'accepted') await markNoticeRead(work, notice);
  else withdrawNotice(work, notice);
}

function requireRoom(me: User, other: User, befriending: boolean): void {
  if (me.stats.friends >= MOST_FRIENDS) throw new Refusal('too-many-friends');
  if (befriending && other.stats.friends >= MOST_FRIENDS) throw new Refusal('their-friends-full');
}

/** The steps of one move. Someone who is blocked gets the answers that a missing member would give. */
export function makeMove(move: Move): (work: Work, me: User, input: { userId: string }) => Promise<void> {
  return async (work, me, { userId: otherId }) => {
    if (otherId === me.id) throw new Refusal('not-allowed');
    const friendships = friendshipsIn(work.server);
    const [other, mine, theirs] = await Promise.all([
      work.account(otherId),
      work.read(friendships.doc(friendshipId(me.id, otherId))),
      work.read(friendships.doc(friendshipId(otherId, me.id))),
    ]);
    const before = { mine, theirs };
    const after = afterMove(before, move);
    const approaches = move === 'request' || move === 'accept';
    const gone = !other || other.closed;
    if (!after || (approaches && (gone || other.deleteAt !== null))) throw new Refusal('not-found');
    if (!other || (gone && move !== 'unblock') || after === before) return;
    if (approaches) requireRoom(me, other, eitherIs('accepted', after));

    const sides: Side[] = [
      { requesterId: me.id, addresseeId: otherId, stored: mine, stance: after.mine },
      { requesterId: otherId, addresseeId: me.id, stored: theirs, stance: after.theirs },
    ];
    for (const side of sides) saveStance(work, side);
    await Promise.all(
      sides.flatMap((side) => [saveCircle(work, side, after), saveNotices(work, side, after)]),
    );
  };
}
