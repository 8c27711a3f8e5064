import fc from 'fast-check';
import { Dice, times } from '@/dev/world/dice';
import { tilesFromSpots } from '@/functions/map/rebuild';
import { boundsAround, contains, normaliseBounds } from '../geo/bounds';
import { distanceM, offsetBy } from '../geo/point';
import { CATEGORIES } from '../spots/spot';
import { markersFor } from './markers';
import { nearList } from './near-list';
import { loadNearby, NEARBY_M } from './nearby';
import { asPin } from './pin';
import { centreShowing, screenOffset, spacedOut } from './projection';
import { pieceTogether, tileReader } from './tiles';
import { loadView } from './view';

const HERE = { lat: 50.78, lng: 6.08 };
const FEW_RUNS = { numRuns: 60 };

function pinAt(id, point, fields = {}) {
  return asPin({ id, name: id, category: 'bench', ratingAvg: 0, ratingCount: 0, ...point, ...fields });
}

function readerOf(pins) {
  const tiles = tilesFromSpots(pins.map((pin) => ({ ...pin, status: 'visible' })));
  return tileReader(async (id) => tiles.get(id) ?? null);
}

const idsOf = (pins) => pins.map((pin) => pin.id).sort();

/** Spots around a point where cells meet, few of them viewpoints, and a view of them at any zoom. */
const scene = fc
  .record({
    centre: fc.constantFrom(HERE, { lat: -16.8, lng: 180 }, { lat: 0, lng: 0 }, { lat: 67.5, lng: -179.99 }),
    count: fc.integer({ min: 0, max: 400 }),
    spreadM: fc.constantFrom(30, 1500, 20_000, 400_000),
    zoom: fc.integer({ min: 0, max: 19 }),
    categories: fc.constantFrom(CATEGORIES, ['viewpoint'], ['park']),
    seed: fc.nat(),
  })
  .map(({ centre, count, spreadM, seed, ...rest }) => {
    const dice = new Dice(seed);
    const somewhere = () =>
      offsetBy(centre, dice.between(-spreadM, spreadM), dice.between(-spreadM, spreadM));
    const pins = times(count, (index) =>
      pinAt(`s${index}`, somewhere(), {
        category: dice.chance(0.1) ? 'viewpoint' : dice.pick(['park', 'bench']),
      }),
    );
    const [from, half] = [somewhere(), 360 / 2 ** rest.zoom];
    const view = normaliseBounds({
      south: from.lat - half,
      north: from.lat + half,
      west: from.lng - half,
      east: from.lng + half,
    });
    return {
      ...rest,
      from,
      view,
      pins,
      wanted: pins.filter((pin) => rest.categories.includes(pin.category)),
    };
  });

test('up to 50 spots in view are single pins at any zoom, and of more none goes uncounted', async () => {
  await fc.assert(
    fc.asyncProperty(scene, async ({ pins, wanted, view, zoom, categories }) => {
      const inView = wanted.filter((pin) => contains(view, pin));
      const drawn = markersFor(await loadView(view, categories, readerOf(pins)), zoom);
      expect(drawn.clusters.reduce((sum, { count }) => sum + count, drawn.pins.length)).toBe(inView.length);
      if (inView.length <= 50) expect(idsOf(drawn.pins)).toEqual(idsOf(inView));
    }),
    { numRuns: 120 },
  );
});

test('the 51st spot starts clustering, and the selected one stays a pin', () => {
  const pins = times(51, (index) => pinAt(`s${index}`, offsetBy(HERE, index, 0)));
  expect(markersFor({ pins: pins.slice(1), crowds: [] }, 3).clusters).toEqual([]);
  expect(markersFor({ pins, crowds: [] }, 10)).toMatchObject({
    pins: [],
    clusters: [{ count: 51, opensAt: 13 }],
  });
  expect(markersFor({ pins, crowds: [] }, 10, pins[7])).toMatchObject({
    pins: [pins[7]],
    clusters: [{ count: 50 }],
  });
});

test('a selected spot is drawn before any tile has it', () => {
  const fresh = pinAt('fresh', HERE);
  expect(markersFor({ pins: [], crowds: [] }, 16, fresh).pins).toEqual([fresh]);
});

