import { searchStrains, strainNamed, STRAINS } from './catalogue';
import { strainKey } from './strain';

test('the catalogue has about 300 strains, each once', () => {
  expect(STRAINS.length).toBeGreaterThanOrEqual(290);
  expect(new Set(STRAINS.map(({ id }) => id)).size).toBe(STRAINS.length);
});

test.each([' blue  dream', 'BLUE-DREAM', 'Blüe Dream', '\uFEFFBlueDream'])('%j is Blue Dream', (typed) => {
  expect(strainNamed(typed)).toEqual({ id: 'bluedream', name: 'Blue Dream', type: 'hybrid' });
});

test.each(['大麻', '???', '🌲', '../x', '__name__'])('%j gets a key that can name a document', (typed) => {
  expect(strainKey(typed)).toMatch(/^[A-Za-z0-9]+$/);
});

test('search puts an exact match first, then recent strains, then names that begin with the text', () => {
  const names = searchStrains('blueberry', [strainNamed("Gran's Blueberry")]).map(({ name }) => name);
  expect(names).toEqual(['Blueberry', "Gran's Blueberry", 'Blueberry Muffin', 'Blueberry Kush']);
});
