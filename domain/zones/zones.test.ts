import fc from 'fast-check';
import { boundsAround, overlaps } from '../geo/bounds';
import { offsetBy } from '../geo/point';
import { loadZones } from './cells';
import { drawingOf, polygonFrom, withRadius, withTap, withTool } from './drawing';
import { refile } from './filing';
import { outlineProblem, polygonOf } from './outline';
import { boundsOf, zoneAt } from './zone';

const HERE = { lat: 50.78, lng: 6.08 };
const at = (north, east) => offsetBy(HERE, north, east);
const shapeOf = (drawing, id = 'z') => {
  const polygon = polygonFrom(drawing);
  return { id, name: 'Zone', polygon, bounds: boundsOf(polygon) };
};
const circle = (centre, radiusM) => withTap(withRadius(withTool(drawingOf(), 'circle'), radiusM), centre);
const metres = (most) => fc.integer({ min: -most, max: most });

test('after any moves, with cells splitting on the way, the map finds exactly the zones in force', async () => {
  const place = fc.record({
    north: metres(2500),
    east: metres(2500),
    radiusM: fc.constantFrom(30, 100, 400, 6000),
  });
  const batch = fc.dictionary(fc.nat(15).map(String), fc.option(place), { minKeys: 4, maxKeys: 10 });
  let splits = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 2, maxLength: 4 }), place, async (batches, look) => {
      const cells = new Map();
      const inForce = new Map();
      const read = async (cell) => cells.get(cell) ?? null;
      for (const changes of batches) {
        const leaving = Object.keys(changes).flatMap((id) => inForce.get(id) ?? []);
        const arriving = Object.entries(changes).flatMap(([id, to]) =>
          to ? shapeOf(circle(at(to.north, to.east), to.radiusM), id) : [],
        );
        leaving.forEach(({ id }) => inForce.delete(id));
        arriving.forEach((zone) => inForce.set(zone.id, zone));
        for (const [id, cell] of await refile({ leaving, arriving }, read, 500)) cells.set(id, cell);
      }
      splits += [...cells.values()].filter((cell) => cell?.split).length;

      const view = boundsAround(at(look.north, look.east), Math.min(look.radiusM, 1200));
      const expected = [...inForce.values()].filter((zone) => overlaps(view, zone.bounds));
      const byId = (a, b) => a.id.localeCompare(b.id);
      expect(JSON.stringify((await loadZones([view], read)).sort(byId))).toBe(
        JSON.stringify(expected.sort(byId)),
      );
    }),
    { seed: 8, numRuns: 20 },
  );
  expect(splits).toBeGreaterThan(20);
});

test('no cell nears 1 MiB when 5,000 zones crowd into one', async () => {
  const arriving = Array.from({ length: 5000 }, (_, index) =>
    shapeOf(circle(at((index % 80) * 20, Math.floor(index / 80) * 20), 100), `zone-${index}`),
  );
  const cells = await refile({ leaving: [], arriving }, async () => null);
  expect(Math.max(...[...cells.values()].map((cell) => cell.zones.length))).toBeLessThan(700_000);
  expect(await loadZones([boundsAround(HERE, 2000)], async (cell) => cells.get(cell))).toHaveLength(5000);
});

test('a circle holds all that is within its radius and little more', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 5000 }), fc.nat(359), (radiusM, degrees) => {
      const zones = [shapeOf(circle(HERE, radiusM))];
      const out = (by) =>
        at(by * Math.sin((degrees * Math.PI) / 180), by * Math.cos((degrees * Math.PI) / 180));
      expect(zoneAt(zones, out(radiusM - 0.1))).toBeDefined();
      expect(zoneAt(zones, out(radiusM * 1.01))).toBeUndefined();
    }),
    { seed: 8 },
  );
});

test('a tap goes to the end of a new outline, into the nearest side of a stored one, or into a hole', () => {
  const square = [at(0, 0), at(0, 100), at(100, 100), at(100, 0)].reduce(withTap, drawingOf());
  const bulge = at(50, 150);
  expect(outlineProblem(polygonFrom(withTap(square, bulge)))).toBe('zone-crosses-itself');
  expect(outlineProblem(polygonFrom(withTap(drawingOf(polygonFrom(square)), bulge)))).toBeNull();

  const zones = [shapeOf([at(20, 20), at(20, 80), at(80, 50)].reduce(withTap, withTool(square, 'hole')))];
  expect([zoneAt(zones, at(40, 50)), zoneAt(zones, at(10, 50))]).toEqual([undefined, zones[0]]);
});

test.each([
  [null, '0 0, 0 0, 4 0, 4 4'],
  ['zone-flat', '0 0, 1 1, 3 3'],
  ['zone-flat', '0 0, 1 1'],
  ['zone-crosses-itself', '0 0, 4 4, 4 0, 0 4'],
  ['zone-stray-hole', '0 0, 4 0, 4 4; 6 6, 7 6, 7 7'],
  ['zone-too-large', '17999 0, -17999 0, -17999 1'],
])('%s: %s', (problem, hundredths) => {
  const rings = hundredths
    .split('; ')
    .map((ring) => ring.split(', ').map((corner) => corner.split(' ').map((each) => each / 100)));
  expect(outlineProblem(polygonOf(rings))).toBe(problem);
});
