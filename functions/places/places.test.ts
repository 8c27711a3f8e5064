import fc from 'fast-check';
import { ensureGazetteer } from '@/scripts/gazetteer/ensure';
import { addressAt } from './address';
import { openAtlas } from './atlas';
import { findPlaces } from './find-places';

const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (...features) => ({ type: 'FeatureCollection', features });
const TOWN = { lat: 51.0866, lng: 9.1625 };
const LOCAL = [
  {
    attribution: 'Town survey',
    ...collection(
      feature({ kind: 'city', name: 'Erlenfurt' }, 'Point', [9.1625, 51.0866]),
      feature({ kind: 'street', name: 'Mühlenstraße' }, 'LineString', [
        [9.16, 51.08],
        [9.161, 51.08],
        [9.162, 51.08],
      ]),
      feature({ kind: 'address', street: 'Mühlenstraße', number: '12 A' }, 'Point', [9.1602, 51.0801]),
      feature({ kind: 'address', street: 'Am Wehr', number: 3 }, 'Point', [9.17, 51.09]),
      feature({ kind: 'Park', name: ' Rosengarten ' }, 'Polygon', [
        [
          [9.15, 51.09],
          [9.152, 51.09],
          [9.15, 51.092],
          [9.15, 51.09],
        ],
      ]),
      feature(null, 'Point', [9, 51]),
      { type: 'Feature', properties: { name: 'Nowhere' }, geometry: null },
    ),
  },
  collection(feature({ kind: 'street', name: 'Pike Street' }, 'Point', [-122.335, 47.61])),
];

let atlas;
beforeAll(async () => {
  ensureGazetteer();
  atlas = await openAtlas({ localPlaces: async () => LOCAL });
}, 600_000);

function first(query, near = null) {
  const [place] = findPlaces(atlas, query, near);
  return place && `${place.name}, ${place.detail}`;
}

test.each([
  ['goettingen', 'Göttingen, Lower Saxony, Germany'],
  ['\uFEFF GO\u0308TTINGEN ', 'Göttingen, Lower Saxony, Germany'],
  ['giessen', 'Gießen, Hesse, Germany'],
  ['firenze', 'Florence, Tuscany, Italy'],
  ['москва', 'Moscow, Russia'],
  ['salem, or', 'Salem, Oregon, United States'],
  ['birmingham england', 'Birmingham, England, United Kingdom'],
  ['birmingham al usa', 'Birmingham, Alabama, United States'],
  ['london on', 'London, Ontario, Canada'],
  ['cordoba españa', 'Córdoba, Andalusia, Spain'],
  ['hof bayern', 'Hof, Bavaria, Germany'],
  ['mt vernon ny', 'Mount Vernon, New York, United States'],
  ['saint louis mo', 'St. Louis, Missouri, United States'],
  ['ft. worth', 'Fort Worth, Texas, United States'],
  ['rotterd', 'Rotterdam, South Holland, Netherlands'],
  ['seatle', 'Seattle, Washington, United States'],
  ['amstredam', 'Amsterdam, North Holland, Netherlands'],
  ['portugal', 'Portugal, Country'],
  ['muehlenstr', 'Mühlenstraße, Erlenfurt, Germany'],
  ['Mühlenstr. 12a, 34599 Erlenfurt', 'Mühlenstraße 12 A, Erlenfurt, Germany'],
  ['muhlenstrasse 99', 'Mühlenstraße, Erlenfurt, Germany'],
  ['3 am wehr', 'Am Wehr 3, Erlenfurt, Germany'],
  ['pike st seattle', 'Pike Street, Near Seattle, United States'],
])('%j finds %s', (query, expected) => {
  expect(first(query)).toBe(expected);
});

test('of two namesakes the larger wins, unless the smaller is at hand', () => {
  expect(first('paris')).toMatch(/France$/);
  expect(first('paris', { lat: 33.66, lng: -95.55 })).toBe('Paris, Texas, United States');
  expect(first('rosengarten', TOWN)).toBe('Rosengarten, Erlenfurt, Germany');
});

test('any text gets at most eight places, and text without letters none', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => findPlaces(atlas, query, TOWN).length <= 8),
  );
  expect(['', ' , ', 'constructor__proto__'].map((query) => first(query))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  [51.0802, 9.162, 'Mühlenstraße, Erlenfurt'],
  [51.085, 9.162, 'Near Erlenfurt, Hesse'],
  [47.61, -122.335, 'Pike Street, near Seattle'],
  [44.94, -123.03, 'Near Salem, Oregon'],
  [52.52, 13.41, 'Near Berlin, Germany'],
  [0, -30, null],
])('the address at %d, %d is %j', (lat, lng, address) => {
  expect(addressAt(atlas, { lat, lng })).toBe(address);
});

test('projected coordinates are refused by name, and the next call loads afresh', async () => {
  const localPlaces = jest
    .fn(async () => [])
    .mockResolvedValueOnce([collection(feature({ name: 'Markt' }, 'Point', [294_000, 5_629_000]))]);
  await expect(openAtlas({ localPlaces })).rejects.toThrow('"Markt" is not given as WGS 84');
  expect(findPlaces(await openAtlas({ localPlaces }), 'bonn', null)[0].name).toBe('Bonn');
});

test("a typo of a city's other name counts in a long word, but not in a short one", () => {
  expect(first('munchne')).toMatch(/^Munich/);
  expect(findPlaces(atlas, 'Benc', TOWN).map(({ name }) => name)).not.toContain('Vienna');
});
