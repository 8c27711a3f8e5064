import { publishCatalogue } from '@/functions/catalogue/publish';
import { buy, grant } from '../support/store';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

test.each(['member', 'moderator'])(
  'a %s cannot write items, ownership, the ledger, a balance or what is equipped',
  async (role) => {
    await publishCatalogue(await world.server());
    const buyer = await world[role]();
    const userId = buyer.id;
    await grant(world, buyer, 50);
    await buy(buyer, 'sunflower');

    const client = world.clientOf(userId, { moderator: role === 'moderator' });
    const [item, ownership, entry, account, card] = [
      'storeItems/phoenix',
      `ownership/${userId}_sunflower`,
      `ledger/${userId}_purchase_sunflower`,
      `users/${userId}`,
      `profiles/${userId}`,
    ].map((path) => client.doc(path));
    for (const ref of [item, ownership, entry, account, card]) expect((await ref.get()).exists).toBe(true);

    const writes = [
      () => item.update({ priceBuds: 0 }),
      () => item.delete(),
      () => client.doc('storeItems/mine').set({ id: 'mine', priceBuds: 0, active: true }),
      () => client.doc(`ownership/${userId}_phoenix`).set({ userId, itemId: 'phoenix', purchasedAt: 0 }),
      () => ownership.update({ itemId: 'phoenix' }),
      () => ownership.delete(),
      () => client.doc(`ledger/${userId}_checkIn_x`).set({ userId, deltaBuds: 600 }),
      () => entry.update({ deltaBuds: 0 }),
      () => entry.delete(),
      () => account.update({ buds: 600 }),
      ...['frameItemId', 'bannerItemId', 'nameStyleItemId'].flatMap((slot) => [
        () => account.update({ [slot]: 'sunflower', goalItemId: 'koi' }),
        () => card.update({ [slot]: 'sunflower' }),
      ]),
    ];
    for (const write of writes)
      expect([String(write), await outcomeOf(write())]).toEqual([String(write), 'permission-denied']);
    expect(await outcomeOf(account.update({ goalItemId: 'koi' }))).toBe('ok');
  },
);
