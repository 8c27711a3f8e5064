import type { InboxNotification } from '@/domain/notifications/notification';
import type { Work } from '../core/work';

interface Notice extends Pick<InboxNotification, 'userId' | 'type' | 'refId'> {
  actorId?: string;
  message?: string;
  opens?: InboxNotification['opens'];
  /** Tells apart several notices about one subject. Without it, a subject notifies a member once. */
  occasion?: string;
}

/** Puts a notice in a member's inbox, unless it is there already. The push follows from that document. */
export async function notify(
  work: Work,
  { userId, type, refId, actorId, message, opens, occasion }: Notice,
): Promise<void> {
  const ref = work.db.notifications.doc([userId, type, refId, occasion].filter(Boolean).join('_'));
  if (await work.read(ref)) return;
  work.set(ref, {
    id: ref.id,
    userId,
    type,
    refId,
    actorId: actorId ?? null,
    message: message ?? null,
    opens: opens ?? null,
    read: false,
    createdAt: work.now,
  });
}
