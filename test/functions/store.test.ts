import fc from 'fast-check';
import { ACHIEVEMENTS } from '@/domain/achievements/catalogue';
import { catalogueItem, STORE_ITEMS } from '@/domain/store/catalogue';
import { STRAINS } from '@/domain/strains/catalogue';
import { HOUR } from '@/domain/time';
import { publishCatalogue } from '@/functions/catalogue/publish';
import { find, read } from '@/functions/core/reads';
import { buy, equip, grant } from '../support/store';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const CHEAPEST = STORE_ITEMS.filter(({ priceBuds }) => priceBuds === 50).map(({ id }) => id);
let member;

beforeEach(async () => {
  [member] = await Promise.all([world.member(), world.server().then(publishCatalogue)]);
});

const ownedBy = ({ id }) => find(world.firestore.collection('ownership').where('userId', '==', id));
const changeItem = (id, changes) => world.firestore.doc(`storeItems/${id}`).update(changes);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test('a purchase charges through the ledger, records ownership and ends the goal, but equips nothing', async () => {
  await grant(world, member, 70);
  await world.db.users.doc(member.id).update({ goalItemId: 'sunflower' });
  expect(await buy(member, 'sunflower')).toEqual({ buds: 20 });
  expect(await member.account()).toMatchObject({
    buds: 20,
    goalItemId: null,
    frameItemId: null,
    stats: { items: 1 },
  });
  expect(await ownedBy(member)).toEqual([{ userId: member.id, itemId: 'sunflower', purchasedAt: world.now }]);
  expect(await member.ledger()).toContainEqual(
    expect.objectContaining({ reason: 'purchase', deltaBuds: -50, deltaXp: 0, label: 'Sunflower' }),
  );
});

test('a refused purchase changes nothing, and is judged by the stored item', async () => {
  await grant(world, member, 200);
  await Promise.all([changeItem('moonrise', { priceBuds: 201 }), changeItem('afterglow', { active: false })]);
  const before = await member.account();
  expect(
    await Promise.all(
      [
        buy(member, 'moonrise', 201),
        buy(member, 'moonrise', 50),
        buy(member, 'sunflower', 0),
        buy(member, 'afterglow'),
        buy(member, 'crescent'),
        buy(member, 'nothing', 50),
        buy(member, 'sunflower', -50),
      ].map(outcomeOf),
    ),
  ).toEqual([
    'insufficient-buds',
    'price-changed',
    'price-changed',
    'item-retired',
    'rank-too-low',
    'not-found',
    'invalid-input',
  ]);
  expect([await member.account(), await ownedBy(member)]).toEqual([before, []]);
});

test('a suspended member cannot buy', async () => {
  await grant(world, member, 50);
  await world.db.users.doc(member.id).update({ suspended: true });
  expect(await outcomeOf(buy(member, 'sunflower'))).toBe('suspended');
});

test('twenty simultaneous purchases of one item charge once', async () => {
  await grant(world, member, 120);
  const results = await Promise.all(Array.from({ length: 20 }, () => buy(member, 'sunflower')));
  expect(results).toEqual(Array(20).fill({ buds: 70 }));
  expect(await member.account()).toMatchObject({ buds: 70, stats: { items: 1 } });
  expect(await member.ledger()).toHaveLength(2);
});

test('simultaneous purchases of different items never overdraw', async () => {
  await grant(world, member, 120);
  const outcomes = await Promise.all(CHEAPEST.map((id) => outcomeOf(buy(member, id))));
  expect(outcomes.sort()).toEqual([...Array(CHEAPEST.length - 2).fill('insufficient-buds'), 'ok', 'ok']);
  expect(await member.account()).toMatchObject({ buds: 20, stats: { items: 2 } });
  expect(await ownedBy(member)).toHaveLength(2);
});

