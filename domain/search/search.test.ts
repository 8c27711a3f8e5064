import { keyOf, withRecent } from './recent';
import { matchSpots, nameTerms, queryTerm } from './spot-names';

const spots = ['Alte Mühle', "Heron's Bench", 'Bench', 'Stadtparkwiese'].map((name, index) => ({
  id: name,
  name,
  lat: index,
  lng: 0,
}));

test.each([
  ['MUEHLE', ['Alte Mühle']],
  ['bench herons', ["Heron's Bench"]],
  ['bench', ['Bench', "Heron's Bench"]],
  ['bemch', ["Heron's Bench", 'Bench']],
  ['park', ['Stadtparkwiese']],
  ['ch', []],
  ['b', []],
  ['?!', []],
])('"%s" finds %j', (query, names) => {
  expect(matchSpots(spots, query, { lat: 0, lng: 0 }).map((spot) => spot.name)).toEqual(names);
});

test.each(['al', 'alte m', 'Muhle', 'am großen weiher hinter dem', 'WEIHER'])(
  '"%s" is among the terms of its name',
  (query) => {
    expect(nameTerms('Alte Mühle am Großen Weiher hinter dem Wald')).toContain(queryTerm(query));
  },
);

test('recent searches have no repeats, and never lose the last place', () => {
  const town = { place: { name: 'Bonn', lat: 50, lng: 7 } };
  const chosen = [town, ...[...'abcdefghijc'].map((id) => ({ spot: { id } }))];
  expect(chosen.reduce(withRecent, []).map(keyOf)).toEqual([...'cjihgfed', 'Bonn@50,7']);
});
