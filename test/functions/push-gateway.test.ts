import { inboxWatcher } from '@/dev/push/inbox-watcher';
import { serverPush } from '@/dev/push/server-push';
import { pushGatewayContract } from '../support/push-gateway-contract';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

describe('the dev PushGateway', () =>
  pushGatewayContract({
    member: async () => (await world.member()).id,
    device(userId) {
      const raised = [];
      const listeners = new Set();
      const tray = {
        askPermission: async () => true,
        raise: async (payload) => raised.push(payload),
        onTap: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
      };
      return {
        ...inboxWatcher({ firestore: world.clientOf(userId) }, tray),
        tap(payload) {
          expect(raised).toContainEqual(payload);
          listeners.forEach((listener) => listener(payload));
        },
      };
    },
    async send(userId, payload) {
      const id = payload.notificationId;
      await world.db.notifications.doc(id).set({ id, userId, read: false, createdAt: world.now });
      await serverPush(world.firestore).send(userId, payload);
    },
  }));
