import { BOARD_LENGTH, type BoardRow } from './board';

type Score = Pick<BoardRow, 'id' | 'xp'>;

/** Most XP first. Ties go by id, descending, exactly as Firestore orders them. */
export function byStanding(a: Score, b: Score): number {
  return b.xp - a.xp || Number(a.id < b.id) - Number(a.id > b.id);
}

interface Viewer {
  id: string;
  hiddenIds: string[];
  /** Their row as it is now, and as the board holds it. */
  live: BoardRow | null;
  published: BoardRow | null;
}

/** The rows strictly between two scores. */
export interface Gap {
  after: Score;
  before: Score;
}

interface Standings {
  top: BoardRow[];
  /** The viewer's position, once the rows in `gap`, if there is one, are added. Null if they have no row. */
  position: number | null;
  gap: Gap | null;
}

/** The board as one member sees it: without blocked members, and with their own XP live. */
export function standingsOf(loaded: BoardRow[], moreBelow: boolean, viewer: Viewer): Standings {
  const { live, published } = viewer;
  const rows = [...loaded].sort(byStanding);
  const others = rows.filter(({ id }) => id !== viewer.id && !viewer.hiddenIds.includes(id));
  const last = rows.at(-1);

  if (live && last && moreBelow && byStanding(last, live) < 0) {
    // After a reversal, the viewer's published row stands above them, and would be counted as a rival.
    const ownInGap = published !== null && byStanding(last, published) < 0 && published.xp > live.xp;
    return {
      top: others,
      position: others.length + 1 - Number(ownInGap),
      gap: { after: { id: last.id, xp: last.xp }, before: { id: live.id, xp: live.xp } },
    };
  }

  const all = live ? [...others, live].sort(byStanding) : others;
  return { top: all.slice(0, BOARD_LENGTH), position: live && all.indexOf(live) + 1, gap: null };
}
