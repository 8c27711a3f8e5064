import type { CollectionId } from './collections';
import type { ItemType, Rarity, StoreItem } from './item';

type Listing = [
  id: string,
  name: string,
  rarity: Rarity,
  priceBuds: number,
  minRank: number,
  description: string,
];

const LISTINGS: Record<CollectionId, Record<ItemType, Listing[]>> = {
  'golden-hour': {
    avatarFrame: [
      ['sunflower', 'Sunflower', 'common', 50, 1, 'Always facing the light. The bee is included.'],
      ['phoenix', 'Phoenix', 'legendary', 600, 6, 'Wings of fire, shedding embers with every beat.'],
    ],
    profileBanner: [
      ['amber-dunes', 'Amber Dunes', 'rare', 140, 2, 'A caravan crosses the last ridge before dark.'],
      ['balloon-rise', 'Balloon Rise', 'epic', 320, 3, 'Balloons adrift over a valley full of sun.'],
    ],
    nameStyle: [
      ['afterglow', 'Afterglow', 'common', 50, 1, 'A postcard script in the colours of dusk.'],
      ['gilded', 'Gilded', 'epic', 340, 4, 'Carved capitals in gold that catches the light.'],
    ],
  },
  'forest-floor': {
    avatarFrame: [
      ['fairy-ring', 'Fairy Ring', 'common', 80, 1, 'Ivy, moss and a family of toadstools.'],
      ['forest-spirit', 'Forest Spirit', 'epic', 360, 4, 'Antlers in blossom, with fireflies in tow.'],
    ],
    profileBanner: [
      ['misty-pines', 'Misty Pines', 'rare', 150, 2, 'Keep still. He has not seen you yet.'],
      ['glowcap-hollow', 'Glowcap Hollow', 'legendary', 540, 5, 'The wood makes its own light here.'],
    ],
    nameStyle: [
      ['field-notes', 'Field Notes', 'common', 50, 1, 'Jotted in green ink, beside a pressed sprig.'],
      ['old-growth', 'Old Growth', 'rare', 130, 2, 'Storybook letters on the turn to autumn.'],
    ],
  },
  'night-sky': {
    avatarFrame: [
      ['crescent', 'Crescent', 'rare', 160, 2, 'Tucked into the moon, on a bed of cloud.'],
      ['orbit', 'Orbit', 'legendary', 560, 5, 'Three small worlds revolve around you.'],
    ],
    profileBanner: [
      ['moonrise', 'Moonrise', 'common', 50, 1, 'One bench, two friends and a very large moon.'],
      ['ringed-world', 'Ringed World', 'rare', 200, 3, 'The best viewpoint is a little out of town.'],
    ],
    nameStyle: [
      ['moonlit', 'Moonlit', 'common', 70, 1, 'Quiet capitals with a pale halo.'],
      ['stardust', 'Stardust', 'epic', 280, 3, 'Written in nebula, and still sparkling.'],
    ],
  },
  riverside: {
    avatarFrame: [
      ['pond-pal', 'Pond Pal', 'common', 50, 1, 'He was here first, but is happy to share.'],
      ['koi', 'Koi', 'epic', 300, 3, 'Two koi circle you, in no hurry at all.'],
    ],
    profileBanner: [
      ['heron-dawn', 'Heron Dawn', 'common', 80, 1, 'First light, flat water and one early riser.'],
      ['lantern-night', 'Lantern Night', 'legendary', 520, 5, 'A sky full of wishes over the old bridge.'],
    ],
    nameStyle: [
      ['bubbles', 'Bubbles', 'rare', 120, 2, 'Round, bright and about to float away.'],
      ['current', 'Current', 'rare', 180, 3, 'White water on a deep blue stream.'],
    ],
  },
  'neon-city': {
    avatarFrame: [
      ['night-mix', 'Night Mix', 'rare', 180, 2, 'Headphones on, city off.'],
      ['alley-cat', 'Alley Cat', 'epic', 340, 4, 'Ears and whiskers, bent from humming glass.'],
    ],
    profileBanner: [
      ['night-drive', 'Night Drive', 'common', 90, 1, 'Straight on until the tape runs out.'],
      ['downtown', 'Downtown', 'rare', 200, 3, 'A rooftop seat above a thousand windows.'],
    ],
    nameStyle: [
      ['arcade', 'Arcade', 'common', 60, 1, 'Your name, at the top of the high scores.'],
      ['open-late', 'Open Late', 'legendary', 500, 5, 'Your own neon sign. It never closes.'],
    ],
  },
  summit: {
    avatarFrame: [
      ['base-camp', 'Base Camp', 'common', 70, 1, 'A coil of rope, a tent and peaks to aim for.'],
      ['frost-crown', 'Frost Crown', 'epic', 380, 4, 'Grown overnight, from the clearest ice.'],
    ],
    profileBanner: [
      ['alpenglow', 'Alpenglow', 'rare', 160, 2, 'Pink peaks above a sea of cloud.'],
      ['aurora-camp', 'Aurora Camp', 'legendary', 600, 6, 'Nobody is getting any sleep tonight.'],
    ],
    nameStyle: [
      ['glacier', 'Glacier', 'common', 60, 1, 'Heavy slabs, cut from blue ice.'],
      ['trail-sign', 'Trail Sign', 'rare', 150, 2, 'Painted on oak. This way to the top.'],
    ],
  },
};

/** No longer sold. An item is never deleted, because its owners keep it. */
const RETIRED: readonly string[] = [];

export const STORE_ITEMS: readonly StoreItem[] = Object.entries(LISTINGS).flatMap(([collectionId, byType]) =>
  (Object.entries(byType) as [ItemType, Listing[]][]).flatMap(([type, listings]) =>
    listings.map(([id, name, rarity, priceBuds, minRank, description]) => ({
      id,
      type,
      name,
      description,
      collectionId,
      rarity,
      priceBuds,
      minRank,
      assetUrl: `art:${id}`,
      active: !RETIRED.includes(id),
    })),
  ),
);

const BY_ID = new Map(STORE_ITEMS.map((item) => [item.id, item]));

/** The item as this version knows it. Prices and what is on sale come from `storeItems` instead. */
export function catalogueItem(id: string | null): StoreItem | undefined {
  return id === null ? undefined : BY_ID.get(id);
}
