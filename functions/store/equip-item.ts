import { Refusal } from '@/domain/refusal';
import { SLOTS } from '@/domain/store/item';
import type { Steps } from '../core/area';
import { read } from '../core/reads';
import { itemRef, ownershipRef } from './collections';

/** Owning an item is enough: it may have been retired since, or its rank lost. */
export const equipItem: Steps<'equipItem'> = async (work, user, { type, itemId }) => {
  if (itemId !== null) {
    const [item, owned] = await Promise.all([
      read(itemRef(work.server, itemId)),
      work.read(ownershipRef(work.server, user.id, itemId)),
    ]);
    if (!item) throw new Refusal('not-found');
    if (!owned) throw new Refusal('not-owned');
    if (item.type !== type) throw new Refusal('invalid-input', { fields: ['type'] });
  }
  user[SLOTS[type]] = itemId;
};
