import { offsetBy } from '@/domain/geo/point';
import { DAY } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

async function achievementPay(member) {
  const entries = (await member.ledger()).filter(({ reason }) => reason === 'achievement');
  return Object.fromEntries(entries.map(({ refId, deltaBuds, deltaXp }) => [refId, [deltaBuds, deltaXp]]));
}

async function checkInOften(member, spot, count) {
  const outcomes = [];
  while (outcomes.length < count) outcomes.push(await member.checkIn(spot));
  await world.settle();
  return outcomes;
}

async function noticesOf({ id }) {
  return (await find(world.db.notifications.where('userId', '==', id))).filter(
    ({ type }) => type === 'achievement',
  );
}

test('a first check-in earns a badge and a notification, and pays nothing more', async () => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  await checkInOften(member, spot, 1);

  expect(await member.account()).toMatchObject({ buds: 10, xp: 20, achievementIds: ['first-steps'] });
  expect(await noticesOf(member)).toMatchObject([
    { refId: 'first-steps', message: 'You earned First Steps.' },
  ]);
  expect(
    (await world.clientOf(member.id).doc(`userAchievements/${member.id}_first-steps`).get()).data(),
  ).toEqual({
    userId: member.id,
    achievementId: 'first-steps',
    earnedAt: world.now,
  });
});

test('a newcomer is paid for no kind of achievement until the tenth check-in, and then for all', async () => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const counts = { friends: 10, ratings: 25, photos: 25, helpfulVotes: 10, collections: 1, spots: 2 };
  await world.db.users.doc(member.id).set({ stats: counts }, { merge: true });
  await checkInOften(member, spot, 9);
  expect(await member.account()).toMatchObject({
    buds: 10,
    xp: 20,
    achievementIds: expect.arrayContaining(['campfire']),
  });

  await checkInOften(member, spot, 1);
  expect(await achievementPay(member)).toEqual({
    'settled-in': [15, 30],
    campfire: [25, 50],
    stargazer: [25, 50],
    'full-album': [30, 60],
    'good-eye': [25, 50],
    'matching-set': [50, 100],
  });
  expect(await member.account()).toMatchObject({ buds: 180, xp: 360, rank: 2, unpaidAchievementIds: [] });
});

test('added spots count once they have earned their reward, and the third pays', async () => {
  const member = await world.member();
  for (const east of [0, 60, 120]) await member.addSpot(offsetBy(world.here, 0, east));
  await world.settle();
  expect(await achievementPay(member)).toEqual({});

  world.advance(DAY);
  await world.sweep();
  await world.settle();
  expect(await achievementPay(member)).toEqual({ 'local-guide': [25, 50] });
});

test('deleting and reposting earns nothing again, and takes no badge away', async () => {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const { checkInId } = (await checkInOften(member, spot, 10)).at(-1);
  await member.call('deleteCheckIn', { checkInId });
  await world.settle();
  await checkInOften(member, spot, 1);

  expect(await member.account()).toMatchObject({
    buds: 25,
    xp: 50,
    achievementIds: ['first-steps', 'settled-in'],
  });
  expect(await noticesOf(member)).toHaveLength(2);
});

test('a trigger that comes twice awards once, and one that comes too late awards nothing', async () => {
  const member = await world.member();
  const before = await member.account();
  await world.db.users.doc(member.id).update({ 'stats.checkIns': 10 });
  const after = await member.account();
  const written = { collection: 'users', id: member.id, before, after };

  await Promise.all([world.backend.trigger(written), world.backend.trigger(written)]);
  await world.backend.trigger({ ...written, after: { ...after, stats: { ...after.stats, friends: 10 } } });
  expect(await member.account()).toMatchObject({ buds: 15, achievementIds: ['first-steps', 'settled-in'] });
});

describe('what others see', () => {
  test('is as of the last publication, without times or the order of earning', async () => {
    const [member, viewer, spot] = await Promise.all([world.member(), world.member(), world.spot()]);
    const seen = () => viewer.call('getAchievements', { userId: member.id });
    await world.befriend(member, viewer);
    await world.settle();
    await world.sweep();
    await checkInOften(member, spot, 1);
    expect(await seen()).toEqual({ achievementIds: ['good-company'] });

    await world.sweep();
    expect(await seen()).toEqual({ achievementIds: ['first-steps', 'good-company'] });
  });

  test('is nothing across a block, or of someone who is leaving or unknown', async () => {
    const [blocker, blocked, leaver] = await Promise.all([world.member(), world.member(), world.member()]);
    await blocker.call('blockUser', { userId: blocked.id });
    await leaver.call('deleteAccount');
    const attempts = [
      [blocker, blocked.id],
      [blocked, blocker.id],
      [blocker, leaver.id],
      [blocker, 'nobody'],
    ].map(([viewer, userId]) => outcomeOf(viewer.call('getAchievements', { userId })));
    expect(await Promise.all(attempts)).toEqual(Array(4).fill('not-found'));
  });
});
