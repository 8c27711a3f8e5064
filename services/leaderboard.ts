import {
  collection,
  documentId,
  endBefore,
  getCountFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { BOARD_LENGTH, type BoardRow, type Period, rowsPath } from '@/domain/leaderboard/board';
import type { Gap } from '@/domain/leaderboard/standings';
import type { Connection } from './connection';
import { fromServer, type Watch, watchQuery } from './firestore';

/** Firestore's limit for `in`. */
const IDS_A_QUERY = 30;

function ranked({ firestore }: Connection, { board, week }: Period): Query {
  return query(
    collection(firestore, rowsPath(board)),
    ...(board === 'weekly' ? [where('week', '==', week)] : []),
    orderBy('xp', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

export function watchTopRows(connection: Connection, period: Period): Watch<BoardRow[]> {
  return watchQuery(query(ranked(connection, period), limit(BOARD_LENGTH)));
}

/** The rows of at least one member, in no order. Nothing is reported until every listener has answered. */
export function watchRowsOf(
  { firestore }: Connection,
  { board, week }: Period,
  userIds: string[],
): Watch<BoardRow[]> {
  const watches = Array.from({ length: Math.ceil(userIds.length / IDS_A_QUERY) }, (_, index) => {
    const ids = userIds.slice(index * IDS_A_QUERY, (index + 1) * IDS_A_QUERY);
    return watchQuery<BoardRow>(
      query(collection(firestore, rowsPath(board)), where(documentId(), 'in', ids)),
    );
  });
  return (onData, onError) => {
    const answers = new Map<number, BoardRow[]>();
    const stops = watches.map((watch, index) =>
      watch((rows) => {
        // Last week's rows stay until the first sweep of this one.
        answers.set(
          index,
          rows.filter((row) => row.week === null || row.week === week),
        );
        if (answers.size === watches.length) onData([...answers.values()].flat());
      }, onError),
    );
    return () => stops.forEach((stop) => stop());
  };
}

/** Costs one read for each 1,000 rows. */
export async function countRows(
  connection: Connection,
  period: Period,
  { after, before }: Gap,
): Promise<number> {
  const between = query(
    ranked(connection, period),
    startAfter(after.xp, after.id),
    endBefore(before.xp, before.id),
  );
  return (await fromServer(() => getCountFromServer(between))).data().count;
}
