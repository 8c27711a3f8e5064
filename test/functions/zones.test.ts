import { randomUUID } from 'node:crypto';
import { offsetBy } from '@/domain/geo/point';
import { polygonOf } from '@/domain/zones/outline';
import { boundsOf } from '@/domain/zones/zone';
import { searchKeys } from '@/domain/zones/search';
import { find, read } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { planImport, rehearseImport, runImport } from '@/functions/zones/import-zones';
import { flipSwitch } from '@/functions/zones/imports';
import { storeZones } from '@/functions/zones/store-zones';
import { outlineSites } from '@/scripts/zones/outline-sites';
import { squareAround } from '../support/cast';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
let moderator;

beforeEach(async () => {
  moderator = await world.moderator();
});

const east = (metres) => offsetBy(world.here, 0, metres);
const save = (polygon, input = {}) =>
  moderator.call('saveZone', {
    name: 'Elm Street School',
    source: 'moderator',
    active: true,
    polygon,
    ...input,
  });
const statuses = (...spots) =>
  Promise.all(spots.map(async ({ id }) => (await read(world.db.spots.doc(id))).status));

describe('drawn zones', () => {
  test('a zone hides the spots inside as its preview said, and shrinking it restores them', async () => {
    const [inner, outer, outside] = await Promise.all([0, 80, 130].map((metres) => world.spot(east(metres))));
    const [wide, narrow] = [100, 50].map((halfM) => squareAround(world.here, halfM));
    expect(await moderator.call('previewZone', { polygon: wide, active: true })).toEqual({
      hidden: 2,
      restored: 0,
    });
    expect(await statuses(inner)).toEqual(['visible']);

    const { zoneId, ...effect } = await save(wide);
    expect(effect).toEqual({ hidden: 2, restored: 0 });
    expect(await statuses(inner, outer, outside)).toEqual(['hidden', 'hidden', 'visible']);
    expect(await find(world.db.notifications.where('userId', '==', inner.creatorId))).toMatchObject([
      { type: 'moderation', refId: inner.id, message: expect.stringContaining('Elm Street School') },
    ]);

    expect(await moderator.call('previewZone', { zoneId, polygon: narrow, active: true })).toEqual({
      hidden: 0,
      restored: 1,
    });
    await save(narrow, { zoneId });
    expect(await statuses(inner, outer)).toEqual(['hidden', 'visible']);
  });

  test('lifting a zone restores only what no other zone and no moderator hides', async () => {
    const [free, overlapped, heldBack] = await Promise.all(
      [0, 80, -60].map((metres) => world.spot(east(metres))),
    );
    const target = { targetType: 'spot', targetId: heldBack.id };
    await moderator.call('report', { ...target, reason: 'spam' });
    await moderator.call('decideCase', { ...target, verdict: 'hide', reason: 'Spam.' });
    const polygon = squareAround(world.here, 100);
    const [{ zoneId }] = await Promise.all([save(polygon), world.zone(east(90), 30)]);

    expect(await save(polygon, { zoneId, active: false })).toMatchObject({ restored: 1 });
    expect(await statuses(free, overlapped, heldBack)).toEqual(['visible', 'hidden', 'hidden']);
  });

  test('a hole is outside its zone', async () => {
    const rings = [200, 50].map((halfM) => squareAround(world.here, halfM).coordinates[0]);
    await save({ type: 'Polygon', coordinates: rings });
    expect(await outcomeOf(world.spot())).toBe('ok');
    expect(await outcomeOf(world.spot(east(100)))).toBe('restricted-zone');
  });

  test('an unusable outline is refused with its reason, and a retry saves once', async () => {
    const square = squareAround(world.here, 50);
    const [a, b, c, d] = square.coordinates[0];
    expect(await outcomeOf(save({ ...square, coordinates: [[a, c, b, d, a]] }))).toBe('zone-crosses-itself');
    expect(await outcomeOf(save({ ...square, coordinates: [[]] }))).toBe('zone-flat');
    expect(await outcomeOf(save(squareAround(world.here, 40_000)))).toBe('zone-too-large');
    expect(await outcomeOf(save(square, { zoneId: 'missing' }))).toBe('not-found');

    const requestId = randomUUID();
    await save(square, { requestId });
    await save(square, { requestId });
    expect(await find(world.db.restrictedZones)).toHaveLength(1);
  });

  test('the sweep hides the spots if saving was cut short', async () => {
    const spot = await world.spot();
    const polygon = polygonOf(squareAround(world.here, 50).coordinates);
    const after = {
      id: 'z',
      name: 'Z',
      polygon,
      bounds: boundsOf(polygon),
      source: 'moderator',
      active: true,
      importId: null,
    };
    await Work.run(await world.server(), (work) => storeZones(work, [{ before: null, after }]));
    expect(await statuses(spot)).toEqual(['visible']);
    await world.sweep();
    expect(await statuses(spot)).toEqual(['hidden']);
  });

  test('a spot that lands just after the zone over it is hidden too', async () => {
    const spot = await world.spot();
    await world.db.spots.doc(spot.id).delete();
    await world.zone();
    await world.db.spots.doc(spot.id).set(spot);
    await world.settle();
    expect(await statuses(spot)).toEqual(['hidden']);
  });

  test('the list finds a name by any part of it, however it is typed', async () => {
    for (const name of ['Grundschule Höfchensweg', 'Schulhof Süd', 'Playground'])
      await save(squareAround(world.here, 50), { name });
    const found = async (search) =>
      (await moderator.call('listZones', { search })).items.map(({ name }) => name).sort();
    expect(await found(' SCHUL ')).toEqual(['Grundschule Höfchensweg', 'Schulhof Süd']);
    expect(await found('hofchen schule')).toEqual(['Grundschule Höfchensweg']);
    expect(await found('p')).toEqual(['Playground']);
    expect(await found('')).toHaveLength(3);
  });

  test('the first page finds one name among hundreds that share its longest word', async () => {
    const { zoneId } = await save(squareAround(world.here, 50), { name: 'Playground 77' });
    const zones = world.db.restrictedZones;
    const model = (await zones.doc(zoneId).get()).data();
    const newer = {
      ...model,
      name: 'Playground',
      searchKeys: searchKeys('Playground'),
      updatedAt: world.now + 1,
    };
    const batch = world.firestore.batch();
    for (let index = 0; index < 250; index++)
      batch.set(zones.doc(`z${index}`), { ...newer, id: `z${index}` });
    await batch.commit();

    const page = await moderator.call('listZones', { search: 'playground 77' });
    expect(page).toMatchObject({ items: [{ id: zoneId }], next: null });
  });
});

