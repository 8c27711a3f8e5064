import { DAY, HOUR } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { payRewards } from '@/functions/spots/pay-rewards';
import { withdrawSpot } from '@/functions/spots/withdraw-spot';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const { db } = world;
const PAID = { buds: 25, xp: 50, stats: { spots: 1 } };
const UNPAID = { buds: 0, xp: 0, stats: { spots: 0 } };
let creator, spot;

beforeEach(async () => {
  creator = await world.member();
  spot = await creator.addSpot({ name: 'Heron Bench' });
});

async function sweepAfter(milliseconds) {
  world.advance(milliseconds);
  await world.sweep();
  return creator.account();
}

const reward = async () => (await creator.call('mySpots')).items[0].reward;
const reportIs = (status) =>
  world.firestore.doc('reports/one').set({ targetType: 'spot', targetId: spot.id, status });
const hideBy = (...hiddenBy) =>
  db.spots.doc(spot.id).update({ hiddenBy, status: hiddenBy.length > 0 ? 'hidden' : 'visible' });
const withdraw = async () =>
  Work.run(await world.server(), async (work) => withdrawSpot(work, await work.read(db.spots.doc(spot.id))));

describe('the reward', () => {
  test('is 25 Buds and 50 XP after 24 hours, once, however the sweeps overlap', async () => {
    expect(await reward()).toEqual({ state: 'due', at: world.now + DAY });
    expect(await sweepAfter(DAY - 1)).toMatchObject(UNPAID);
    world.advance(1);
    const server = await world.server();
    await Promise.all([payRewards(server), payRewards(server)]);
    expect(await sweepAfter(DAY)).toMatchObject(PAID);
    expect(await creator.ledger()).toMatchObject([
      { reason: 'newSpot', refId: spot.id, label: 'Heron Bench' },
    ]);
    expect(await reward()).toEqual({ state: 'paid' });
  });

  test('waits for open reports, and is paid as soon as they are dismissed', async () => {
    await Promise.all([reportIs('open'), hideBy('reports')]);
    await world.settle();
    expect([await sweepAfter(2 * DAY), await reward()]).toMatchObject([UNPAID, { state: 'held' }]);
    await hideBy();
    expect(await sweepAfter(0)).toMatchObject(UNPAID);
    await reportIs('dismissed');
    expect(await sweepAfter(0)).toMatchObject(PAID);
  });

  test('is lost to an upheld report, even if the spot stays', async () => {
    await reportIs('actioned');
    expect([await sweepAfter(DAY), await reward()]).toMatchObject([UNPAID, { state: 'forfeited' }]);
  });

  test('stops counting down as soon as a moderator upholds a report', async () => {
    const [reporter, moderator] = await Promise.all([world.member(), world.moderator()]);
    const target = { targetType: 'spot', targetId: spot.id };
    await reporter.call('report', { ...target, reason: 'spam' });
    expect(await reward()).toMatchObject({ state: 'due' });
    await moderator.call('decideCase', { ...target, verdict: 'warn', reason: 'No adverts.' });
    expect(await reward()).toEqual({ state: 'forfeited' });
  });

  test('does not count the hours that a zone hid the spot, even before the trigger has run', async () => {
    world.advance(10 * HOUR);
    await hideBy('zone');
    await world.settle();
    expect(await sweepAfter(3 * DAY)).toMatchObject(UNPAID);
    await hideBy();
    expect(await sweepAfter(0)).toMatchObject(UNPAID);
    await world.settle();
    expect(await sweepAfter(14 * HOUR - 1)).toMatchObject(UNPAID);
    expect(await sweepAfter(1)).toMatchObject(PAID);
  });

  test('of an erased creator is settled without an entry', async () => {
    await db.users.doc(creator.id).delete();
    await sweepAfter(DAY);
    expect([(await read(db.spots.doc(spot.id))).rewardDueAt, await find(db.ledger)]).toEqual([null, []]);
  });

  test('is cancelled when the spot is withdrawn before it is due', async () => {
    await withdraw();
    expect([await sweepAfter(DAY), await creator.ledger()]).toMatchObject([UNPAID, []]);
  });

  test('is reversed once, and never below zero, when the spot is withdrawn and then deleted', async () => {
    await sweepAfter(DAY);
    await db.users.doc(creator.id).update({ buds: 7 });
    await withdraw();
    await creator.call('deleteSpot', { spotId: spot.id });
    expect(await creator.account()).toMatchObject(UNPAID);
    expect(await creator.ledger()).toMatchObject([{ deltaBuds: 25 }, { deltaBuds: -7, deltaXp: -50 }]);
  });
});

describe('deleting a spot', () => {
  test("takes its reward, ratings and the creator's photos, and leaves others what is theirs", async () => {
    const visitor = await world.member();
    const photo = visitor.photo();
    await visitor.checkIn(spot, { visibility: 'public', photo });
    await visitor.call('rateSpot', { spotId: spot.id, stars: 5 });
    await sweepAfter(DAY);
    await world.settle();

    await creator.call('deleteSpot', { spotId: spot.id });
    await creator.call('deleteSpot', { spotId: spot.id });
    await world.settle();
    await world.sweep();

    expect(await creator.account()).toMatchObject({ ...UNPAID, stats: { spots: 0, photos: 0 } });
    expect(await visitor.account()).toMatchObject({ buds: 10, stats: { checkIns: 1, ratings: 0 } });
    expect(await find(db.checkIns)).toMatchObject([{ spotName: 'Heron Bench', photo: { url: photo.url } }]);
    expect(await find(db.photos)).toMatchObject([{ uploaderId: visitor.id }]);
    expect([await find(db.spots), await find(db.ratings), await find(db.mapTiles)]).toEqual([[], [], []]);
    expect(world.media.remove).toHaveBeenCalledWith(spot.cover.url);
    expect(world.media.remove).not.toHaveBeenCalledWith(photo.url);
  });

  test('is for its creator alone, even a suspended one', async () => {
    const input = { spotId: spot.id };
    expect(await outcomeOf((await world.moderator()).call('deleteSpot', input))).toBe('not-allowed');
    await db.users.doc(creator.id).update({ suspended: true, status: 'suspended' });
    await creator.call('deleteSpot', input);
    expect([await sweepAfter(DAY), await find(db.spots)]).toMatchObject([UNPAID, []]);
  });
});
