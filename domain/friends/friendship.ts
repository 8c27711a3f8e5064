import type { Millis } from '../time';

export const MOST_FRIENDS = 1000;

/** Where one member stands towards another. */
export interface Stance {
  status: 'pending' | 'accepted' | 'declined' | 'blocked';
  /** The requester sees it as waiting for an answer, which they still do after a decline. */
  awaited: boolean;
  /** It was declined once. That outlasts cancelling and blocking, so that asking again reaches nobody. */
  turnedDown: boolean;
}

/** `friendships/{id}`: one for each direction. A block's `requesterId` is the member who blocked. */
export interface Friendship extends Stance {
  id: string;
  requesterId: string;
  addresseeId: string;
  createdAt: Millis;
  updatedAt: Millis;
}

export function friendshipId(requesterId: string, addresseeId: string): string {
  return `${requesterId}_${addresseeId}`;
}

/** Both directions, as the member who makes a move sees them. */
export interface Pair {
  mine: Stance | null;
  theirs: Stance | null;
}

export type Move = 'request' | 'cancel' | 'accept' | 'decline' | 'unfriend' | 'block' | 'unblock';

const PENDING: Stance = { status: 'pending', awaited: true, turnedDown: false };
const DECLINED: Stance = { status: 'declined', awaited: true, turnedDown: true };
const BEFRIENDED: Pair = { mine: null, theirs: { status: 'accepted', awaited: false, turnedDown: false } };

export function eitherIs(status: Stance['status'], { mine, theirs }: Pair): boolean {
  return mine?.status === status || theirs?.status === status;
}

function ended(stance: Stance | null): Stance | null {
  return stance?.turnedDown ? { ...DECLINED, awaited: false } : null;
}

/** The pair after a move, or null if there is nobody to ask or nothing to accept. A repeat changes nothing. */
export function afterMove(pair: Pair, move: Move): Pair | null {
  const { mine, theirs } = pair;
  const friends = eitherIs('accepted', pair);
  switch (move) {
    case 'request':
      if (eitherIs('blocked', pair)) return null;
      if (friends || mine?.awaited) return pair;
      return theirs?.awaited ? BEFRIENDED : { theirs, mine: mine?.turnedDown ? DECLINED : PENDING };
    case 'cancel':
      return mine?.awaited ? { theirs, mine: ended(mine) } : pair;
    case 'accept':
      if (friends) return pair;
      return theirs?.status === 'pending' ? BEFRIENDED : null;
    case 'decline':
      return theirs?.status === 'pending' ? { mine, theirs: DECLINED } : pair;
    case 'unfriend':
      return friends ? { mine: null, theirs: null } : pair;
    case 'block':
      if (mine?.status === 'blocked') return pair;
      return {
        mine: { status: 'blocked', awaited: false, turnedDown: mine?.turnedDown ?? false },
        theirs: theirs?.status === 'blocked' ? theirs : ended(theirs),
      };
    case 'unblock':
      return mine?.status === 'blocked' ? { theirs, mine: ended(mine) } : pair;
  }
}
