import { randomUUID } from 'node:crypto';
import { standingAt } from '@/dev/seed/stage';
import { geohashOf } from '@/domain/geo/cells';
import { offsetBy } from '@/domain/geo/point';
import { find, read } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const { db, here } = world;
const named = (name, northM = 0) => ({ name, ...offsetBy(here, northM, 0) });

describe('adding', () => {
  test('typed text is tidied, and a retry adds one spot', async () => {
    const member = await world.member();
    const input = { requestId: randomUUID(), name: '\uFEFF Heron   Bench ', description: '  ' };
    const [first, second] = [await member.addSpot(input), await member.addSpot(input)];
    expect(first).toMatchObject({ name: 'Heron Bench', description: null, address: null, photoCount: 1 });
    expect([second, await find(db.spots)]).toEqual([first, [first]]);
  });

  test.each([
    ['invalid-input', { name: ' ab ' }],
    ['invalid-input', { photos: [] }],
    ['invalid-input', { description: 'x'.repeat(301) }],
    ['too-far', { fix: standingAt(offsetBy(here, 201, 0)) }],
  ])('a refusal as %s writes nothing', async (code, input) => {
    expect(await outcomeOf(world.spot(input))).toBe(code);
    expect([await find(db.spots), await find(db.photos)]).toEqual([[], []]);
  });

  test('a pin inside a zone is refused, with the zone to draw', async () => {
    await world.zone(here, 50);
    await expect(world.spot({ fix: standingAt(offsetBy(here, 100, 0)) })).rejects.toMatchObject({
      message: "Smoking isn't allowed here.",
      facts: { zone: { name: 'Elm Street School', polygon: { type: 'Polygon' } } },
    });
  });
});

describe('similar names', () => {
  test('within 25 m the existing spot is offered, without its creator', async () => {
    const { id, name, category, lat, lng } = await world.spot(named('Heron Bench'));
    const refusal = await world.spot(named('bench, hérron', 24.9)).catch((error) => error);
    expect([refusal.code, refusal.facts]).toEqual([
      'duplicate-spot',
      { existing: { id, name, category, lat, lng, ratingAvg: 0, ratingCount: 0 } },
    ]);
    expect(await outcomeOf(world.spot(named('Heron Bench', 25.1)))).toBe('ok');
    expect(await outcomeOf(world.spot(named('Willow Steps')))).toBe('ok');
  });

  test.each([
    ['a geohash border', { lat: 45, lng: 0 }],
    ['the antimeridian', { lat: -16.8, lng: 180 }],
  ])('they are found across %s', async (_border, on) => {
    const [one, other] = [offsetBy(on, -5, -5), offsetBy(on, 5, 5)];
    expect(geohashOf(one, 1)).not.toBe(geohashOf(other, 1));
    await world.spot({ ...one, name: 'Line Bench' });
    expect(await outcomeOf(world.spot({ ...other, name: 'Line Bench' }))).toBe('duplicate-spot');
  });

  test("of two people who save at once, on either side of a border, one is offered the other's spot", async () => {
    const members = await Promise.all([world.member(), world.member()]);
    const outcomes = await Promise.all(
      members.map((member, index) =>
        outcomeOf(
          member.addSpot({ name: 'Heron Bench', ...offsetBy({ lat: 45, lng: 0 }, index * 16 - 8, 0) }),
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['duplicate-spot', 'ok']);
    expect(await find(db.spots)).toHaveLength(1);
  });

  test('a hidden spot cannot be added again, and a removed one can', async () => {
    const ref = db.spots.doc((await world.spot(named('Heron Bench'))).id);
    await ref.update({ status: 'hidden', hiddenBy: ['reports'] });
    expect(await outcomeOf(world.spot(named('Heron Bench')))).toBe('duplicate-hidden-spot');
    await ref.update({ status: 'removed' });
    expect(await outcomeOf(world.spot(named('Heron Bench')))).toBe('ok');
  });
});

describe('editing', () => {
  test("only the creator edits, the position stays, and a neighbour's name is refused", async () => {
    const [creator, other] = await Promise.all([world.member(), world.moderator()]);
    const spot = await creator.addSpot(named('Heron Bnech'));
    await other.addSpot(named('Willow Steps', 10));
    const edit = { spotId: spot.id, name: 'Heron Bench', category: 'viewpoint', description: 'Faces west.' };

    expect(await outcomeOf(other.call('editSpot', edit))).toBe('not-allowed');
    expect(await outcomeOf(creator.call('editSpot', { ...edit, name: 'willow steps' }))).toBe(
      'duplicate-spot',
    );
    await creator.call('editSpot', { ...edit, lat: 1, ratingAvg: 5 });
    expect(await read(db.spots.doc(spot.id))).toEqual({
      ...spot,
      name: 'Heron Bench',
      category: 'viewpoint',
      description: 'Faces west.',
    });
  });

  test("one's own spots come newest first, in pages that neither skip nor repeat", async () => {
    const creator = await world.member();
    const spot = await creator.addSpot();
    await world.spot();
    const olderIds = Array.from({ length: 24 }, (_, index) => `older${99 - index}`);
    await Promise.all(olderIds.map((id) => db.spots.doc(id).set({ ...spot, id, createdAt: 1 })));

    const first = await creator.call('mySpots');
    const second = await creator.call('mySpots', { after: first.next });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([spot.id, ...olderIds]);
    expect(second.next).toBeNull();
  });
});
