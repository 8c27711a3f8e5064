import { DAY, HOUR } from '@/domain/time';
import type { Stage } from './stage';

/** Whom each member asked. Two circles of friends, which Kofi, Yuki and Sofía join up. */
const FRIENDS: Record<string, string[]> = {
  lena: ['kofi', 'mira', 'jonas', 'yuki', 'amara', 'theo'],
  kofi: ['mira', 'jonas', 'amara', 'emil'],
  mira: ['yuki', 'sofia'],
  jonas: ['theo', 'amara'],
  yuki: ['noor', 'ida'],
  sofia: ['lena', 'theo', 'noor'],
  emil: ['pavel', 'ida'],
  noor: ['ida'],
};

const WAITING = [
  { from: 'noor', to: 'lena', hoursAgo: 0.25 },
  { from: 'emil', to: 'lena', hoursAgo: 27 },
  { from: 'lena', to: 'ida', hoursAgo: 50 },
  { from: 'pavel', to: 'kofi', hoursAgo: 8 },
];

export async function seedFriends(stage: Stage): Promise<void> {
  for (const [from, asked] of Object.entries(FRIENDS)) {
    for (const to of asked) {
      await stage.act(from, 'requestFriend', { userId: to });
      await stage.act(to, 'acceptFriend', { userId: from });
    }
  }

  const { now } = stage;
  for (const { from, to, hoursAgo } of WAITING) {
    stage.now = stage.today - hoursAgo * HOUR;
    await stage.act(from, 'requestFriend', { userId: to });
  }
  stage.now = now;
}

/** Leaves unread only what other members sent in the last two days. */
export async function readOldNotices(stage: Stage): Promise<void> {
  const { db, firestore } = await stage.server();
  const batch = firestore.batch();
  for (const notice of (await db.notifications.get()).docs) {
    const { type, createdAt } = notice.data();
    if (type === 'achievement' || createdAt < stage.today - 2 * DAY) batch.update(notice.ref, { read: true });
  }
  await batch.commit();
}
