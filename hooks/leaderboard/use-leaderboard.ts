import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { BOARD_LENGTH, type BoardRow, type Period, rowOf, type Scope } from '@/domain/leaderboard/board';
import { standingsOf } from '@/domain/leaderboard/standings';
import { countRows, watchRowsOf, watchTopRows } from '@/services/leaderboard';
import type { Loaded } from '../data/loaded';
import { useFetched } from '../data/use-fetched';
import { useLive } from '../data/use-live';

interface Leaderboard extends Loaded<BoardRow[]> {
  /** The member's live row; null if they are not on this board. */
  own: BoardRow | null;
  /** Null too while it is being counted. */
  position: number | null;
}

function useRows({ board, week }: Period, scope: Scope): Loaded<BoardRow[]> {
  const { connection } = useAdapters();
  const { me, circle } = useMember();
  // As text, so that a new copy of the same circle does not read the whole board again.
  const among = scope === 'friends' ? [me.id, ...circle.friendIds].join() : null;
  const watch = useMemo(
    () =>
      among
        ? watchRowsOf(connection, { board, week }, among.split(','))
        : watchTopRows(connection, { board, week }),
    [connection, board, week, among],
  );
  // It keeps listening behind other tabs: an hour's changes cost less than reading the board at each visit.
  return useLive(`${board}/${week}/${scope}`, watch);
}

export function useLeaderboard(period: Period, scope: Scope): Leaderboard {
  const { connection } = useAdapters();
  const { me, circle } = useMember();
  const focused = useIsFocused();
  const rows = useRows(period, scope);

  const own = rowOf(me, me, period);
  const viewer = {
    id: me.id,
    hiddenIds: circle.hiddenIds,
    live: own,
    published: rowOf(me, me.published, period),
  };
  const standings =
    rows.data && standingsOf(rows.data, scope === 'everyone' && rows.data.length === BOARD_LENGTH, viewer);

  const gap = standings?.gap;
  const counted = useFetched(
    ['rowsBetween', period, gap],
    async () => (gap ? countRows(connection, period, gap) : 0),
    {
      enabled: focused && Boolean(gap),
    },
  );
  const between = gap ? counted.data : 0;
  const position =
    typeof standings?.position === 'number' && between !== undefined ? standings.position + between : null;
  return { ...rows, data: standings?.top, own, position };
}
