import fc from 'fast-check';
import { rankFor, rankProgress } from './ranks';

test.each([
  [0, 0, 100],
  [99, 0.99, 1],
  [100, 0, 300],
  [399, 299 / 300, 1],
  [400, 0, 500],
])('at %i XP the bar stands at %f, with %i XP missing', (xp, share, missing) => {
  expect(rankProgress(xp)).toEqual({ share, missing });
});

test('the missing XP is exactly what reaches the next rank', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (xp) => {
      const { missing } = rankProgress(xp);
      expect([rankFor(xp + missing - 1), rankFor(xp + missing)]).toEqual([rankFor(xp), rankFor(xp) + 1]);
    }),
  );
});
