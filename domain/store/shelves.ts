import { COLLECTIONS } from './collections';
import { ITEM_TYPES, type ItemType, type StoreItem } from './item';
import type { ItemState } from './purchase';

/** An item, and how it stands for one member. */
export interface Offer {
  item: StoreItem;
  state: ItemState;
}

export interface StoreFilter {
  type: ItemType | 'all';
  collectionId: string | null;
  only: 'affordable' | 'owned' | null;
}

export const NO_FILTER: StoreFilter = { type: 'all', collectionId: null, only: null };

/** A collection in the Store. Its counts take no notice of the filter. */
export interface Shelf {
  id: string;
  name: string;
  owned: number;
  total: number;
  offers: Offer[];
}

export function isOwned({ state }: Offer): boolean {
  return state === 'owned' || state === 'equipped';
}

/** Frames, banners and then names, each from the cheapest. */
export function inStoreOrder({ item: a }: Offer, { item: b }: Offer): number {
  return ITEM_TYPES.indexOf(a.type) - ITEM_TYPES.indexOf(b.type) || a.priceBuds - b.priceBuds;
}

function passes(offer: Offer, { type, collectionId, only }: StoreFilter): boolean {
  if (type !== 'all' && offer.item.type !== type) return false;
  if (collectionId !== null && offer.item.collectionId !== collectionId) return false;
  return only === null || (only === 'owned' ? isOwned(offer) : offer.state === 'affordable');
}

/** The collections with anything to show, the featured one first. Any newer than this version share the last. */
export function shelvesOf(offers: Offer[], filter: StoreFilter, featuredId: string): Shelf[] {
  const more = { id: 'more', name: 'More' };
  const homeOf = ({ item }: Offer): string =>
    (COLLECTIONS.find(({ id }) => id === item.collectionId) ?? more).id;
  return [...COLLECTIONS, more]
    .sort((a, b) => Number(b.id === featuredId) - Number(a.id === featuredId))
    .map(({ id, name }) => {
      const all = offers.filter((offer) => homeOf(offer) === id);
      return {
        id,
        name,
        owned: all.filter(isOwned).length,
        total: all.length,
        offers: all.filter((offer) => passes(offer, filter)),
      };
    })
    .filter((shelf) => shelf.offers.length > 0);
}

/** A collection's dearest frame, banner and name style, from offers in the Store's order. */
export function showpieces(offers: Offer[], collectionId: string): StoreItem[] {
  const items = offers.map(({ item }) => item).filter((item) => item.collectionId === collectionId);
  return ITEM_TYPES.flatMap((type) => items.filter((item) => item.type === type).slice(-1));
}
