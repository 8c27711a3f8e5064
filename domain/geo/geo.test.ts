import fc from 'fast-check';
import { HOUR } from '../time';
import { boundsAround, contains, normaliseBounds } from './bounds';
import { cellsCovering, geohashOf } from './cells';
import { distanceText } from './distance-text';
import { offsetBy } from './point';
import { inRange, isJump } from './presence';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const anywhere = fc.record({
  lat: between(-75, 75),
  lng: fc.oneof(between(-180, 180), fc.constantFrom(180, -180, 179.9999, 0)),
});

test('the range is 200 m in every direction, across the antimeridian too', () => {
  fc.assert(
    fc.property(anywhere, between(0, 7), (spot, angle) => {
      const at = (metres) => offsetBy(spot, metres * Math.cos(angle), metres * Math.sin(angle));
      expect([inRange(at(199), spot), inRange(at(201), spot)]).toEqual([true, false]);
    }),
  );
});

test('a move is a jump above 300 km/h, unless it is under 200 m', () => {
  fc.assert(
    fc.property(anywhere, between(1, 900), (point, km) => {
      const from = { ...point, at: 0 };
      const to = (kmh) => ({ ...offsetBy(point, km * 1000, 0), at: (km / kmh) * HOUR });
      expect([isJump(from, to(299)), isJump(from, to(301))]).toEqual([false, true]);
      expect(isJump(from, { ...offsetBy(point, 195, 0), at: 0 })).toBe(false);
    }),
  );
});

test('the cells that cover an area hold every point in it', () => {
  fc.assert(
    fc.property(
      anywhere,
      between(-1, 1),
      between(-1, 1),
      fc.nat(5000),
      fc.nat(6),
      (centre, north, east, radius, length) => {
        const area = boundsAround(centre, radius);
        const point = offsetBy(centre, north * radius, east * radius);
        expect(contains(area, point)).toBe(true);
        expect(cellsCovering(area, length)).toContain(geohashOf(point, length));
      },
    ),
  );
});

test('a view that was panned past 180° is brought back', () => {
  expect(normaliseBounds({ south: -95, north: 10, west: 170, east: 190 })).toEqual({
    south: -90,
    north: 10,
    west: 170,
    east: -170,
  });
  expect(normaliseBounds({ south: 0, north: 10, west: -300, east: 300 })).toMatchObject({
    west: -180,
    east: 180,
  });
});

test.each([
  [39.4, 'metric', '39 m'],
  [999.6, 'metric', '1.0 km'],
  [1_234_000, 'metric', '1,234 km'],
  [100, 'imperial', '330 ft'],
  [4000, 'imperial', '2.5 mi'],
])('%d m in %s units reads %s', (metres, units, text) => {
  expect(distanceText(metres, units)).toBe(text);
});
