import type { ReactNode } from 'react';
import type { Appearance } from '@/domain/accounts/user';
import { Avatar } from '../cosmetics/avatar';

/** An avatar the height of a line of text, which is too small for its frame. */
export function Face({ person }: { person: Appearance }): ReactNode {
  return <Avatar person={{ ...person, frameItemId: null }} size={24} />;
}
