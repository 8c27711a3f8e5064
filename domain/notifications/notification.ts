import type { Millis } from '../time';

export type NotificationType = 'friendRequest' | 'tagged' | 'achievement' | 'moderation';

/** `notifications/{id}`. */
export interface InboxNotification {
  id: string;
  userId: string;
  type: NotificationType;
  /** The requester, the check-in, the achievement or the moderated item. */
  refId: string;
  /** The member who caused it. Moderators and reporters are never named. */
  actorId: string | null;
  /** What an achievement or moderation notice says. It shows in the inbox, never in a push. */
  message: string | null;
  /** For a moderation notice, what `refId` names, if it can be opened. */
  opens: 'spot' | 'checkIn' | null;
  read: boolean;
  createdAt: Millis;
}
