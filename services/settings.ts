import { doc, updateDoc } from 'firebase/firestore';
import type { User } from '@/domain/accounts/user';
import type { Connection } from './connection';
import { fromServer } from './firestore';

/** The only fields of an account that its owner writes directly. */
export type Settings = Pick<User, 'defaultVisibility' | 'showOnLeaderboard' | 'notify' | 'goalItemId'>;

export function saveSettings(
  { firestore }: Connection,
  userId: string,
  changes: Partial<Settings>,
): Promise<void> {
  return fromServer(() => updateDoc(doc(firestore, 'users', userId), changes));
}
