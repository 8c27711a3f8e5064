import type { Firestore } from 'firebase-admin/firestore';
import type { ServerDeps } from '@/functions/core/server';

/** Marks the inbox document as pushed. The member's device watches for that and raises the notification. */
export function serverPush(firestore: Firestore): ServerDeps['push'] {
  return {
    async send(_userId, payload) {
      await firestore
        .doc(`notifications/${payload.notificationId}`)
        .update({ pushed: payload, pushedAt: Date.now() });
    },
  };
}
