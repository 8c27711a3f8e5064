import { DAY, HOUR, MINUTE } from '@/domain/time';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const { db } = world;
let creator, viewer, spot;

beforeEach(async () => {
  world.advance(17 * MINUTE);
  [creator, viewer] = await Promise.all([world.member(), world.member()]);
  spot = await creator.addSpot();
});

const openAs = (member) => member.call('getSpot', { spotId: spot.id });
const rate = (member, stars) => member.call('rateSpot', { spotId: spot.id, stars });

test('only the creator learns when the reward is due, and so when the spot was added', async () => {
  expect((await openAs(creator)).myReward).toEqual({ state: 'due', at: spot.createdAt + DAY });

  const detail = await openAs(viewer);
  expect(detail).toMatchObject({
    myReward: null,
    credit: { userId: creator.id },
    people: [{ id: creator.id }],
  });
  const moments = (JSON.stringify(detail).match(/\b\d{13}\b/g) ?? []).map(Number);
  expect(moments.filter((at) => Math.abs((at % DAY) - (spot.createdAt % DAY)) < 10 * MINUTE)).toEqual([]);
});

test.each([
  ['blocked by the viewer', () => viewer.call('blockUser', { userId: creator.id })],
  ['blocking the viewer', () => creator.call('blockUser', { userId: viewer.id })],
  ['leaving', () => db.profiles.doc(creator.id).delete()],
])('of a creator who is %s, the reply holds nothing', async (_state, arrange) => {
  await creator.checkIn(spot, { visibility: 'public' });
  await arrange();
  const detail = await openAs(viewer);
  expect(detail.credit).toBeNull();
  expect(JSON.stringify(detail)).not.toContain(creator.id);
});

test("an erased creator's spot is credited to nobody's id", async () => {
  await db.spots.doc(spot.id).update({ creatorId: null });
  expect((await openAs(viewer)).credit).toEqual({ userId: null });
});

test('it lists public check-ins only, newest first, without their tags', async () => {
  const friend = await world.member();
  await world.befriend(creator, friend);
  for (const [note, visibility] of [
    ['first', 'public'],
    ['ours', 'friends'],
    ['mine', 'private'],
    ['last', 'public'],
  ]) {
    world.advance(HOUR);
    await creator.checkIn(spot, { note, visibility, taggedUserIds: [friend.id] });
  }
  const detail = await openAs(viewer);
  expect(detail.checkIns.map(({ note }) => note)).toEqual(['last', 'first']);
  expect(JSON.stringify(detail)).not.toContain(friend.id);
});

test('a spot inside a zone opens with its warning, and one hidden by reports does not open', async () => {
  expect((await openAs(viewer)).zoneName).toBeNull();
  await world.zone(spot);
  await world.settle();
  expect((await openAs(viewer)).zoneName).toBe('Elm Street School');

  await db.spots.doc(spot.id).update({ status: 'hidden', hiddenBy: ['zone', 'reports'] });
  expect([await outcomeOf(openAs(viewer)), await outcomeOf(rate(viewer, 3))]).toEqual([
    'not-found',
    'not-found',
  ]);
});

test('ratings given at once all count, and a changed one replaces the old', async () => {
  await Promise.all([rate(creator, 5), rate(viewer, 1)]);
  await rate(viewer, 4);
  await rate(viewer, 4);
  expect(await openAs(viewer)).toMatchObject({ myStars: 4, spot: { ratingAvg: 4.5, ratingCount: 2 } });
  expect((await viewer.account()).stats.ratings).toBe(1);
  for (const stars of [0, 6, 2.5]) expect(await outcomeOf(rate(viewer, stars))).toBe('invalid-input');
});
