import type { Appearance } from '../accounts/user';
import type { Millis } from '../time';

export const ITEM_TYPES = ['avatarFrame', 'profileBanner', 'nameStyle'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const ITEM_TYPE_NAMES: Record<ItemType, string> = {
  avatarFrame: 'frame',
  profileBanner: 'banner',
  nameStyle: 'name style',
};

export const ITEM_TYPE_PLURALS: Record<ItemType, string> = {
  avatarFrame: 'Frames',
  profileBanner: 'Banners',
  nameStyle: 'Names',
};

/** The field of an account that holds the equipped item of each type. */
export const SLOTS = {
  avatarFrame: 'frameItemId',
  profileBanner: 'bannerItemId',
  nameStyle: 'nameStyleItemId',
} as const satisfies Record<ItemType, keyof Appearance>;

export const RARITY_NAMES = { common: 'Common', rare: 'Rare', epic: 'Epic', legendary: 'Legendary' } as const;
export type Rarity = keyof typeof RARITY_NAMES;

/** `storeItems/{id}`. */
export interface StoreItem {
  id: string;
  type: ItemType;
  name: string;
  description: string;
  collectionId: string;
  rarity: Rarity;
  priceBuds: number;
  minRank: number;
  /** Names art that is bundled with the app. */
  assetUrl: string;
  /** A retired item is no longer sold, and stays with its owners. */
  active: boolean;
}

/** `ownership/{userId}_{itemId}`. */
export interface Ownership {
  userId: string;
  itemId: string;
  purchasedAt: Millis;
}

export function wearing<Person extends Appearance>(person: Person, ...items: StoreItem[]): Person {
  return { ...person, ...Object.fromEntries(items.map(({ type, id }) => [SLOTS[type], id])) };
}
