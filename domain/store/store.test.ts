import fc from 'fast-check';
import { rankFor } from '../rewards/ranks';
import { WEEK } from '../time';
import { catalogueItem, STORE_ITEMS } from './catalogue';
import { COLLECTIONS, featuredCollection } from './collections';
import { ITEM_TYPES, RARITY_NAMES } from './item';
import { describeEntry, signed } from './ledger-words';
import { nameBands } from './name-bands';
import { goalProgress, obstacleTo, shortfalls, stateOf, stateText } from './purchase';
import { NO_FILTER, shelvesOf } from './shelves';

const purse = (buds, xp = 0) => ({ buds, xp, rank: rankFor(xp) });

test('ids are unique, and each collection has two items of each type', () => {
  expect(new Set(STORE_ITEMS.map(({ id }) => id)).size).toBe(STORE_ITEMS.length);
  for (const { id } of COLLECTIONS) {
    const types = STORE_ITEMS.filter(({ collectionId }) => collectionId === id).map(({ type }) => type);
    expect(types).toEqual(ITEM_TYPES.flatMap((type) => [type, type]));
  }
});

test('a rarer item always costs more, and every type starts at 50 Buds and rank 1', () => {
  const rarities = [...STORE_ITEMS]
    .sort((a, b) => a.priceBuds - b.priceBuds)
    .map(({ rarity }) => Object.keys(RARITY_NAMES).indexOf(rarity));
  expect(rarities).toEqual([...rarities].sort());
  const first = STORE_ITEMS.filter((item) => obstacleTo(item, purse(50)) === null);
  expect(new Set(first.map(({ type }) => type))).toEqual(new Set(ITEM_TYPES));
});

test('the featured collection changes on Monday, and each has its turn', () => {
  const monday = Date.UTC(2027, 2, 8);
  expect(featuredCollection(monday + WEEK - 1)).toBe(featuredCollection(monday));
  expect(new Set(COLLECTIONS.map((_, week) => featuredCollection(monday + week * WEEK)))).toEqual(
    new Set(COLLECTIONS),
  );
});

test.each([
  ['sunflower', 'Equipped'],
  ['phoenix', 'Owned'],
  ['moonrise', '50 Buds'],
  ['arcade', '10 more Buds'],
  ['koi', 'Rank 3'],
])('the card of %s says %s', (id, text) => {
  const item = catalogueItem(id);
  expect(
    stateText(item, stateOf(item, { ...purse(50), frameItemId: 'sunflower' }, ['sunflower', 'phoenix']), 50),
  ).toBe(text);
});

test('a refusal names all that is missing and what would earn it', () => {
  expect(shortfalls(catalogueItem('koi'), purse(270, 390))).toEqual([
    { missing: 'rank 3', remedy: 'The rank is 10 XP away: 1 check-in or 1 new spot.' },
    { missing: '30 more Buds', remedy: 'Earn the Buds with 3 check-ins or 2 new spots.' },
  ]);
});

test('a goal is complete, and nothing is missing, exactly when the item can be bought', () => {
  fc.assert(
    fc.property(fc.constantFrom(...STORE_ITEMS), fc.nat(700), fc.nat(3000), (item, buds, xp) => {
      const { progress } = goalProgress(item, purse(buds, xp));
      const canBuy = obstacleTo(item, purse(buds, xp)) === null;
      expect([progress === 1, shortfalls(item, purse(buds, xp)).length === 0]).toEqual([canBuy, canBuy]);
      expect(progress).toBeGreaterThanOrEqual(0);
      expect(goalProgress(item, purse(buds + 10, xp + 20)).progress).toBeGreaterThanOrEqual(progress);
    }),
    { seed: 1 },
  );
});

test('filters narrow a shelf but not its count, and an unknown collection is still shown', () => {
  const stock = [...STORE_ITEMS, { ...catalogueItem('sunflower'), id: 'new', collectionId: 'next-year' }];
  const offers = stock.map((item) => ({ item, state: stateOf(item, purse(50), ['koi', 'bubbles']) }));
  const shown = (filter) =>
    shelvesOf(offers, { ...NO_FILTER, ...filter }, 'riverside').map(
      (shelf) => `${shelf.name} ${shelf.owned}/${shelf.total}: ${shelf.offers.map(({ item }) => item.id)}`,
    );
  expect(shown({ type: 'avatarFrame', only: 'affordable' })).toEqual([
    'Riverside 2/6: pond-pal',
    'Golden Hour 0/6: sunflower',
    'More 0/1: new',
  ]);
  expect(shown({ only: 'owned' })).toEqual(['Riverside 2/6: koi,bubbles']);
  expect(shown({ only: 'owned', collectionId: 'summit' })).toEqual([]);
});

test('the ledger reads as plain words', () => {
  const entries = [
    { reason: 'newSpot', label: 'Heron Bench' },
    { reason: 'reversal', reverses: 'newSpot', label: 'Heron Bench' },
    { reason: 'reversal', reverses: 'checkIn', label: null },
  ];
  expect(entries.map(describeEntry)).toEqual([
    'Added a spot: Heron Bench',
    'Spot removed: Heron Bench',
    'Check-in removed',
  ]);
  expect([signed(25, 'Bud'), signed(-1, 'Bud'), signed(-20, 'XP', 'XP')]).toEqual([
    '+25 Buds',
    '−1 Bud',
    '−20 XP',
  ]);
});

test("a name's gradient loses nothing, and never cuts an emoji, an accent or a joined word", () => {
  const whole = ['👩🏽‍🚀', '🇩🇪', '1️⃣', 'e\u0301', 'محمد', 'प्रिया', 'น้ำ'];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...whole, 'a', ' ', 'Ж', '森')),
      fc.integer({ min: 1, max: 16 }),
      (parts, most) => {
        const bands = nameBands(parts.join(''), most);
        const ends = (pieces) => pieces.map((_, index) => pieces.slice(0, index + 1).join(''));
        expect(bands.join('')).toBe(parts.join(''));
        expect(bands.length).toBeLessThanOrEqual(most);
        expect(ends(parts)).toEqual(expect.arrayContaining(ends(bands)));
      },
    ),
    { seed: 1 },
  );
  expect(nameBands('Женя森森', 3)).toEqual(['Же', 'ня', '森森']);
});