test('a view of 2,000 spots takes at most 16 reads', async () => {
  const dice = new Dice(3);
  const pins = times(4000, (index) =>
    pinAt(`s${index}`, offsetBy(HERE, dice.between(-2e4, 2e4), dice.between(-2e4, 2e4))),
  );
  const read = jest.fn(readerOf(pins));
  await loadView(boundsAround(HERE, 14_000), CATEGORIES, read);
  expect(read.mock.calls.length).toBeLessThanOrEqual(16);
});

test('Near me finds every spot within its reach, or else the very nearest', async () => {
  await fc.assert(
    fc.asyncProperty(scene, fc.boolean(), async ({ pins, wanted, from: within, categories }, abroad) => {
      const from = abroad ? { lat: -33.9, lng: 151.2 } : within;
      const found = await loadNearby(from, categories, readerOf(pins));
      const near = wanted.filter((pin) => distanceM(from, pin) <= NEARBY_M);
      const [nearest = null] = [...wanted].sort((a, b) => distanceM(from, a) - distanceM(from, b));
      expect([idsOf(found.pins), found.beyond]).toEqual([idsOf(near), near.length > 0 ? null : nearest]);
    }),
    FEW_RUNS,
  );
});

test('the one leaf on an offline device serves Near me, also in the north, and a view at any zoom', async () => {
  const pin = pinAt('a', { lat: 69.65, lng: 18.96 });
  const [[leafId, leaf]] = tilesFromSpots([{ ...pin, status: 'visible' }]);
  const near = await loadNearby(
    pin,
    CATEGORIES,
    tileReader(async (id) => (id === leafId ? leaf : null)),
  );
  expect(near.pins).toEqual([pin]);

  const read = tileReader(async (id) => pieceTogether(id, [leaf, null, leaf]));
  for (const view of [boundsAround(pin, 50_000), { south: -90, north: 90, west: -180, east: 180 }])
    expect((await loadView(view, CATEGORIES, read)).pins).toEqual([pin]);
});

test('the list groups by walk, or puts the best first and the unrated last', () => {
  const pins = [
    pinAt('far', offsetBy(HERE, 2500, 0), { ratingAvg: 4.5, ratingCount: 8 }),
    pinAt('here', offsetBy(HERE, 190, 0)),
    pinAt('close', offsetBy(HERE, 210, 0), { ratingAvg: 4.5, ratingCount: 2 }),
  ];
  const listed = (order) =>
    nearList(pins, HERE, order).map((group) => [group.title, ...group.pins.map((pin) => pin.id)]);
  expect(listed('nearest')).toEqual([
    ['Right here', 'here'],
    ['Within 5 minutes', 'close'],
    ['Further out', 'far'],
  ]);
  expect(listed('best')).toEqual([
    ['Favourites around you', 'far', 'close'],
    ['Waiting for a rating', 'here'],
  ]);
});

test('a place is drawn where the centre was chosen to put it', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(-70, 70),
      between(-180, 180),
      between(-400, 400),
      between(4, 20),
      (lat, lng, y, zoom) => {
        const place = { lat, lng };
        expect(screenOffset(place, centreShowing(place, y, zoom), zoom)).toEqual({
          x: 0,
          y: expect.closeTo(y),
        });
      },
    ),
  );
  expect(screenOffset({ lat: 0, lng: -179 }, { lat: 0, lng: 179 }, 8).x).toBeCloseTo((2 / 360) * 256 * 256);
});

test('spaced-out places keep their gap, and each one left out lies near one that is kept', () => {
  const metres = fc.integer({ min: -300, max: 300 });
  const place = fc.tuple(metres, metres).map((by) => offsetBy({ lat: 50, lng: 6 }, ...by));
  fc.assert(
    fc.property(fc.array(place, { maxLength: 40 }), fc.integer({ min: 12, max: 19 }), (places, zoom) => {
      const kept = spacedOut(places, zoom, 28);
      for (const one of places) {
        const near = kept.filter(
          (other) => Math.hypot(...Object.values(screenOffset(one, other, zoom))) < 28,
        );
        if (kept.includes(one)) expect(near).toEqual([one]);
        else expect(near).not.toEqual([]);
      }
    }),
  );
});
