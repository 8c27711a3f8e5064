import fc from 'fast-check';
import { BOARD_LENGTH } from './board';
import { byStanding, standingsOf } from './standings';

const row = (id, xp) => (xp > 0 ? { id, xp } : null);

/** What the app shows, with the server's two queries played out on `board`. */
function shown(board, viewer) {
  const loaded = [...board].sort(byStanding).slice(0, BOARD_LENGTH);
  const { top, position, gap } = standingsOf(loaded, loaded.length === BOARD_LENGTH, viewer);
  const between = board.filter(
    (each) => gap && byStanding(gap.after, each) < 0 && byStanding(each, gap.before) < 0,
  );
  return { top, position: position === null ? null : position + between.length };
}

test('the position is that in the whole board with live XP, through ties and a stale published row', () => {
  const xp = fc.nat(12);
  const rivals = fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 260, size: 'max' });
  fc.assert(
    fc.property(rivals, xp, xp, fc.nat(260), (scores, liveXp, publishedXp, slot) => {
      const id = `m${slot}-me`;
      const [live, published] = [row(id, liveXp), row(id, publishedXp)];
      const others = scores.map((score, index) => row(`m${index}`, score));
      const truth = [...others, live].filter(Boolean).sort(byStanding);

      const { top, position } = shown([...others, published].filter(Boolean), {
        id,
        hiddenIds: [],
        live,
        published,
      });
      expect(position).toBe(live && truth.indexOf(live) + 1);
      expect(top).toEqual(truth.slice(0, top.length));
      expect(top.length).toBeGreaterThanOrEqual(Math.min(truth.length, BOARD_LENGTH - 1));
    }),
  );
});

test('a blocked member leaves no row and no gap in the numbering', () => {
  const live = row('me', 20);
  const board = [row('ada', 60), row('bob', 40), live];
  expect(shown(board, { id: 'me', hiddenIds: ['bob'], live, published: live })).toEqual({
    top: [board[0], live],
    position: 2,
  });
});
