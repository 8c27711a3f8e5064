import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { offsetBy } from '@/domain/geo/point';
import { zoneAt } from '@/domain/zones/zone';
import { outlineSites } from './outline-sites';
import { readFeatures } from './read-features';

const HERE = { lat: 50.78, lng: 6.08 };
const folder = mkdtempSync(path.join(tmpdir(), 'zones-'));
const file = path.join(folder, 'sites.geojson');
afterAll(() => rmSync(folder, { recursive: true }));

const at = (north, east) => offsetBy(HERE, north, east);
const position = (north, east) => [at(north, east).lng, at(north, east).lat];
const square = (half, east = 0) =>
  [0, 1, 2, 3, 0].map((corner) => position(corner < 2 ? -half : half, east + (corner % 3 ? half : -half)));
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (features, more = {}) => JSON.stringify({ type: 'FeatureCollection', features, ...more });
const covered = ({ zones }, ...points) => points.map((point) => Boolean(zoneAt(zones, point)));

function reading(contents) {
  writeFileSync(file, contents);
  return readFeatures(file);
}

test('a buffer reaches its distance to within 1%, in any direction and at any latitude', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -65, max: 65 }),
      fc.integer({ min: 20, max: 500 }),
      fc.nat(628),
      (lat, bufferM, turn) => {
        const out = (share) =>
          offsetBy(
            { lat, lng: 6 },
            share * bufferM * Math.sin(turn / 100),
            share * bufferM * Math.cos(turn / 100),
          );
        expect(covered(outlineSites([feature('Point', [6, lat])], bufferM), out(0.99), out(1.01))).toEqual([
          true,
          false,
        ]);
      },
    ),
    { seed: 8, numRuns: 50 },
  );
});

test('lines, closed ways, holes and multipolygons are buffered from their edges', () => {
  const around = (...args) => outlineSites([feature(...args)], 20);
  expect(covered(around('LineString', [position(0, 0), position(0, 300)]), at(19, 150), at(21, 150))).toEqual(
    [true, false],
  );
  expect(covered(around('LineString', square(100)), HERE)).toEqual([true]);
  expect(covered(around('LineString', square(100), { area: 'no' }), HERE)).toEqual([false]);
  expect(covered(around('Polygon', [square(200), square(100)]), at(0, 79), at(0, 81))).toEqual([false, true]);
  expect(
    covered(around('MultiPolygon', [[square(10)], [square(10, 500)]]), at(0, 29), at(0, 250), at(0, 529)),
  ).toEqual([true, false, true]);
});

test('a BOM, CRLF, altitudes, the other winding and a bare Feature give the same zone', async () => {
  const school = (ring) => feature('Polygon', [ring], { name: 'Schule Süd' });
  const gist = async (contents) =>
    outlineSites(await reading(contents), 100).zones.map(({ id, name, bounds }) => ({ id, name, bounds }));
  const clean = await gist(collection([school(square(40))]));
  expect(clean).toMatchObject([{ name: 'Schule Süd' }]);

  expect(await gist(`\uFEFF${JSON.stringify(school(square(40)), null, 2).replaceAll('\n', '\r\n')}`)).toEqual(
    clean,
  );
  expect(await gist(collection([school(square(40).map((corner) => [...corner, 173.5]))]))).toEqual(clean);
  expect(await gist(collection([school(square(40).reverse())]))).toEqual(clean);
});

test('a site without a name is called after its kind', () => {
  const sites = [
    { NAME: ' Kita  Nord ' },
    { tags: { leisure: 'sports_centre' } },
    { leisure: 'pitch', name: '' },
    null,
  ];
  const { zones } = outlineSites(
    sites.map((tags) => feature('Point', position(0, 0), tags)),
    20,
  );
  expect(zones.map(({ name }) => name)).toEqual([
    'Kita Nord',
    'Sports centre',
    'Sports pitch',
    'Protected site',
  ]);
  expect(new Set(zones.map(({ id }) => id)).size).toBe(4);
});

test('a faulty feature is skipped with its cause, and the rest are kept', () => {
  const [a, b, c, d] = square(50);
  const faulty = [
    { type: 'Feature', id: 'way/7', geometry: null },
    feature('Polygon', [[a, c, b, d, a]]),
    feature('Point', [6, 95]),
    feature('Point', ['6', '50']),
    feature('MultiPolygon', []),
    feature('Polygon', [square(40_000)]),
  ];
  const { zones, skipped } = outlineSites([feature('Point', a), ...faulty], 100);
  expect(zones).toHaveLength(1);
  expect(skipped[0].feature).toBe('feature 2 (way/7, Protected site)');
  expect(skipped.map(({ cause }) => cause)).toEqual(
    ['no geometry', 'crosses itself', 'not a longitude', 'not valid', 'empty', '50 km'].map((words) =>
      expect.stringContaining(words),
    ),
  );
});

test.each([
  ['are projected', collection([feature('Point', [294_000, 5_629_000])])],
  [
    'EPSG::25832',
    collection([feature('Point', [6, 50])], { crs: { properties: { name: 'urn:ogc:def:crs:EPSG::25832' } } }),
  ],
  ['limit is 100,000', collection(Array(100_001).fill(null))],
  ['no features', collection([])],
  ['not valid JSON', '{"type": "FeatureColl'],
  ['not GeoJSON', '{"elements": []}'],
  ['not UTF-8', Buffer.from(collection([feature('Point', [6, 50], { name: 'Süd' })]), 'latin1')],
])('a file is refused: %s', async (words, contents) => {
  await expect(reading(contents)).rejects.toThrow(words);
});

test('a file over 100 MB is refused unread', async () => {
  writeFileSync(file, '');
  truncateSync(file, 101e6);
  await expect(readFeatures(file)).rejects.toThrow('limit is 100 MB');
});
