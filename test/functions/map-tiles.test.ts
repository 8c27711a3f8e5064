import fc from 'fast-check';
import { spotAt } from '@/bench/support/rig';
import { Dice, nth, times } from '@/dev/world/dice';
import { withCause } from '@/domain/content-status';
import { boundsAround, contains } from '@/domain/geo/bounds';
import { offsetBy } from '@/domain/geo/point';
import { markersFor } from '@/domain/map/markers';
import { tileReader } from '@/domain/map/tiles';
import { loadView } from '@/domain/map/view';
import { CATEGORIES } from '@/domain/spots/spot';
import { DAY } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { rebuildTiles, tilesFromSpots } from '@/functions/map/rebuild';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const DATE_LINE = { lat: -16.8, lng: 180 };
const VIEWS = [
  [{ south: -90, north: 90, west: -180, east: 180 }, 1],
  [boundsAround(DATE_LINE, 200_000), 7],
  [boundsAround(DATE_LINE, 2000), 14],
  [boundsAround(DATE_LINE, 100), 18],
];

async function storedTiles() {
  return new Map((await world.db.mapTiles.get()).docs.map((doc) => [doc.id, doc.data()]));
}

/** 50 spots west of the line and 51 east of it, so that one change makes or breaks a crowd. */
async function populate() {
  const batch = world.firestore.batch();
  const spots = times(101, (index) =>
    spotAt(`s${index}`, offsetBy(DATE_LINE, index * 3, index % 2 ? -40 : 40)),
  );
  for (const spot of spots) batch.set(world.db.spots.doc(spot.id), spot);
  await batch.commit();
  await rebuildTiles(await world.server());
  await world.backend.takeWrites();
  return spots.map((spot) => spot.id);
}

const step = fc.record({
  kind: fc.constantFrom('add', 'add', 'rate', 'hide', 'unhide', 'remove'),
  /** Counted from the newest spot, so that steps often meet on one. */
  target: fc.nat(3),
  eastM: fc.constantFrom(-9000, -60, 0, 60, 150_000),
  category: fc.constantFrom(...CATEGORIES),
});

test('whatever happens to spots, and however triggers repeat and overtake, the map counts the visible ones', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), fc.nat(), async (steps, seed) => {
      await world.reset();
      const dice = new Dice(seed);
      const member = await world.member();
      const ids = await populate();
      const events = [];

      for (const [index, { kind, target, eastM, category }] of steps.entries()) {
        world.advance(DAY);
        const ref = world.db.spots.doc(nth(ids, target));
        if (kind === 'add')
          ids.unshift((await member.addSpot({ ...offsetBy(DATE_LINE, -index, eastM), category })).id);
        else if (kind === 'rate')
          await outcomeOf(member.call('rateSpot', { spotId: ref.id, stars: 1 + (index % 5) }));
        else if (kind === 'remove') await ref.update({ status: 'removed' });
        else await ref.update(withCause(await read(ref), 'moderator', kind === 'hide'));

        events.push(...(await world.backend.takeWrites()).filter((event) => event.collection === 'spots'));
        if (events.length > 0 && dice.chance(0.6)) await world.backend.trigger(dice.pick(events));
      }
      for (const event of dice.shuffled(events)) await world.backend.trigger(event);

      const [spots, tiles] = await Promise.all([find(world.db.spots), storedTiles()]);
      expect(tiles).toEqual(tilesFromSpots(spots));
      for (const [view, zoom] of VIEWS) {
        const seen = await loadView(
          view,
          CATEGORIES,
          tileReader(async (id) => tiles.get(id) ?? null),
        );
        const { pins, clusters } = markersFor(seen, zoom);
        const visible = spots.filter((spot) => spot.status === 'visible' && contains(view, spot));
        expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(visible.length);
      }
    }),
    { numRuns: 6, endOnFailure: true },
  );
}, 400_000);

test('triggers that run at once lose no pin', async () => {
  const spots = await Promise.all(times(4, () => world.spot()));
  await Promise.all(
    (await world.backend.takeWrites())
      .filter((event) => event.collection === 'spots')
      .map((event) => world.backend.trigger(event)),
  );
  expect(await storedTiles()).toEqual(tilesFromSpots(spots));
});

test('a rebuild mends wrong, missing and surplus documents, and then has nothing to do', async () => {
  const [member, spot] = await Promise.all([world.member(), world.spot({ name: 'Heron Bench' })]);
  await world.settle();
  const sound = await storedTiles();
  await Promise.all([
    world.db.mapTiles.doc('world').set({ packed: 'damaged' }),
    world.db.mapTiles.doc('u1').delete(),
    world.db.mapTiles.doc('zz').set(sound.get('world')),
    world.firestore.doc(`spotNames/${spot.id}`).delete(),
  ]);

  expect(await rebuildTiles(await world.server())).toEqual({ spots: 1, mended: 4 });
  expect(await storedTiles()).toEqual(sound);
  expect((await member.call('searchSpots', { query: 'heron' })).spots).toHaveLength(1);
  expect(await rebuildTiles(await world.server())).toEqual({ spots: 1, mended: 0 });
});
