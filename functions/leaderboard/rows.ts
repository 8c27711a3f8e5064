import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { User } from '@/domain/accounts/user';
import { type Board, type BoardRow, BOARDS, rowOf, rowsPath } from '@/domain/leaderboard/board';
import { weekId } from '@/domain/time';
import type { Trigger } from '../core/area';
import { collectionOf } from '../core/collections';
import type { Server } from '../core/server';
import { Work } from '../core/work';

export function rowsOn(
  { firestore }: Pick<Server, 'firestore'>,
  board: Board,
): CollectionReference<BoardRow> {
  return collectionOf(firestore, rowsPath(board));
}

/** Makes a member's rows agree with their card, their choice to appear and their published sums. */
export async function alignRows(work: Work, userId: string): Promise<void> {
  const user = await work.account(userId);
  for (const board of BOARDS) {
    const ref = rowsOn(work.server, board).doc(userId);
    const row = user && rowOf(user, user.published, { board, week: weekId(work.now) });
    if (row) work.set(ref, row);
    else work.delete(ref);
  }
}

/** Both sides get the same sums, because the sweep that changes those writes the rows itself. */
function changesRows(before: User | null, after: User, week: string): boolean {
  return BOARDS.some((board) => {
    const rowFor = (user: User | null): BoardRow | null =>
      user && rowOf(user, after.published, { board, week });
    return !isDeepStrictEqual(rowFor(before), rowFor(after));
  });
}

export const keepRowsCurrent: Trigger<'users'> = async (server, { id, before, after }) => {
  // Asking about the published week also catches a row that is left from a week just ended.
  if (after && !changesRows(before, after, after.published.week.id)) return;
  await Work.run(server, (work) => alignRows(work, id));
};
