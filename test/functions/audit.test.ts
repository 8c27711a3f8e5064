import { Dice, times } from '@/dev/world/dice';
import { offsetBy } from '@/domain/geo/point';
import { Refusal } from '@/domain/refusal';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { HOUR } from '@/domain/time';
import { publishCatalogue } from '@/functions/catalogue/publish';
import { auditDatabase } from '@/scripts/audit-database';
import { setUpWorld } from '../support/world';

const world = setUpWorld();
const audit = async () => auditDatabase(await world.server());

test.each([
  ['balance', ({ member }) => world.db.users.doc(member.id).update({ buds: 11 })],
  ['average', ({ member, spot }) => world.db.ratings.doc(`${spot.id}_${member.id}`).update({ stars: 1 })],
  ['tile', () => world.db.mapTiles.doc('world').delete()],
  ['tile', ({ spot }) => world.db.spots.doc(spot.id).update({ status: 'hidden' })],
  ['circle', ({ member }) => world.db.circles.doc(member.id).update({ friendIds: [] })],
  ['circle', ({ member }) => world.db.circles.doc(member.id).update({ hiddenIds: ['stranger'] })],
])('a planted %s error is caught (%#)', async (kind, plant) => {
  const [member, friend, spot] = await Promise.all([world.member(), world.member(), world.spot()]);
  await world.befriend(member, friend);
  await member.checkIn(spot);
  await member.call('rateSpot', { spotId: spot.id, stars: 5 });
  await world.settle();
  expect(await audit()).toEqual([]);

  await plant({ member, spot });
  expect(new Set((await audit()).map((finding) => finding.split(':')[0]))).toEqual(new Set([kind]));
});

test('nothing is found after 50 members make 2,000 mixed, concurrent calls, with triggers repeated and out of order', async () => {
  const dice = new Dice(2027);
  await publishCatalogue(await world.server());
  const members = await Promise.all(times(50, () => world.member()));
  const somewhere = () => offsetBy(world.here, dice.between(-70, 70), dice.between(-70, 70));
  const spots = [];
  const posts = [];
  for (const member of members.slice(0, 20)) spots.push(await member.addSpot(somewhere()));

  const neighbourOf = (member) => ({
    userId: members[(members.indexOf(member) + dice.pick([1, 49])) % 50].id,
  });
  const checkIn = async (member) =>
    posts.push({
      member,
      ...(await member.checkIn(dice.pick(spots), {
        strainText: dice.pick(['Gelato', 'Haze']),
        taggedUserIds: [neighbourOf(member).userId],
      })),
    });
  const moves = {
    checkIn,
    checkInAgain: checkIn,
    rate: (member) =>
      member.call('rateSpot', { spotId: dice.pick(spots).id, stars: dice.pick([1, 2, 3, 4, 5]) }),
    request: (member) => member.call('requestFriend', neighbourOf(member)),
    answer: (member) =>
      member.call(
        dice.pick(['acceptFriend', 'declineFriend', 'unfriend', 'blockUser', 'unblockUser', 'unblockUser']),
        neighbourOf(member),
      ),
    buy: (member) =>
      member.call('buyItem', {
        itemId: dice.pick(STORE_ITEMS.filter(({ priceBuds }) => priceBuds === 50)).id,
        expectedPrice: 50,
      }),
  };
  const rareMoves = {
    add: async (member) => spots.push(await member.addSpot(somewhere())),
    deletePost: (member) =>
      member.call('deleteCheckIn', {
        checkInId: posts.findLast((post) => post.member === member)?.checkInId ?? 'none',
      }),
    deleteSpot: (member) =>
      member.call('deleteSpot', {
        spotId: spots.find(({ creatorId }) => creatorId === member.id)?.id ?? 'none',
      }),
  };

  const succeeded = new Set();
  async function makeCalls(count) {
    for (let made = 0; made < count; made++) {
      const [name, move] = dice.pick(Object.entries(dice.chance(0.1) ? rareMoves : moves));
      await move(dice.pick(members)).then(
        () => succeeded.add(name),
        (error) => error instanceof Refusal || Promise.reject(error),
      );
    }
  }

  let late = [];
  for (let round = 0; round < 10; round++) {
    const writes = await world.backend.takeWrites();
    const due = dice.shuffled([...writes, ...late]);
    late = writes.filter(() => dice.chance(0.2));
    const deliver = async () => {
      for (const written of due) await world.backend.trigger(written);
    };
    await Promise.all([deliver(), ...times(8, () => makeCalls(25))]);
    world.advance(5 * HOUR);
    await world.sweep();
  }
  await world.settle();

  expect([...succeeded].sort()).toEqual(Object.keys({ ...moves, ...rareMoves }).sort());
  expect(await audit()).toEqual([]);
}, 900_000);
