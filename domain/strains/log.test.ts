import { strainNamed } from './catalogue';
import { browseLog } from './log';

const LOG = [
  { ...strainNamed('zelda’s own'), count: 1, firstTriedAt: 3, lastTriedAt: 3 },
  { ...strainNamed('Blue Dream'), count: 4, firstTriedAt: 1, lastTriedAt: 9 },
  { ...strainNamed('Éclair No. 5'), count: 1, firstTriedAt: 5, lastTriedAt: 5 },
];
const names = (typed, order = 'count') => browseLog(LOG, typed, order).map(({ name }) => name);

test.each([
  [' blue  DREAM', 'Blue Dream'],
  ['eclair no5', 'Éclair No. 5'],
  ["zelda's", 'zelda’s own'],
  ['Hybrid', 'Blue Dream'],
])('searching for "%s" finds %s', (typed, name) => {
  expect(names(typed)).toEqual([name]);
});

test('the log sorts by count, by first try, or by name whatever its case and accents', () => {
  expect(names('', 'count')).toEqual(['Blue Dream', 'Éclair No. 5', 'zelda’s own']);
  expect(names('', 'newest')).toEqual(['Éclair No. 5', 'zelda’s own', 'Blue Dream']);
  expect(names(' ', 'name')).toEqual(['Blue Dream', 'Éclair No. 5', 'zelda’s own']);
});
