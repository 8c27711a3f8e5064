import type { InboxNotification, NotificationType } from './notification';
import type { PushPayload } from './push-gateway';

/** Anyone can read a lock screen, so these name no person, spot, strain or achievement. */
const PUSH_TEXT: Record<NotificationType, Pick<PushPayload, 'title' | 'body'>> = {
  friendRequest: { title: 'New friend request', body: 'Someone would like to be your friend.' },
  tagged: { title: 'You were tagged', body: 'A friend tagged you in a check-in.' },
  achievement: { title: 'New achievement', body: 'See what you earned.' },
  moderation: { title: 'A notice for you', body: 'There is a new message in your inbox.' },
};

export function pushFor({ id, type, refId }: Pick<InboxNotification, 'id' | 'type' | 'refId'>): PushPayload {
  return { notificationId: id, type, refId, ...PUSH_TEXT[type] };
}
