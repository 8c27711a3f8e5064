import { newUser } from '../accounts/user';
import { dueAchievements, isNewcomer, nextAchievement } from './awards';
import { ACHIEVEMENTS } from './catalogue';
import { progressOn } from './criterion';

const fresh = newUser({ id: 'ada' }, 0);
const having = (stats, achievementIds = []) => ({ stats: { ...fresh.stats, ...stats }, achievementIds });
const due = (user) => dueAchievements(user).map(({ id }) => id);

test.each(['id', 'title', 'criterion'])('no two achievements share their %s', (field) => {
  expect(new Set(ACHIEVEMENTS.map((achievement) => achievement[field])).size).toBe(ACHIEVEMENTS.length);
});

test('a description names the number that its criterion asks for', () => {
  for (const { description, criterion } of ACHIEVEMENTS) {
    expect([description, Number(/\d+/.exec(description) ?? 1)]).toEqual([
      description,
      progressOn(criterion, fresh.stats).needed,
    ]);
  }
});

test('an achievement falls due at its number, and only until it is earned', () => {
  expect(due(fresh)).toEqual([]);
  expect(due(having({ friends: 9 }))).toEqual(['good-company']);
  expect(due(having({ friends: 10 }, ['good-company']))).toEqual(['campfire']);
});

test('a category whose last check-in was deleted no longer counts', () => {
  const { stats } = having({ visited: { park: 7, bench: 2, viewpoint: 0 } });
  expect(progressOn('categories>=5', stats)).toEqual({ done: 2, needed: 5 });
  expect(progressOn('places>=15', stats)).toEqual({ done: 9, needed: 15 });
  expect(progressOn('parks>=5', stats)).toEqual({ done: 5, needed: 5 });
});

test.each([
  [{ checkIns: 9, spots: 2 }, true],
  [{ checkIns: 10 }, false],
  [{ spots: 3 }, false],
])('with %j, being a newcomer is %s', (stats, newcomer) => {
  expect(isNewcomer(having(stats).stats)).toBe(newcomer);
});

test('next up is the locked achievement that is furthest along', () => {
  expect(nextAchievement(fresh).id).toBe('first-steps');
  expect(nextAchievement(having({ checkIns: 3, friends: 8 }, ['first-steps', 'good-company'])).id).toBe(
    'campfire',
  );
  expect(
    nextAchievement(
      having(
        {},
        ACHIEVEMENTS.map(({ id }) => id),
      ),
    ),
  ).toBeUndefined();
});
