import type { Query } from 'firebase-admin/firestore';
import type { Server } from '../core/server';

/** Collections whose documents belong to one member alone, with the field that names them. */
const OWNER_FIELDS = {
  checkIns: 'userId',
  photos: 'uploaderId',
  ledger: 'userId',
  ownership: 'userId',
  userAchievements: 'userId',
  notifications: 'userId',
  removedTags: 'userId',
};

/** What is exported as it is and erased outright, by name. One list serves both, so they cannot drift apart. */
export function holdingsOf({ db, firestore }: Server, userId: string): Record<string, Query> {
  const owned = Object.entries(OWNER_FIELDS).map(
    ([name, field]) => [name, firestore.collection(name).where(field, '==', userId)] as const,
  );
  return { ...Object.fromEntries(owned), strainLog: db.strainLog(userId), visits: db.visits(userId) };
}
