import fc from 'fast-check';
import { offsetBy } from '../geo/point';
import { capitalOf } from './capital';
import { compassText, directionsFor, walkText } from './directions';

test('distance and bearing are those of the step taken, across the antimeridian too', () => {
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      between(-70, 70),
      fc.constantFrom(6, -180, 179.999),
      between(0, 359),
      between(50, 2000),
      (lat, lng, bearing, metres) => {
        const [from, angle] = [{ lat, lng }, (bearing * Math.PI) / 180];
        const to = offsetBy(from, metres * Math.cos(angle), metres * Math.sin(angle));
        expect(directionsFor({ from, to, app: 'apple' }).way).toMatchObject({ distanceM: metres, bearing });
      },
    ),
  );
});

test('the link names only the destination, and asks for a walk unless that is too far', () => {
  const to = { lat: 50.78, lng: 0.0000001 };
  expect(directionsFor({ to, app: 'apple' })).toEqual({
    way: null,
    url: 'https://maps.apple.com/?daddr=50.780000,0.000000&dirflg=w',
  });
  expect(directionsFor({ from: { lat: 52, lng: 13 }, to, app: 'google' })).toMatchObject({
    way: { walkMinutes: null },
    url: 'https://www.google.com/maps/dir/?api=1&destination=50.780000,0.000000',
  });
});

test('bearings and walks are put into words', () => {
  expect([0, 23, 180, 337, 338].map(compassText)).toEqual([
    'north',
    'north-east',
    'south',
    'north-west',
    'north',
  ]);
  expect([6, 60, 95].map(walkText)).toEqual(['6 min walk', '1 h walk', '1 h 35 min walk']);
});

test('every device has a capital to start from', () => {
  expect(capitalOf('AU')).toEqual({ name: 'Canberra', lat: -35.28, lng: 149.13 });
  expect([null, '419'].map((code) => capitalOf(code).name)).toEqual(['London', 'London']);
});
