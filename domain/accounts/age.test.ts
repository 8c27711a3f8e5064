import fc from 'fast-check';
import { MINUTE, utcDay } from '../time';
import { isAdult } from './age';

test('adulthood begins at local midnight on the 18th birthday, from UTC−12 to UTC+14', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1990, max: 2020 }),
      fc.integer({ min: 0, max: 11 }),
      fc.integer({ min: 1, max: 28 }),
      fc.integer({ min: -48, max: 56 }),
      (year, month, day, quarterHours) => {
        const offset = quarterHours * 15;
        const midnight = Date.UTC(year + 18, month, day) - offset * MINUTE;
        const born = utcDay(Date.UTC(year, month, day));
        expect([isAdult(born, midnight - 1, offset), isAdult(born, midnight, offset)]).toEqual([false, true]);
      },
    ),
  );
});

test.each([
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['2010-02-28', '2028-02-29', true],
  ['2010-03-01', '2028-02-29', false],
  ['9999-01-01', '2027-01-01', false],
])('born %s, on %s: adult is %s', (born, today, adult) => {
  expect(isAdult(born, Date.parse(`${today}T12:00:00Z`), 0)).toBe(adult);
});
