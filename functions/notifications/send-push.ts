import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { InboxNotification } from '@/domain/notifications/notification';
import { pushFor } from '@/domain/notifications/push-text';
import { utcDay, WEEK } from '@/domain/time';
import type { Trigger } from '../core/area';
import { read } from '../core/reads';
import type { Server } from '../core/server';

/** True once a day for a subject: neither a repeated trigger nor a request sent over and over rings twice. */
async function claimPush(
  { db, now }: Server,
  { id, userId, createdAt }: InboxNotification,
): Promise<boolean> {
  try {
    await db.receipts
      .doc(`${id}_push_${utcDay(createdAt)}`)
      .create({ userId, result: 'null', expiresAt: new Date(now + WEEK) });
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/** Pushes a new inbox document. A failed push is not tried again: the inbox already has the news. */
export const sendPush: Trigger<'notifications'> = async (server, { before, after }) => {
  if (before || !after || !server.push) return;
  const user = await read(server.db.users.doc(after.userId));
  if (!user?.notify[after.type] || user.deleteAt !== null || user.closed) return;
  if (!(await claimPush(server, after))) return;
  try {
    await server.push.send(user.id, pushFor(after));
  } catch (error) {
    logger.error('push failed', error);
  }
};
