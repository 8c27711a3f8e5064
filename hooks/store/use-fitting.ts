import { useState } from 'react';
import type { User } from '@/domain/accounts/user';
import { type ItemType, SLOTS, type StoreItem, wearing } from '@/domain/store/item';
import { type Offer, showpieces } from '@/domain/store/shelves';

interface Fitting {
  /** The member in everything that is being tried on. */
  person: User;
  /** The item that Buy or Equip would act on. */
  inHand: Offer | undefined;
  type: ItemType;
  showType(type: ItemType): void;
  tryOn(item: StoreItem): void;
}

/** What is being tried on, starting from one item or from a collection's showpieces. Nothing is saved. */
export function useFitting(member: User, offers: Offer[], itemOrCollectionId: string): Fitting {
  const [tried, setTried] = useState<StoreItem[]>([]);
  const [shownType, showType] = useState<ItemType>();
  const offerOf = (id: string | null | undefined): Offer | undefined =>
    offers.find(({ item }) => item.id === id);

  const opened = offerOf(itemOrCollectionId);
  const first = opened ? [opened.item] : showpieces(offers, itemOrCollectionId);
  const person = wearing(member, ...first, ...tried);
  const type = shownType ?? first[0]?.type ?? 'avatarFrame';
  return {
    person,
    inHand: offerOf(person[SLOTS[type]]) ?? offerOf((tried.at(-1) ?? first[0])?.id),
    type,
    showType,
    tryOn: (item) => setTried([...tried.filter((other) => other.type !== item.type), item]),
  };
}
