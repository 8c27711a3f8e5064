import { appearanceOf, type Profile, type User } from '../accounts/user';
import { rankFor } from '../rewards/ranks';

export const BOARDS = ['weekly', 'allTime'] as const;
export type Board = (typeof BOARDS)[number];
export const BOARD_NAMES: Record<Board, string> = { weekly: 'Weekly', allTime: 'All-time' };

export type Scope = 'everyone' | 'friends';
export const SCOPE_NAMES: Record<Scope, string> = { everyone: 'Everyone', friends: 'Friends' };

export const BOARD_LENGTH = 100;

/** `leaderboards/{board}/rows/{id}`: a member's card, with the XP that counts on this board. */
export interface BoardRow extends Profile {
  /** The week that a weekly row belongs to. Null on the all-time board. */
  week: string | null;
}

/** One board at one time. */
export interface Period {
  board: Board;
  /** The current week's id. */
  week: string;
}

export function rowsPath(board: Board): string {
  return `leaderboards/${board}/rows`;
}

/** A member's row from their live or published `sums`. Null if they opted out, are leaving or have no XP there. */
export function rowOf(user: User, sums: Pick<User, 'xp' | 'week'>, { board, week }: Period): BoardRow | null {
  const weekly = board === 'weekly';
  const xp = weekly ? (sums.week.id === week ? sums.week.xp : 0) : sums.xp;
  if (xp === 0 || !user.showOnLeaderboard || user.deleteAt !== null || user.closed) return null;
  return { ...appearanceOf(user), xp, rank: rankFor(sums.xp), week: weekly ? week : null };
}
