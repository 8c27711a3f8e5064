import fc from 'fast-check';
import { grouped } from './text';

test('digits are grouped as in English', () => {
  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: -2000, max: 2000 }), fc.maxSafeInteger()), (whole) => {
      expect(grouped(whole)).toBe(whole.toLocaleString('en'));
    }),
  );
});
