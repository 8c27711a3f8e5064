import fc from 'fast-check';
import { HOUR, MINUTE, utcDay, weekId } from '../time';
import { rankFor, xpForRank } from './ranks';
import { stillCounting, whyNoReward } from './rewards';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
])('%i XP is rank %i', (xp, rank) => {
  expect(rankFor(xp)).toBe(rank);
});

test('any XP lies between the start of its rank and the start of the next', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (xp) => {
      expect(xpForRank(rankFor(xp))).toBeLessThanOrEqual(xp);
      expect(xpForRank(rankFor(xp) + 1)).toBeGreaterThan(xp);
    }),
  );
});

test('remembering only recent rewards pays exactly what the whole history would', () => {
  const outings = fc.array(fc.tuple(fc.constantFrom(...'abcdefgh'), fc.nat(150)), {
    minLength: 30,
    maxLength: 90,
  });
  fc.assert(
    fc.property(outings, (steps) => {
      const history = [];
      let remembered = [];
      let now = Date.UTC(2027, 0, 1);
      for (const [spotId, minutes] of steps) {
        now += minutes * MINUTE;
        remembered = stillCounting(remembered, now);
        const due =
          history.every((visit) => visit.spotId !== spotId || now - visit.at >= 4 * HOUR) &&
          history.filter(({ at }) => utcDay(at) === utcDay(now)).length < 10;
        expect(whyNoReward(remembered, spotId, now) === null).toBe(due);
        if (due) [history, remembered].forEach((list) => list.push({ spotId, at: now }));
      }
    }),
  );
});

test('the week turns at Monday 00:00 UTC', () => {
  const monday = Date.UTC(2027, 0, 4);
  expect([weekId(monday - 1), weekId(monday)]).toEqual(['2026-12-28', '2027-01-04']);
});
