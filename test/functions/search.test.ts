import { offsetBy } from '@/domain/geo/point';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

async function namesFound(member, query, near) {
  return (await member.call('searchSpots', { query, near })).spots.map((spot) => spot.name);
}

test('spots nearby are matched loosely and come first, and others by how their words begin', async () => {
  const member = await world.member();
  await world.spot({ name: 'Harbour Bench', lat: -33.9, lng: 151.2 });
  await world.spot({ name: 'Heron Bench', ...offsetBy(world.here, 500, 0) });
  await world.settle();

  expect(await namesFound(member, ' BENCH ', world.here)).toEqual(['Heron Bench', 'Harbour Bench']);
  expect(await namesFound(member, 'bench herron', world.here)).toEqual(['Heron Bench']);
  expect(await namesFound(member, 'harbour b')).toEqual(['Harbour Bench']);
  expect(await namesFound(member, '/', { lat: 90, lng: 180 })).toEqual([]);
  expect(await namesFound(member, 'heron', { lat: 90, lng: 180 })).toEqual(['Heron Bench']);
});

test('search follows a new name, and drops a hidden spot before its trigger has run', async () => {
  const member = await world.member();
  const spot = await member.addSpot({ name: 'Heron Bench' });
  await world.settle();
  await member.call('editSpot', { spotId: spot.id, name: 'Kite Lookout', category: 'viewpoint' });
  await world.settle();
  expect([await namesFound(member, 'heron'), await namesFound(member, 'kite')]).toEqual([
    [],
    ['Kite Lookout'],
  ]);

  await world.db.spots.doc(spot.id).update({ status: 'hidden', hiddenBy: ['reports'] });
  expect(await namesFound(member, 'kite', world.here)).toEqual([]);
  expect(await member.call('listSpots', { spotIds: [spot.id, 'never-was'] })).toEqual({ spots: [] });
});

test('lists name no creator, and carry no cover by someone who is blocked or gone', async () => {
  const [creator, blocked, other] = await Promise.all([world.member(), world.member(), world.member()]);
  const spot = await creator.addSpot({ name: 'Heron Bench' });
  await creator.call('blockUser', { userId: blocked.id });
  await world.settle();
  const seenBy = async (member) => [
    ...(await member.call('listSpots', { spotIds: [spot.id] })).spots,
    ...(await member.call('searchSpots', { query: 'heron' })).spots,
  ];

  expect(await seenBy(other)).toMatchObject([
    { cover: { id: spot.cover.id } },
    { cover: { id: spot.cover.id } },
  ]);
  expect(await seenBy(blocked)).toMatchObject([{ cover: null }, { cover: null }]);
  expect(JSON.stringify(await seenBy(blocked))).not.toContain(creator.id);
  await world.db.profiles.doc(creator.id).delete();
  expect(await seenBy(other)).toMatchObject([{ cover: null }, { cover: null }]);
});

test('the places function answers members, and refuses others and bad input', async () => {
  const [member, newcomer] = await Promise.all([world.member(), world.newcomer()]);
  expect((await member.call('searchPlaces', { query: 'rotterd' })).places[0]).toMatchObject({
    name: 'Rotterdam',
    lat: expect.closeTo(51.92),
    lng: expect.closeTo(4.48),
  });
  expect(await member.call('reverseGeocode', world.here)).toEqual({
    address: 'Near Aachen, North Rhine-Westphalia',
  });
  const { way } = await member.call('getDirections', {
    from: world.here,
    to: offsetBy(world.here, 0, 640),
    app: 'apple',
  });
  expect(way).toEqual({ distanceM: 640, bearing: 90, walkMinutes: 10 });

  const refused = [
    newcomer.call('searchPlaces', { query: 'bonn' }),
    member.call('searchPlaces', { query: 'x'.repeat(101) }),
    member.call('reverseGeocode', { lat: 91, lng: 0 }),
  ];
  expect(await Promise.all(refused.map(outcomeOf))).toEqual(['no-profile', 'invalid-input', 'invalid-input']);
});
