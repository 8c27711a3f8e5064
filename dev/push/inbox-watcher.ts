import type { InboxNotification } from '@/domain/notifications/notification';
import type { PushGateway, PushPayload } from '@/domain/notifications/push-gateway';
import type { Millis } from '@/domain/time';
import type { Connection } from '@/services/connection';
import { watchUnread } from '@/services/inbox';
import type { Tray } from './tray';

/** What `serverPush` adds to an inbox document. */
type Marked = InboxNotification & { pushed?: PushPayload; pushedAt?: Millis };

const MOST_WATCHED = 50;

/** The device's half of the local gateway: it raises each inbox document that the server marks as pushed. */
export function inboxWatcher(connection: Connection, tray: Tray): Omit<PushGateway, 'send'> {
  const listeners = new Set<(payload: PushPayload, opened: boolean) => void>();
  return {
    async register(userId) {
      const since = Date.now();
      const raised = new Set<string>();
      tray.askPermission().catch(console.warn);

      function receive({ id, pushed, pushedAt = 0 }: Marked): void {
        const mark = `${id}@${pushedAt}`;
        if (!pushed || pushedAt < since || raised.has(mark)) return;
        raised.add(mark);
        tray.raise(pushed).catch(console.warn);
        listeners.forEach((listener) => listener(pushed, false));
      }
      const watch = watchUnread(connection, userId, MOST_WATCHED);
      return new Promise((resolve) => {
        const stop = watch(
          (unread) => {
            unread.forEach(receive);
            resolve(stop);
          },
          // Firestore goes on trying by itself after a time-out.
          () => resolve(stop),
        );
      });
    },
    onReceive(listener) {
      listeners.add(listener);
      const stopTaps = tray.onTap((payload) => listener(payload, true));
      return () => {
        listeners.delete(listener);
        stopTaps();
      };
    },
  };
}
