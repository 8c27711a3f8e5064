import { find } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const profile = { handle: 'Robin', displayName: 'Robin', birthDate: '1990-01-01' };

test('a new account starts private and empty, and its card holds no birth date', async () => {
  const member = await world.member();
  expect(await member.account()).toMatchObject({
    buds: 0,
    xp: 0,
    rank: 1,
    role: 'member',
    status: 'active',
    defaultVisibility: 'friends',
  });
  expect(JSON.stringify(await find(world.db.profiles))).not.toContain(member.birthDate);
});

test('under 18 is refused, leaves nothing behind, and cannot try another date with the same token', async () => {
  const minor = await world.newcomer();
  expect(await outcomeOf(minor.call('createProfile', { ...profile, birthDate: '2009-03-11' }))).toBe(
    'underage',
  );
  expect(await outcomeOf(minor.call('createProfile', profile))).toBe('signed-out');
  expect((await world.auth.listUsers()).users).toEqual([]);
  expect(await world.firestore.listCollections()).toEqual([]);
});

test('a birthday counts in the time zone of the device', async () => {
  const person = await world.newcomer();
  expect(
    await outcomeOf(
      person.call('createProfile', { ...profile, birthDate: '2009-03-11', utcOffsetMinutes: 14 * 60 }),
    ),
  ).toBe('ok');
});

test('setting up again changes nothing and deletes nothing', async () => {
  const member = await world.member();
  const before = await member.account();
  await member.call('createProfile', { ...profile, birthDate: '2020-01-01' });
  expect(await member.account()).toEqual(before);
  expect((await world.auth.listUsers()).users).toHaveLength(1);
});

test('a handle goes to one person, whatever its case, also in a race', async () => {
  const people = await Promise.all([world.newcomer(), world.newcomer(), world.newcomer()]);
  const outcomes = await Promise.all(
    ['robin', 'ROBIN', '@Robin'].map((handle, index) =>
      outcomeOf(people[index].call('createProfile', { ...profile, handle })),
    ),
  );
  expect(outcomes.sort()).toEqual(['handle-taken', 'handle-taken', 'ok']);
  expect(await people[0].call('checkHandle', { handle: 'rObIn' })).toEqual({ available: false });
  expect(await people[0].call('checkHandle', { handle: '__name__' })).toEqual({ available: true });
});
