import { shadeZones } from './zone-shade';

const zoneAt = (west) => ({ bounds: { south: 0, north: 1, west, east: west + 1 } });

test('a pile of zones stays see-through, and does not fade one that stands alone', () => {
  const [alone, ...pile] = shadeZones([zoneAt(5), ...Array(20).fill(zoneAt(0))]);
  const together = 1 - pile.reduce((light, { fill }) => light * (1 - fill), 1);
  expect(alone).toEqual(shadeZones([zoneAt(5)])[0]);
  expect(together).toBeGreaterThan(alone.fill);
  expect(together).toBeLessThan(0.4);
});
