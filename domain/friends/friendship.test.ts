import fc from 'fast-check';
import { afterMove, eitherIs } from './friendship';
import { handlePrefix, peopleMatching, searchProblem } from './handle-search';

const MOVES = ['request', 'request', 'cancel', 'accept', 'decline', 'unfriend', 'block', 'unblock'];
const histories = fc.array(fc.tuple(fc.constantFrom('ada', 'bo'), fc.constantFrom(...MOVES)), {
  maxLength: 30,
  size: 'max',
});
const OTHER = { ada: 'bo', bo: 'ada' };

/** Hands `check` each move of many histories, with the pair as the mover sees it before and after. */
function forEveryMove(start) {
  fc.assert(
    fc.property(histories, (history) => {
      const stances = { ada: null, bo: null };
      const check = start();
      for (const [who, move] of history) {
        const before = { mine: stances[who], theirs: stances[OTHER[who]] };
        const after = afterMove(before, move) ?? before;
        [stances[who], stances[OTHER[who]]] = [after.mine, after.theirs];
        check({ who, move, before, after });
      }
    }),
    { numRuns: 400 },
  );
}

test('a friendship begins only when the other member is waiting for it', () =>
  forEveryMove(() => ({ move, before, after }) => {
    const began = eitherIs('accepted', after) && !eitherIs('accepted', before);
    expect(!began || (before.theirs?.awaited && ['request', 'accept'].includes(move))).toBe(true);
  }));

test('a block stands until the one who made it lifts it, with no friendship or request beside it', () =>
  forEveryMove(() => {
    const blocking = { ada: false, bo: false };
    return ({ who, move, after }) => {
      if (move.endsWith('block')) blocking[who] = move === 'block';
      expect([after.mine?.status === 'blocked', after.theirs?.status === 'blocked']).toEqual([
        blocking[who],
        blocking[OTHER[who]],
      ]);
      const tied = eitherIs('accepted', after) || after.mine?.awaited || after.theirs?.awaited;
      expect(eitherIs('blocked', after) && tied).toBeFalsy();
    };
  }));

test('a declined sender never gets another request through, unless the two have been friends since', () =>
  forEveryMove(() => {
    const declined = new Set();
    return ({ who, move, before, after }) => {
      if (move === 'decline' && before.theirs?.status === 'pending') declined.add(OTHER[who]);
      if (eitherIs('accepted', after)) declined.clear();
      expect(declined.has(who) && after.mine?.status === 'pending').toBe(false);
    };
  }));

test('repeating a move changes nothing', () =>
  forEveryMove(
    () =>
      ({ move, after }) =>
        expect(afterMove(after, move) ?? after).toBe(after),
  ));

test.each(['theo_out', '@THEO_Out', ' @Théo out ', '\uFEFFtheo_out'])(
  '%j searches for the same handles',
  (typed) => {
    expect([handlePrefix(typed), searchProblem(typed)]).toEqual(['theo_out', null]);
  },
);

test('a search that cannot match says why', () => {
  expect(searchProblem('@l')).toContain('at least 2');
  expect(searchProblem('лена')).toContain('only the letters');
});

test('friends are found by any part of their name or handle', () => {
  const people = [
    { displayName: 'Sofía', handle: 'sol_y_mar' },
    { displayName: 'Kofi', handle: 'walks' },
  ];
  const names = (typed) => peopleMatching(people, typed).map(({ displayName }) => displayName);
  expect([names('SOFIA'), names('@sol_y'), names('ofi'), names(' '), names('zed')]).toEqual([
    ['Sofía'],
    ['Sofía'],
    ['Sofía', 'Kofi'],
    ['Sofía', 'Kofi'],
    [],
  ]);
});