test('a collection counts once, when its last items arrive, even together', async () => {
  await grant(world, member, 5000, 2500);
  const ids = STORE_ITEMS.filter(({ collectionId }) => collectionId === 'summit').map(({ id }) => id);
  for (const id of [...ids.slice(2), 'sunflower', 'koi']) await buy(member, id);
  expect((await member.account()).stats).toMatchObject({ items: 6, collections: 0 });
  await Promise.all(ids.slice(0, 3).map((id) => buy(member, id)));
  expect((await member.account()).stats).toMatchObject({ items: 8, collections: 1 });
});

test('equipping needs ownership and the right type, and reaches the public card at once', async () => {
  const card = () => read(world.db.profiles.doc(member.id));
  await grant(world, member, 50);
  expect(await outcomeOf(equip(member, 'sunflower'))).toBe('not-owned');
  await buy(member, 'sunflower');
  expect(await outcomeOf(equip(member, 'sunflower', 'nameStyle'))).toBe('invalid-input');
  expect(await outcomeOf(equip(await world.member(), 'sunflower'))).toBe('not-owned');

  await equip(member, 'sunflower');
  expect(await card()).toMatchObject({ frameItemId: 'sunflower', nameStyleItemId: null });
  await equip(member, null, 'avatarFrame');
  expect(await card()).toMatchObject({ frameItemId: null });
});

test('an item stays with its owner after it is retired and its rank is lost', async () => {
  await grant(world, member, 150, 80);
  const { checkInId } = await member.checkIn(await world.spot());
  await buy(member, 'crescent');
  await member.call('deleteCheckIn', { checkInId });
  await changeItem('crescent', { active: false });
  await equip(member, 'crescent');
  expect(await member.account()).toMatchObject({ rank: 1, buds: 0, frameItemId: 'crescent' });
});

test('publishing the catalogue again changes nothing', async () => {
  const stored = () =>
    Promise.all(
      ['storeItems', 'strains', 'achievements'].map((name) => find(world.firestore.collection(name))),
    );
  const first = await stored();
  await publishCatalogue(await world.server());
  expect(await stored()).toEqual(first);
  expect(first.map(({ length }) => length)).toEqual([
    STORE_ITEMS.length,
    STRAINS.length,
    ACHIEVEMENTS.length,
  ]);
});

test("through any earning, buying and deleting, the balance is the ledger's sum and never below 0", async () => {
  const spot = await world.spot();
  const step = fc.record({ kind: fc.constantFrom('earn', 'earn', 'buy', 'delete'), pick: fc.nat(20) });
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 25, max: 95 }),
      fc.array(step, { minLength: 10, maxLength: 14 }),
      async (opening, steps) => {
        const buyer = await world.member();
        await grant(world, buyer, opening);
        const checkInIds = [];
        for (const { kind, pick } of steps) {
          world.advance(pick * HOUR);
          if (kind === 'earn') checkInIds.push((await buyer.checkIn(spot)).checkInId);
          if (kind === 'buy') seen.add(await outcomeOf(buy(buyer, CHEAPEST[pick % CHEAPEST.length])));
          if (kind === 'delete')
            await buyer.call('deleteCheckIn', { checkInId: checkInIds[pick % checkInIds.length] ?? 'none' });

          const [{ buds, stats }, ledger, owned] = await Promise.all([
            buyer.account(),
            buyer.ledger(),
            ownedBy(buyer),
          ]);
          const spent = sum(
            ledger.filter(({ reason }) => reason === 'purchase').map(({ deltaBuds }) => -deltaBuds),
          );
          expect(buds).toBeGreaterThanOrEqual(0);
          expect(buds).toBe(sum(ledger.map(({ deltaBuds }) => deltaBuds)));
          expect([spent, stats.items]).toEqual([
            sum(owned.map(({ itemId }) => catalogueItem(itemId).priceBuds)),
            owned.length,
          ]);
          if (ledger.some(({ reason, deltaBuds }) => reason === 'reversal' && deltaBuds > -10))
            seen.add('spent before its reversal');
        }
      },
    ),
    { seed: 5, numRuns: 10, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual(['insufficient-buds', 'ok', 'spent before its reversal']);
});
