jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-linking', () => ({ createURL: () => 'highground://' }));

const AFTER_SIGN_IN = [
  'react-native-reanimated',
  'react-native-gesture-handler',
  '@gorhom/bottom-sheet',
  'react-native-pager-view',
];

function librariesLoadedBy(path) {
  const loaded = [];
  jest.resetModules();
  for (const name of AFTER_SIGN_IN) {
    jest.doMock(name, () => {
      loaded.push(name);
      return jest.requireActual(name);
    });
  }
  jest.requireActual(path);
  return loaded;
}

test('the release entry loads none of the libraries that only members need', () => {
  expect(librariesLoadedBy('@/index')).toEqual([]);
});

test('signing in loads gestures and sheets, but not yet the pager of an unopened screen', () => {
  const loaded = librariesLoadedBy('./signed-in');
  expect(loaded).toContain('@gorhom/bottom-sheet');
  expect(loaded).not.toContain('react-native-pager-view');
});
