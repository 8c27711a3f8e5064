import { randomUUID } from 'node:crypto';
import { catalogueItem } from '@/domain/store/catalogue';
import { Work } from '@/functions/core/work';
import { postToLedger } from '@/functions/rewards/ledger';

/** Pays a member through the ledger, for sums that would take days of check-ins. */
export async function grant(world, member, buds, xp = 0) {
  await Work.run(await world.server(), async (work) =>
    postToLedger(work, await work.account(member.id), {
      buds,
      xp,
      reason: 'achievement',
      refId: randomUUID(),
      label: 'Windfall',
    }),
  );
}

export function buy(member, itemId, expectedPrice = catalogueItem(itemId).priceBuds) {
  return member.call('buyItem', { itemId, expectedPrice });
}

export function equip(member, itemId, type = catalogueItem(itemId).type) {
  return member.call('equipItem', { type, itemId });
}
