import { catalogueItem } from '@/domain/store/catalogue';
import { obstacleTo } from '@/domain/store/purchase';
import { read } from '@/functions/core/reads';
import type { Stage } from './stage';

/** What each member would like. They buy what they can afford, and wear the first of each type. */
const WISHES: Record<string, string[]> = {
  lena: ['koi', 'alpenglow', 'afterglow', 'sunflower', 'moonrise'],
  kofi: ['orbit', 'amber-dunes', 'old-growth', 'glacier'],
  mira: ['crescent', 'ringed-world', 'stardust', 'moonlit'],
  jonas: ['night-mix', 'night-drive', 'open-late', 'arcade'],
  yuki: ['alley-cat', 'bubbles', 'downtown', 'night-drive'],
  amara: ['forest-spirit', 'old-growth', 'misty-pines', 'field-notes'],
  theo: ['base-camp', 'trail-sign', 'alpenglow'],
  sofia: ['sunflower', 'afterglow', 'balloon-rise', 'amber-dunes'],
  emil: ['pond-pal', 'heron-dawn', 'gilded', 'glacier'],
  noor: ['fairy-ring', 'misty-pines', 'field-notes'],
  ida: ['frost-crown', 'moonrise', 'moonlit'],
};

export async function seedStore(stage: Stage): Promise<void> {
  const { db } = await stage.server();
  await Promise.all(
    Object.entries(WISHES).map(async ([userId, itemIds]) => {
      const dressed = new Set<string>();
      for (const item of itemIds.flatMap((id) => catalogueItem(id) ?? [])) {
        const buyer = await read(db.users.doc(userId));
        if (!buyer || obstacleTo(item, buyer)) continue;
        await stage.act(userId, 'buyItem', { itemId: item.id, expectedPrice: item.priceBuds });
        if (!dressed.has(item.type))
          await stage.act(userId, 'equipItem', { type: item.type, itemId: item.id });
        dressed.add(item.type);
      }
    }),
  );
  // A goal is a setting that its owner writes directly.
  await db.users.doc('lena').update({ goalItemId: 'aurora-camp' });
}
