import { randomUUID } from 'node:crypto';
import { standingAt } from '@/dev/seed/stage';
import { offsetBy } from '@/domain/geo/point';
import { DAY, HOUR, MINUTE, utcDay } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
let member, spot;

beforeEach(async () => {
  [member, spot] = await Promise.all([world.member(), world.spot()]);
});

const from = (northM) => ({ fix: standingAt(offsetBy(spot, northM, 0)) });

test("a check-in pays 10 Buds and 20 XP through the ledger, and stores the spot's position, not the device's", async () => {
  const { checkInId } = await member.checkIn(spot, from(199));
  expect(await member.account()).toMatchObject({ buds: 10, xp: 20, week: { xp: 20 } });
  expect(await member.ledger()).toMatchObject([
    { deltaBuds: 10, deltaXp: 20, reason: 'checkIn', refId: checkInId },
  ]);
  expect(await find(world.db.checkIns)).toMatchObject([{ lat: spot.lat, lng: spot.lng }]);
});

test.each([
  ['too-far', () => from(201)],
  ['implausible-location', () => ({ fix: { ...standingAt(spot), mocked: true } })],
  ['not-found', () => ({ spotId: 'nowhere' })],
  ['unknown-strain', () => ({ strainId: 'nosuchstrain' })],
  ['invalid-input', () => ({ note: 'x'.repeat(201) })],
  ['foreign-media', () => ({ photo: { ...member.photo(), thumbUrl: 'https://tracker.test/pixel.jpg' } })],
])('a refusal as %s writes nothing', async (code, input) => {
  const before = await member.account();
  expect(await outcomeOf(member.checkIn(spot, input()))).toBe(code);
  expect([await member.account(), await find(world.db.checkIns)]).toEqual([before, []]);
  expect((await world.db.whereabouts.doc(member.id).get()).exists).toBe(false);
});

test('a zone refuses the device inside it or the spot inside it, before the range is looked at', async () => {
  await world.zone(offsetBy(spot, 150, 0), 30);
  await expect(member.checkIn(spot, from(150))).rejects.toMatchObject({
    message: "Smoking isn't allowed here.",
  });
  await world.zone(spot, 30);
  expect(await outcomeOf(member.checkIn(spot, from(900)))).toBe('restricted-zone');
});

test('travelling faster than 300 km/h is refused until enough time has passed', async () => {
  const farSpot = await world.spot(offsetBy(spot, 100_000, 0));
  await member.checkIn(spot);
  world.advance(19 * MINUTE);
  expect(await outcomeOf(member.checkIn(farSpot))).toBe('implausible-location');
  world.advance(2 * MINUTE);
  expect(await outcomeOf(member.checkIn(farSpot))).toBe('ok');
});

test('a spot pays once in 4 hours, and deleting the check-in reverses it without ending the wait', async () => {
  const { checkInId } = await member.checkIn(spot);
  await member.call('deleteCheckIn', { checkInId });
  await member.call('deleteCheckIn', { checkInId });
  expect(await member.account()).toMatchObject({ buds: 0, xp: 0, stats: { checkIns: 0 } });

  world.advance(4 * HOUR - 1);
  expect(await member.checkIn(spot)).toMatchObject({ reward: null, noReward: 'same-spot' });
  world.advance(1);
  expect(await member.checkIn(spot)).toMatchObject({ reward: { buds: 10, xp: 20 }, buds: 10 });
});

test('ten check-ins pay in a UTC day', async () => {
  const outcomes = [];
  for (let index = 1; index <= 11; index++)
    outcomes.push(await member.checkIn(await world.spot(offsetBy(spot, 0, index * 30))));
  expect(outcomes.map(({ noReward }) => noReward)).toEqual([...Array(10).fill(null), 'daily-cap']);
  expect(outcomes.flatMap(({ newRank }, index) => (newRank ? [[index, newRank]] : []))[0]).toEqual([4, 2]);

  await member.call('deleteCheckIn', outcomes[0]);
  world.advance(MINUTE);
  expect(await member.checkIn(spot)).toMatchObject({ noReward: 'daily-cap' });
  world.advance(12 * HOUR);
  expect(await member.checkIn(spot)).toMatchObject({ noReward: null });
});

test('a double tap and a late retry post once and get the same answer', async () => {
  const input = { requestId: randomUUID() };
  const [first, second] = await Promise.all([member.checkIn(spot, input), member.checkIn(spot, input)]);
  world.advance(5 * HOUR);
  expect([second, await member.checkIn(spot, { ...input, ...from(900) })]).toEqual([first, first]);
  expect(await find(world.db.checkIns)).toHaveLength(1);
  expect(await member.account()).toMatchObject({ buds: 10, usage: { spent: { checkIns: 1 } } });
});

test('a suspension refuses check-ins until its end', async () => {
  const until = world.now + DAY;
  await world.db.users.doc(member.id).update({ suspended: true, suspendedUntil: until, status: 'suspended' });
  await expect(member.checkIn(spot)).rejects.toMatchObject({ code: 'suspended', facts: { until } });
  world.advance(DAY);
  expect(await outcomeOf(member.checkIn(spot))).toBe('ok');
});

test('the 61st check-in of a day is refused', async () => {
  await world.db.users.doc(member.id).update({ usage: { day: utcDay(world.now), spent: { checkIns: 59 } } });
  expect([await outcomeOf(member.checkIn(spot)), await outcomeOf(member.checkIn(spot))]).toEqual([
    'ok',
    'rate-limited',
  ]);
});

test("nobody can delete another member's check-in", async () => {
  const outcome = await member.checkIn(spot);
  expect(await outcomeOf((await world.moderator()).call('deleteCheckIn', outcome))).toBe('not-allowed');
});
