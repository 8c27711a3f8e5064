import { companionsText } from './companions-text';

test.each([
  [['you'], 'With you'],
  [['Ada', 'Bo'], 'With Ada and Bo'],
  [['Ada', 'Bo', 'Cy'], 'With Ada, Bo and Cy'],
  [['Ada', 'Bo', 'Cy', 'Di'], 'With Ada, Bo and 2 others'],
])('%j reads "%s"', (names, text) => expect(companionsText(names)).toBe(text));
