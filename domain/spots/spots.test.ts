import fc from 'fast-check';
import { DAY } from '../time';
import { withRating } from './rating';
import { rewardClock } from './reward';
import { isSimilarName } from './similar-name';

test.each([
  ['Heron Bench', '  HERON   bench!'],
  ['Café Terrasse', 'cafe-terrasse'],
  ['Müllers Wiese', "Mueller's Wiese"],
  ['Große Eiche', 'Grosse Eiche'],
  ['Heron Bench', 'Bench, Heron'],
  ['Heron Bench', 'Heronbench'],
  ['Heron Bench', 'Heron Bnech'],
  ['Heron Bench', 'bench herron'],
  ['Sunset Lookout', 'Sunsett Lokout'],
  ['The Lookout', 'Lookout'],
  ['Old Oak', 'Old Oka'],
  ['Old Oak Bench', 'Bench by the old oak'],
  ['Bench 2', 'bench #2'],
  ['Скамейка у реки', 'скамейка у реки'],
])('"%s" and "%s" name one spot', (one, other) => {
  expect([isSimilarName(one, other), isSimilarName(other, one)]).toEqual([true, true]);
});

test.each([
  ['North Bench', 'South Bench'],
  ['East Gate', 'West Gate'],
  ['Bench 1', 'Bench 2'],
  ['Pier A', 'Pier B'],
  ['Bench', 'Heron Bench'],
  ['Oak Bench', 'Elm Bench'],
  ['The Hill', 'The Mill'],
  ['公园东门', '公园西门'],
  ['🌄🌄🌄', '🌲🌲🌲'],
])('"%s" and "%s" name two spots', (one, other) => {
  expect([isSimilarName(one, other), isSimilarName(other, one)]).toEqual([false, false]);
});

test('the average is exact after any run of new, changed and withdrawn ratings', () => {
  const change = fc.tuple(fc.nat(30), fc.option(fc.integer({ min: 1, max: 5 })));
  fc.assert(
    fc.property(fc.array(change, { maxLength: 300, size: 'max' }), (changes) => {
      const given = new Map();
      let summary = { ratingAvg: 0, ratingCount: 0 };
      for (const [member, stars] of changes) {
        summary = withRating(summary, given.get(member) ?? null, stars);
        given.set(member, stars);
      }
      const standing = [...given.values()].filter(Boolean);
      const sum = standing.reduce((total, stars) => total + stars, 0);
      expect(summary).toEqual({ ratingAvg: sum && sum / standing.length, ratingCount: standing.length });
    }),
  );
});

test('a reward is put off by exactly the time that a zone or a moderator hid its spot', () => {
  const spell = fc.tuple(fc.subarray(['reports', 'zone', 'moderator']), fc.nat(DAY));
  fc.assert(
    fc.property(fc.array(spell), (spells) => {
      let [clock, now, hiddenFor] = [{ rewardDueAt: DAY }, 0, 0];
      for (const [hiddenBy, length] of spells) {
        clock = rewardClock({ ...clock, hiddenBy }, now);
        now += length;
        if (hiddenBy.includes('zone') || hiddenBy.includes('moderator')) hiddenFor += length;
      }
      expect(rewardClock({ ...clock, hiddenBy: [] }, now)).toEqual({
        rewardDueAt: DAY + hiddenFor,
        rewardPausedAt: null,
      });
    }),
  );
});
