import type { User } from '@/domain/accounts/user';
import { Refusal } from '@/domain/refusal';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import type { StoreItem } from '@/domain/store/item';
import { obstacleTo } from '@/domain/store/purchase';
import type { Steps } from '../core/area';
import { read } from '../core/reads';
import type { Server } from '../core/server';
import { postToLedger } from '../rewards/ledger';
import { itemRef, ownershipRef, ownerships } from './collections';

/** Every purchase writes the buyer's account, so within a purchase's transaction this count cannot change. */
async function ownsRestOfCollection(server: Server, user: User, item: StoreItem): Promise<boolean> {
  const rest = STORE_ITEMS.filter(
    ({ id, collectionId }) => collectionId === item.collectionId && id !== item.id,
  ).map(({ id }) => id);
  if (rest.length === 0 || user.stats.items < rest.length) return false;
  const owned = ownerships(server).where('userId', '==', user.id).where('itemId', 'in', rest);
  return (await owned.count().get()).data().count === rest.length;
}

export const buyItem: Steps<'buyItem'> = async (work, user, { itemId, expectedPrice }) => {
  const ref = ownershipRef(work.server, user.id, itemId);
  // The item is read outside the transaction, so that its buyers take no turns on it.
  const [item, owned] = await Promise.all([read(itemRef(work.server, itemId)), work.read(ref)]);
  if (owned) return { buds: user.buds };
  if (!item) throw new Refusal('not-found');
  if (item.priceBuds !== expectedPrice) throw new Refusal('price-changed');
  const obstacle = obstacleTo(item, user);
  if (obstacle) throw new Refusal(obstacle);

  const [completes] = await Promise.all([
    ownsRestOfCollection(work.server, user, item),
    postToLedger(work, user, {
      buds: 0 - item.priceBuds,
      xp: 0,
      reason: 'purchase',
      refId: itemId,
      label: item.name,
    }),
  ]);
  work.set(ref, { userId: user.id, itemId, purchasedAt: work.now });
  user.stats.items += 1;
  if (completes) user.stats.collections += 1;
  if (user.goalItemId === itemId) user.goalItemId = null;
  return { buds: user.buds };
};
