import { collection, doc, limit, orderBy, type Query, query, where, writeBatch } from 'firebase/firestore';
import type { InboxNotification } from '@/domain/notifications/notification';
import type { Connection } from './connection';
import { fromServer, readQuery, type Watch, watchQuery } from './firestore';

const BATCH = 200;

function inboxOf({ firestore }: Connection, userId: string): Query {
  return query(collection(firestore, 'notifications'), where('userId', '==', userId));
}

function unread(connection: Connection, userId: string, most: number): Query {
  return query(
    inboxOf(connection, userId),
    where('read', '==', false),
    orderBy('createdAt', 'desc'),
    limit(most),
  );
}

export function watchInbox(connection: Connection, userId: string, most: number): Watch<InboxNotification[]> {
  return watchQuery(query(inboxOf(connection, userId), orderBy('createdAt', 'desc'), limit(most)));
}

export function watchUnread(
  connection: Connection,
  userId: string,
  most: number,
): Watch<InboxNotification[]> {
  return watchQuery(unread(connection, userId, most));
}

export async function markInboxRead(connection: Connection, userId: string): Promise<void> {
  const found = await readQuery<InboxNotification>(unread(connection, userId, BATCH));
  const batch = writeBatch(connection.firestore);
  for (const { id } of found) batch.update(doc(connection.firestore, 'notifications', id), { read: true });
  await fromServer(() => batch.commit());
  if (found.length === BATCH) await markInboxRead(connection, userId);
}