describe('imports', () => {
  function playground(number, at = east(number * 30)) {
    const geometry = { type: 'Point', coordinates: [at.lng, at.lat] };
    return { type: 'Feature', id: `node/${number}`, properties: { leisure: 'playground' }, geometry };
  }
  const playgrounds = (count) => Array.from({ length: count }, (_, index) => playground(index));

  async function importing(features, { bufferM = 100, name = 'Town', run = runImport, onProgress } = {}) {
    const server = await world.server();
    return run(
      server,
      await planImport(server, { name, bufferM }, outlineSites(features, bufferM).zones),
      onProgress,
    );
  }

  test('a dry run foretells the import and writes nothing', async () => {
    const spots = await Promise.all([-98, -102].map((metres) => world.spot(east(metres))));
    const foretold = await importing(playgrounds(3), { run: rehearseImport });
    expect(foretold).toMatchObject({ added: 3, hidden: 1 });
    expect((await world.firestore.listCollections()).map(({ id }) => id).join()).not.toMatch(/zone/i);

    expect(await importing(playgrounds(3))).toEqual(foretold);
    expect(await statuses(...spots)).toEqual(['hidden', 'visible']);
  });

  test('importing again updates and removes, and leaves alone what a moderator edited', async () => {
    const spot = await world.spot(east(-60));
    await importing(playgrounds(4));
    expect(await importing(playgrounds(4))).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
    const [{ id: zoneId, polygon }] = outlineSites([playground(2)], 100).zones;
    await save(polygon, { zoneId, active: false });

    expect(await importing(playgrounds(3), { bufferM: 20 })).toMatchObject({
      added: 0,
      updated: 2,
      edited: 1,
      removed: 1,
      restored: 1,
    });
    expect(await importing(playgrounds(3), { bufferM: 20, name: 'Town (1)' })).toMatchObject({ added: 0 });
    expect(await statuses(spot)).toEqual(['visible']);
    expect(await moderator.call('getZone', { zoneId })).toMatchObject({ active: false });
    expect(await moderator.call('listZoneImports')).toMatchObject([{ name: 'Town (1)', zoneCount: 2 }]);
  });

  test('an interrupted import is run again, listed page by page, and switched off and on as a whole', async () => {
    const spot = await world.spot();
    const onProgress = () => {
      throw new Error('The connection broke');
    };
    await expect(importing(playgrounds(120), { onProgress })).rejects.toThrow('broke');
    expect(await importing(playgrounds(120))).toMatchObject({ added: 20, unchanged: 100 });

    const listed = new Set();
    for (let cursor; cursor !== null;) {
      const page = await moderator.call('listZones', { cursor });
      page.items.forEach(({ id }) => listed.add(id));
      cursor = page.next;
    }
    expect(listed.size).toBe(120);

    const [{ id: importId }] = await moderator.call('listZoneImports');
    expect(await moderator.call('switchZoneImport', { importId, active: false })).toEqual({
      hidden: 0,
      restored: 1,
    });
    expect(await find(world.db.zoneCells)).toEqual([]);

    await Work.run(await world.server(), (work) => flipSwitch(work, { importId, active: true }, null));
    await world.sweep();
    expect(await statuses(spot)).toEqual(['hidden']);
    expect(await find(world.db.restrictedZones.where('active', '==', false))).toEqual([]);
  });
});
