import type { DocumentReference } from 'firebase-admin/firestore';
import type { InboxNotification } from '@/domain/notifications/notification';
import type { Millis } from '@/domain/time';
import type { Work } from '../core/work';

interface Notice extends Pick<InboxNotification, 'userId' | 'type' | 'refId'> {
  actorId?: string;
  message?: string;
  opens?: InboxNotification['opens'];
  /** Tells apart several notices about one subject. Without it, a subject notifies a member once. */
  occasion?: string;
  /** When it happened, if that was before this work. */
  at?: Millis;
}

function refOf(
  { db }: Work,
  { userId, type, refId, occasion }: Notice,
): DocumentReference<InboxNotification> {
  return db.notifications.doc([userId, type, refId, occasion].filter(Boolean).join('_'));
}

/** Puts a notice in a member's inbox, unless it is there already. The push follows from that document. */
export async function notify(work: Work, notice: Notice): Promise<void> {
  const { userId, type, refId, actorId, message, opens } = notice;
  const ref = refOf(work, notice);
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
    createdAt: notice.at ?? work.now,
  });
}

export async function markNoticeRead(work: Work, notice: Notice): Promise<void> {
  const ref = refOf(work, notice);
  if (await work.read(ref)) work.update(ref, { read: true });
}

export function withdrawNotice(work: Work, notice: Notice): void {
  work.delete(refOf(work, notice));
}

export async function withdrawNoticesFrom(work: Work, userId: string, actorId: string): Promise<void> {
  const { notifications } = work.db;
  const caused = await work.find(notifications.where('userId', '==', userId).where('actorId', '==', actorId));
  for (const { id } of caused) work.delete(notifications.doc(id));
}
